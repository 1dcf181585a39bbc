import { sql } from 'kysely';

// One row for each table and each table that it refers to.
const REFERENCES = {
  sqlite: sql`
    select t.name, k."table" as parent from sqlite_master t left join pragma_foreign_key_list(t.name) k
    where t.type = 'table' and t.name not like 'sqlite%' order by t.name`,
  postgres: sql`
    select t.relname as name, p.relname as parent from pg_class t
    left join pg_constraint k on k.conrelid = t.oid and k.contype = 'f' left join pg_class p on p.oid = k.confrelid
    where t.relkind = 'r' and t.relnamespace = (select oid from pg_namespace where nspname = current_schema())
    order by t.relname`,
};

/** Every table's name, each after those that its foreign keys point at. */
export async function tableNames(dialect, db) {
  const { rows } = await REFERENCES[dialect].execute(db);
  const ordered = new Set();
  function place(name) {
    rows.filter((row) => row.name === name && row.parent && row.parent !== name).forEach((row) => place(row.parent));
    ordered.add(name);
  }
  rows.forEach((row) => place(row.name));
  return [...ordered];
}

/** Every row of a table, without holding them all in memory. `db` must be in a transaction. */
export async function* rowsOf(dialect, db, table) {
  if (dialect === 'sqlite') return yield* db.selectFrom(table).selectAll().stream();
  await sql`declare dump no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (let rows; (rows = (await sql`fetch 500 from dump`.execute(db)).rows).length > 0;) yield* rows;
  await sql`close dump`.execute(db);
}
