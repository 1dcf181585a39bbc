import { mkdir, open, opendir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { durableFolder } from './durableFolder.js';
import { scratchFolder } from './scratch.js';

// Node 20's own recursive opendir skips all but the first 32 entries of a subfolder.
async function* keysUnder(root, prefix) {
  for await (const entry of await opendir(join(root, prefix))) {
    if (entry.isDirectory()) yield* keysUnder(root, `${prefix}${entry.name}/`);
    else yield prefix + entry.name;
  }
}

export function diskMedia({ dataDir }) {
  const root = join(dataDir, 'media');
  const folder = durableFolder(root, scratchFolder({ dataDir }));
  return {
    put: folder.write,
    read: (key) => readFile(join(root, key)),
    stream: async (key) => (await open(join(root, key))).createReadStream(),
    remove: (key) => rm(join(root, key), { force: true }),
    async *keys() {
      await mkdir(root, { recursive: true });
      yield* keysUnder(root, '');
    },
    close() {},
  };
}
