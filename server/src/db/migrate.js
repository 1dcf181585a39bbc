import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { StartupError } from '../config.js';
import { postgresColumns } from './postgresColumns.js';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 7_766_031;

export async function knownMigrations() {
  const files = await readdir(FOLDER);
  return files
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.slice(0, -'.js'.length))
    .sort();
}

export async function appliedMigrations(db) {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  return rows.map((row) => row.name);
}

export async function refuseNewerData(applied) {
  const known = await knownMigrations();
  const unknown = applied.filter((name) => !known.includes(name));
  if (unknown.length > 0) {
    throw new StartupError(
      `This data was written by a newer version of Proof Service (${unknown.join(', ')}). Upgrade before opening it.`,
    );
  }
}

/**
 * Applies whichever of `names` are missing, inside the caller's transaction: all of them or none, and once however
 * many processes start together. Kysely's Migrator takes neither a lock nor a transaction on SQLite.
 */
export async function migrate(dialect, trx, names) {
  if (dialect === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
  const db = dialect === 'postgres' ? trx.withPlugin(postgresColumns) : trx;
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = await appliedMigrations(db);
  await refuseNewerData(applied);
  for (const name of names.filter((candidate) => !applied.includes(candidate))) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await up(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}
