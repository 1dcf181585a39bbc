import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { LRUCache } from 'lru-cache';

// The one in fs/promises writes 512 KB at a time, and each piece is a trip to the thread pool.
const writeWhole = promisify(writeFile);

async function syncDirectory(path) {
  // Windows cannot open a directory, and commits a rename by itself.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Gives a function that syncs a directory. Those who call it while one sync is under way share the next. */
function sharedSync(path) {
  let current = Promise.resolve();
  let next = null;
  function begin() {
    next = null;
    current = syncDirectory(path);
    return current;
  }
  return () => (next ??= current.then(begin, begin));
}

async function orAfterMaking(directory, action) {
  try {
    await action();
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    await mkdir(directory, { recursive: true });
    await action();
  }
}

/** Files that appear whole or not at all, and are on the disk itself once `write` resolves. */
export function durableFolder(root, scratch) {
  const directories = new LRUCache({ max: 1000, memoMethod: (path) => ({ sync: sharedSync(path), isRooted: false }) });

  // A new directory is only as safe as its entry in its parent, whichever writer made it.
  async function makeDurable(path) {
    const directory = directories.memo(path);
    await directory.sync();
    if (directory.isRooted) return;
    await (path.length <= root.length ? syncDirectory(dirname(root)) : makeDurable(dirname(path)));
    directory.isRooted = true;
  }

  return {
    async write(name, bytes) {
      const [draft, path] = [join(scratch, randomUUID()), join(root, name)];
      try {
        await orAfterMaking(scratch, () => writeWhole(draft, bytes, { flush: true }));
        await orAfterMaking(dirname(path), () => rename(draft, path));
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await makeDurable(dirname(path));
    },
  };
}
