import { mkdir, open, opendir, readFile, rm } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { durableFolder } from './durableFolder.js';
import { scratchFolder } from './scratch.js';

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
      for await (const entry of await opendir(root, { recursive: true })) {
        if (entry.isFile()) yield relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/');
      }
    },
    close() {},
  };
}
