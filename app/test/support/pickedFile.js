import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** What the system's pickers share: one offered file, copied to a cache. With none on offer, the user cancels. */
export function createPicker() {
  let folder = null;
  let asset = null;
  return {
    offer(name, bytes) {
      folder ??= mkdtempSync(path.join(tmpdir(), 'picked-'));
      writeFileSync(path.join(folder, name), bytes);
      asset = { name, uri: pathToFileURL(path.join(folder, name)).href };
    },
    pick: async () => ({ canceled: !asset, assets: asset && [asset] }),
    reset() {
      if (folder) rmSync(folder, { recursive: true });
      [folder, asset] = [null, null];
    },
  };
}
