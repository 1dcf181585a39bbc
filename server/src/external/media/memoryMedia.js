import { Readable } from 'node:stream';

/** The stand-in for the demo and for tests. */
export function memoryMedia() {
  const files = new Map();

  async function read(key) {
    if (!files.has(key)) throw Object.assign(new Error(`No file is stored as ${key}`), { code: 'ENOENT' });
    return files.get(key);
  }

  return {
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    read,
    stream: async (key) => Readable.from([await read(key)]),
    remove: async (key) => void files.delete(key),
    async *keys() {
      yield* [...files.keys()];
    },
    close() {},
  };
}
