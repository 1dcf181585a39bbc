import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import Database from 'better-sqlite3';
import { StartupError } from '../config.js';
import { appliedMigrations } from '../db/migrate.js';
import { connectDatabase } from '../db/openDatabase.js';
import { SQLITE_FILE } from '../db/openSqlite.js';
import { rowsOf, tableNames } from '../db/tables.js';
import { durableFolder } from '../external/media/durableFolder.js';
import { openMedia } from '../external/media/index.js';
import {
  checksum,
  contentsOf,
  FILES_AT_ONCE,
  FORMAT,
  MANIFEST,
  mediaIndex,
  readManifest,
  readRecords,
  tableFile,
  writeRecords,
} from './format.js';

const LOCK = 'backup.lock';
const isSnapshot = (name) => name.startsWith('snapshot-');
const noData = (setting) => new StartupError(`There is nothing to back up at ${setting}. Use the server's settings.`);

async function copyTables(store, folder, snapshot) {
  return store.snapshot(async (db) => {
    const names = await tableNames(store.dialect, db);
    if (!names.includes('migrations')) throw noData(store.dialect === 'sqlite' ? 'DATA_DIR' : 'DATABASE_URL');
    const migrations = await appliedMigrations(db);
    const tables = {};
    for (const name of names.filter((table) => table !== 'migrations')) {
      tables[name] = await writeRecords(tableFile(folder, snapshot, name), rowsOf(store.dialect, db, name));
    }
    return { migrations, tables };
  });
}

async function copyMedia(media, folder, snapshot, previous) {
  const known = new Map();
  const listed = previous ? readRecords(mediaIndex(folder, previous.snapshot), previous.files) : [];
  for await (const { key, sha256 } of listed) known.set(key, sha256);
  const copies = durableFolder(path.join(folder, 'media'), path.join(folder, snapshot));

  // The bytes under a key never change, so a file that an earlier run copied is not fetched again.
  async function copy(key) {
    const file = path.join(folder, 'media', key);
    if (known.has(key) && existsSync(file)) return { key, sha256: known.get(key) };
    // The file of a refused upload can go between the listing and the reading. No row names it.
    const bytes = await media.read(key).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
    if (!bytes) return null;
    await copies.write(key, bytes);
    return { key, sha256: checksum(bytes) };
  }
  return writeRecords(
    mediaIndex(folder, snapshot),
    Readable.from(media.keys()).map(copy, { concurrency: FILES_AT_ONCE }).filter(Boolean),
  );
}

// Two runs would clear away each other's snapshot. SQLite's file lock ends with its process, however that ends.
function lockFolder(folder) {
  const lock = new Database(path.join(folder, LOCK), { timeout: 0 });
  try {
    return lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw error.code === 'SQLITE_BUSY' ? new StartupError(`Another backup is still writing to ${folder}.`) : error;
  }
}

async function writeSnapshot(config, folder) {
  const previous = await readManifest(folder);
  const createdAt = new Date().toISOString();
  const snapshot = `snapshot-${randomUUID()}`;
  const media = await openMedia(config);
  const store = await connectDatabase(config);
  try {
    // Rows first: a file is stored before the row that names it, so every file that they name is there by now.
    const contents = await copyTables(store, folder, snapshot);
    const files = await copyMedia(media, folder, snapshot, previous);
    const manifest = { format: FORMAT, createdAt, snapshot, ...contents, files };
    await durableFolder(folder, path.join(folder, snapshot)).write(MANIFEST, JSON.stringify(manifest, null, 2));
    return manifest;
  } finally {
    await Promise.all([store.close(), media.close()]);
  }
}

/** Copies the database and media into `folder`, beside a live server. An earlier backup there stands until the end. */
export async function backUp(config, folder) {
  if (!config.databaseUrl && !existsSync(path.join(config.dataDir, SQLITE_FILE))) throw noData('DATA_DIR');
  const contents = await contentsOf(folder);
  if (contents.length > 0 && !contents.includes(LOCK)) {
    throw new StartupError(`${folder} holds other files. Name a new or empty folder, or an earlier backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lock = lockFolder(folder);
  try {
    const manifest = await writeSnapshot(config, folder);
    const stale = (await contentsOf(folder)).filter((name) => isSnapshot(name) && name !== manifest.snapshot);
    for (const name of stale) await rm(path.join(folder, name), { recursive: true });
    return manifest;
  } finally {
    lock.close();
  }
}
