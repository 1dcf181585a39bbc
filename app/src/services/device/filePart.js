/** A kept file as the arguments that follow the field's name in `FormData.append`. Android needs the type. */
export const filePart = async (files, path, type) => [{ uri: await files.uri(path), name: 'upload', type }];
