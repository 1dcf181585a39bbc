import { readConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/db/openDatabase.js';
import { rowsOf, tableNames } from '../../src/db/tables.js';
import { openMedia } from '../../src/external/media/index.js';
import { sha256Of } from './jpeg.js';

// A restore changes these on purpose, so that devices start their copies afresh.
const RESET_TABLE = 'visitScopes';
const withoutRestoreMark = (row) => JSON.stringify({ ...row, restoredAt: undefined });

/** Every record, and every file's hash, kept under these settings. */
export async function storedData(settings) {
  const config = readConfig(settings);
  const [store, media] = [await connectDatabase(config), await openMedia(config)];
  const data = { tables: {}, files: {} };
  await store.snapshot(async (db) => {
    for (const table of (await tableNames(store.dialect, db)).filter((name) => name !== RESET_TABLE)) {
      data.tables[table] = [];
      for await (const row of rowsOf(store.dialect, db, table)) data.tables[table].push(withoutRestoreMark(row));
      data.tables[table].sort();
    }
  });
  for await (const key of media.keys()) data.files[key] = sha256Of(await media.read(key));
  await Promise.all([store.close(), media.close()]);
  return data;
}
