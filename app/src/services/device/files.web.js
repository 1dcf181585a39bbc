import { browserStore } from './browserStore';
import { dataUriOf } from './dataUri.web';

const store = browserStore('proof-files');

/** The phone's files, as blobs and texts in IndexedDB. */
export function openFiles(root) {
  const keyOf = (path) => `${root}/${path}`;
  const objectUrls = new Map();

  async function blob(path) {
    const found = await store.get(keyOf(path));
    if (!found) throw new Error(`No file at ${path}`);
    return found;
  }

  function release(key) {
    URL.revokeObjectURL(objectUrls.get(key));
    objectUrls.delete(key);
  }

  return {
    blob,
    bytes: async (path) => new Uint8Array(await (await blob(path)).arrayBuffer()),
    base64: async (path) => (await dataUriOf(await blob(path))).split(',')[1],
    exists: async (path) => (await store.get(keyOf(path))) !== null,
    readText: (path) => store.get(keyOf(path)),
    writeText: (path, text) => store.set(keyOf(path), text),

    async keep(source, path) {
      await store.set(keyOf(path), source instanceof Blob ? source : await (await fetch(source)).blob());
      release(keyOf(path));
    },

    async uri(path) {
      const found = await blob(path);
      if (!objectUrls.has(keyOf(path))) objectUrls.set(keyOf(path), URL.createObjectURL(found));
      return objectUrls.get(keyOf(path));
    },

    async list(path) {
      const folder = `${keyOf(path)}/`;
      return [...new Set((await store.keys(folder)).map((key) => key.slice(folder.length).split('/')[0]))];
    },

    async readFolder(path) {
      const folder = `${keyOf(path)}/`;
      return (await store.entries(folder)).map(([key, text]) => [key.slice(folder.length), text]);
    },

    async remove(path) {
      const keys = [keyOf(path), ...(await store.keys(`${keyOf(path)}/`))];
      await store.remove(keys);
      keys.forEach(release);
    },

    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
