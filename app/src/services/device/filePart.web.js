export const filePart = async (files, path, type) => [new Blob([await files.blob(path)], { type }), 'upload'];
