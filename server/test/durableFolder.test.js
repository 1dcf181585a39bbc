import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { durableFolder } from '../src/external/media/durableFolder.js';
import { scratchFolder } from './support/scratch.js';

/** The paths that a power cut would leave: those that a directory held when a sync of it began, and that ended. */
function watchSyncs(t) {
  const safe = new Set();
  const { open } = fs;
  const mocked = t.mock.method(fs, 'open', async (path, ...rest) => {
    const [names, handle] = [await fs.readdir(path), await open(path, ...rest)];
    const sync = () => handle.sync().then(() => names.forEach((name) => safe.add(join(path, name))));
    return { sync, close: () => handle.close() };
  });
  syncBuiltinESMExports();
  t.after(() => {
    mocked.mock.restore();
    syncBuiltinESMExports();
  });
  return safe;
}

test('a write resolves only once its name, and each folder above it, has been synced', async (t) => {
  const home = await scratchFolder();
  const safe = watchSyncs(t);
  const folder = durableFolder(join(home, 'media'), join(home, 'incoming'));
  const names = Array.from({ length: 60 }, (_, index) => `photos/${index % 3}/${index}.jpg`);

  await Promise.all(
    names.map(async (name) => {
      await folder.write(name, name);
      for (let path = join(home, 'media', name); path !== home; path = dirname(path)) assert.ok(safe.has(path), path);
      assert.equal(await fs.readFile(join(home, 'media', name), 'utf8'), name);
    }),
  );
  assert.deepEqual(await fs.readdir(join(home, 'incoming')), []);
});
