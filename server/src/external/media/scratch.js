import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;

/** Where files wait until they are whole. Nothing in it has been acknowledged. */
export const scratchFolder = ({ dataDir }) => join(dataDir, 'incoming');

/** Removes what a killed process left behind. Younger files may belong to another process that is still running. */
export async function sweepScratch(config) {
  const folder = scratchFolder(config);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const facts = await stat(join(folder, name)).catch(() => null);
    if (facts && Date.now() - facts.mtimeMs > ABANDONED_AFTER_MS) await rm(join(folder, name), { force: true });
  }
}
