import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { groupCommit, whenUnlocked } from './groupCommit.js';
import { sqliteKysely } from './sqliteKysely.js';

export const SQLITE_FILE = 'proof.sqlite';

export async function openSqlite(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = path.join(dataDir, SQLITE_FILE);
  const writer = new Database(file, { timeout: 0 });
  const commits = await whenUnlocked(() => {
    writer.pragma('journal_mode = WAL');
    // In WAL mode only FULL syncs at every commit.
    writer.pragma('synchronous = FULL');
    writer.pragma('foreign_keys = ON');
    // Not MEMORY: there, each statement walks all of its savepoint's undo pages, so a large write takes minutes.
    writer.pragma('temp_store = FILE');
    // In KB. The default of 16 MB fills with pages that were written once, and the system caches the file anyway.
    writer.pragma('cache_size = -4000');
    return groupCommit(writer);
  });
  // A connection of its own, so that reads never see a group that has yet to commit.
  const reader = new Database(file, { readonly: true });

  return {
    dialect: 'sqlite',
    read: sqliteKysely(reader),
    write: commits.write,
    async snapshot(work) {
      const connection = new Database(file, { readonly: true });
      try {
        connection.exec('begin');
        return await work(sqliteKysely(connection));
      } finally {
        connection.close();
      }
    },
    async close() {
      await commits.settled();
      reader.close();
      writer.close();
    },
  };
}
