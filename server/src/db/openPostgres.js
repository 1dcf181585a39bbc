import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const { INT8, NUMERIC } = pg.types.builtins;
const CONNECTIONS_PER_POOL = 10;

function connect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    max: CONNECTIONS_PER_POOL,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    // A server that froze mid-write must not hold its company's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
    // Counts and sums arrive as numbers, as they do from SQLite.
    types: {
      getTypeParser: (type, format) =>
        type === INT8 || type === NUMERIC ? Number : pg.types.getTypeParser(type, format),
    },
  });
  // A dropped connection fails its own query and leaves the pool. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(databaseUrl) {
  // Two pools, so that writers queued for a company's lock never starve reads.
  const read = connect(databaseUrl);
  const writer = connect(databaseUrl);
  return {
    dialect: 'postgres',
    read,
    write: (work) => writer.transaction().execute(work),
    snapshot: (work) =>
      read.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    async close() {
      await Promise.all([read.destroy(), writer.destroy()]);
    },
  };
}
