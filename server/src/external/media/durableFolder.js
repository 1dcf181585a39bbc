import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function syncDirectory(path) {
  // Windows cannot open a directory, and commits a rename by itself.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

async function makeDirectory(path) {
  const firstMade = await mkdir(path, { recursive: true });
  for (let made = path; firstMade && made.length >= firstMade.length; made = dirname(made)) {
    await syncDirectory(dirname(made));
  }
}

/** Files that appear whole or not at all, and are on the disk itself once `write` resolves. */
export function durableFolder(root, scratch) {
  return {
    async write(name, bytes) {
      const [draft, path] = [join(scratch, randomUUID()), join(root, name)];
      await makeDirectory(scratch);
      await makeDirectory(dirname(path));
      try {
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await syncDirectory(dirname(path));
    },
  };
}
