import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

const CACHED_STATEMENTS = 500;
const nothing = async () => {};

/** SQLite plans a statement again at every run if a bare `?` follows LIMIT or LIKE. A unary plus hides the value. */
class PlannedOnce extends SqliteQueryCompiler {
  getCurrentParameterPlaceholder() {
    return '+?';
  }
}

/**
 * Kysely over one better-sqlite3 connection. Kysely's own driver prepares every statement anew and queues them
 * behind a mutex; here statements are cached, and transactions belong to groupCommit.js.
 */
export function sqliteKysely(connection, { beforeQuery = nothing } = {}) {
  const statements = new LRUCache({ max: CACHED_STATEMENTS, memoMethod: (sql) => connection.prepare(sql) });
  const session = {
    async executeQuery({ sql, parameters }) {
      await beforeQuery();
      const statement = statements.memo(sql);
      if (statement.reader) return { rows: statement.all(parameters) };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    },
    async *streamQuery({ sql, parameters }) {
      for (const row of connection.prepare(sql).iterate(parameters)) yield { rows: [row] };
    },
  };
  const driver = {
    init: nothing,
    acquireConnection: async () => session,
    releaseConnection: nothing,
    destroy: nothing,
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new PlannedOnce(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
