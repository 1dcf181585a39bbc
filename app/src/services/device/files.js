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

  // iOS throws on a torn file that is no longer UTF-8. That is a damaged record like any other.
  async function readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text().catch(() => (file.exists ? '' : null)) : null;
  }

  return {
    list,
    readText,
    async keep(uri, path) {
      const source = new File(uri);
      // A move deletes its destination before it finds that there is nothing to move.
      if (!source.exists) throw new Error(`No file at ${uri}`);
      await source.move(placeFor(path), { overwrite: true });
    },
    uri: async (path) => fileAt(path).uri,
    bytes: async (path) => fileAt(path).bytes(),
    base64: async (path) => fileAt(path).base64(),
    exists: async (path) => fileAt(path).exists,
    freeBytes: async () => Paths.availableDiskSpace,

    async readFolder(path) {
      return Promise.all((await list(path)).map(async (name) => [name, await readText(`${path}/${name}`)]));
    },

    // Written aside and then moved, so a kill or a full disk never leaves half a text.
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
