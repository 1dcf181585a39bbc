import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { createTestDatabase } from './testDatabase.js';

// Cleared at the end of the file, once every test has stopped what was using them.
const leftovers = [];
after(() => Promise.all(leftovers.map((clear) => clear())));

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'proof-test-'));
  leftovers.push(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a server with no data yet, on whichever database this run tests. */
export async function emptySettings() {
  const database = await createTestDatabase();
  leftovers.push(database.drop);
  return { DATA_DIR: await scratchFolder(), DATABASE_URL: database.url ?? '', PORT: '0' };
}
