import { Directory, File, Paths } from 'expo-file-system';

const UNFINISHED = '.part';

/** Files under one folder of the documents directory. Paths are relative, because iOS moves that directory on update. */
export function openFiles(root) {
  const fileAt = (path) => new File(Paths.document, root, path);
  const folderAt = (path) => new Directory(Paths.document, root, path);

  function placeFor(path) {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function list(path) {
    const folder = folderAt(path);
    const names = folder.exists ? folder.list().map(({ name }) => name) : [];
    return names.filter((name) => !name.endsWith(UNFINISHED));
  }

  return {
    list,
    keep: async (uri, path) => new File(uri).move(placeFor(path), { overwrite: true }),
    uri: async (path) => fileAt(path).uri,
    bytes: async (path) => fileAt(path).bytes(),
    base64: async (path) => fileAt(path).base64(),
    exists: async (path) => fileAt(path).exists,
    freeBytes: async () => Paths.availableDiskSpace,
    readText: async (path) => (fileAt(path).exists ? fileAt(path).text() : null),

    async readFolder(path) {
      return Promise.all((await list(path)).map(async (name) => [name, await fileAt(`${path}/${name}`).text()]));
    },

    // Written aside and then moved, so a kill or a full disk leaves the earlier text whole.
    async writeText(path, text) {
      const aside = placeFor(path + UNFINISHED);
      aside.write(text);
      aside.moveSync(fileAt(path), { overwrite: true });
    },

    async remove(path) {
      [fileAt(path), folderAt(path)].find(({ exists }) => exists)?.delete();
    },
  };
}
