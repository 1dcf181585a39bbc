import { sql } from 'kysely';
import { StartupError } from '../config.js';
import { knownMigrations, migrate } from './migrate.js';

/** The database as it stands, with no migration run. Only the driver in use is loaded. */
export async function connectDatabase({ databaseUrl, dataDir }) {
  try {
    if (!databaseUrl) return await (await import('./openSqlite.js')).openSqlite(dataDir);
    const store = (await import('./openPostgres.js')).openPostgres(databaseUrl);
    await sql`select 1`.execute(store.read);
    return store;
  } catch (cause) {
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new StartupError(`The database at ${setting} cannot be opened: ${cause.message || cause.code}`, { cause });
  }
}

/** Opens SQLite, or PostgreSQL when DATABASE_URL is set, and brings it up to date. */
export async function openDatabase(config) {
  const store = await connectDatabase(config);
  try {
    const names = await knownMigrations();
    await store.write((trx) => migrate(store.dialect, trx, names));
  } catch (error) {
    await store.close();
    throw error;
  }

  return {
    ...store,
    /** Raising `seq` locks the company's row, so its writes are serial and their numbers follow commit order. */
    writeCompany: (companyId, work) =>
      store.write(async (trx) => {
        const { rows } = await sql`update companies set seq = seq + 1 where id = ${companyId} returning seq`.execute(
          trx,
        );
        if (rows.length === 0) throw new Error(`There is no company ${companyId}`);
        return work(trx, rows[0].seq);
      }),
  };
}
