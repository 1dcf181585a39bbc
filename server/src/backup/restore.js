import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../config.js';
import { insertMany } from '../db/batches.js';
import { knownMigrations, migrate, refuseNewerData } from '../db/migrate.js';
import { connectDatabase } from '../db/openDatabase.js';
import { tableNames } from '../db/tables.js';
import { openMedia } from '../external/media/index.js';
import {
  checksum,
  contentsOf,
  damaged,
  FILES_AT_ONCE,
  mediaIndex,
  readManifest,
  readRecords,
  tableFile,
} from './format.js';

const ROWS_AT_ONCE = 500;

async function* inGroups(records, size) {
  const group = [];
  for await (const record of records) if (group.push(record) === size) yield group.splice(0);
  yield group;
}

async function restoreMedia(media, folder, manifest, onDamagedFile) {
  async function put({ key, sha256 }) {
    const file = path.join(folder, 'media', key);
    if (key.split(/[/\\]/).includes('..')) throw damaged(file, 'its name leads out of the folder');
    const bytes = await readFile(file).catch(() => null);
    if (bytes && checksum(bytes) === sha256) await media.put(key, bytes);
    else onDamagedFile(damaged(file, bytes ? 'its checksum is wrong' : 'it cannot be read'));
  }
  const files = readRecords(mediaIndex(folder, manifest.snapshot), manifest.files);
  // A group settles before a failure is raised, so that nothing is written after the clean-up.
  for await (const group of inGroups(files, FILES_AT_ONCE)) {
    const failure = (await Promise.allSettled(group.map(put))).find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
}

function refuse(damage) {
  throw new StartupError(`${damage.message}\nAdd --skip-damaged-files to restore everything else.`);
}

// The rows go into the schema as it was at the backup, and later migrations then run over them.
async function restoreTables(dialect, trx, folder, manifest) {
  await migrate(dialect, trx, manifest.migrations);
  for (const table of (await tableNames(dialect, trx)).filter((name) => name !== 'migrations')) {
    const rows = readRecords(tableFile(folder, manifest.snapshot, table), manifest.tables[table]);
    for await (const group of inGroups(rows, ROWS_AT_ONCE)) await insertMany(trx, table, group);
  }
  await migrate(dialect, trx, await knownMigrations());
}

// Change numbers have gone back in time, so devices must start their copies afresh or they would miss changes.
async function expireCursors(trx) {
  await trx.deleteFrom('visitScopes').execute();
  await trx.updateTable('companies').set({ restoredAt: new Date().toISOString() }).execute();
}

async function fill(config, folder, manifest, onDamagedFile) {
  const media = await openMedia(config);
  const store = await connectDatabase(config);
  try {
    if ((await tableNames(store.dialect, store.read)).length > 0) {
      throw new StartupError('The database at DATABASE_URL is not empty. Restore into a new one.');
    }
    await restoreMedia(media, folder, manifest, onDamagedFile);
    await store.write(async (trx) => {
      await restoreTables(store.dialect, trx, folder, manifest);
      await expireCursors(trx);
    });
  } finally {
    await Promise.all([store.close(), media.close()]);
  }
}

/** Restores the backup in `folder` to wherever `config` keeps its data, whichever database the backup came from. */
export async function restore(config, folder, { onDamagedFile = refuse } = {}) {
  const manifest = await readManifest(folder);
  if (!manifest) throw new StartupError(`There is no finished backup in ${folder}.`);
  await refuseNewerData(manifest.migrations);
  if ((await contentsOf(config.dataDir)).length > 0) {
    throw new StartupError(`DATA_DIR (${config.dataDir}) is not empty. Restore into a new or empty folder.`);
  }
  try {
    await fill(config, folder, manifest, onDamagedFile);
  } catch (error) {
    // It was empty before. Left half full, it would pass for a server's data and block the next try.
    for (const name of await contentsOf(config.dataDir)) await rm(path.join(config.dataDir, name), { recursive: true });
    throw error;
  }
  return manifest;
}
