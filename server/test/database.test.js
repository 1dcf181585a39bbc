import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../src/config.js';
import { isOutage } from '../src/db/isOutage.js';
import { appliedMigrations, knownMigrations } from '../src/db/migrate.js';
import { openDatabase } from '../src/db/openDatabase.js';
import { postgresColumns } from '../src/db/postgresColumns.js';
import { emptySettings } from './support/scratch.js';

async function open(t, config) {
  const db = await openDatabase(config);
  t.after(() => db.close());
  return db;
}

async function withNotes(t) {
  const config = readConfig(await emptySettings());
  const db = await open(t, config);
  await db.write((trx) =>
    (db.dialect === 'postgres' ? trx.withPlugin(postgresColumns) : trx).schema
      .createTable('notes')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('size', 'integer')
      .addColumn('lat', 'real')
      .execute(),
  );
  return { db, config };
}

const note = (trx, id, more) =>
  trx
    .insertInto('notes')
    .values({ id, ...more })
    .execute();
const noteIds = async (db) => (await db.selectFrom('notes').select('id').orderBy('id').execute()).map(({ id }) => id);

test('among concurrent writes, one that fails undoes only its own work', async (t) => {
  const { db } = await withNotes(t);
  const outcomes = await Promise.allSettled([
    db.write((trx) => note(trx, 'a')),
    db.write((trx) => note(trx, 'b').then(() => Promise.reject(new Error('changed my mind')))),
    db.write((trx) => note(trx, 'c').then(() => note(trx, 'c'))),
    db.write((trx) => note(trx, 'd')),
  ]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await noteIds(db.read), ['a', 'd']);
});

test('a read never sees an uncommitted row, and always sees one whose write has been answered', async (t) => {
  const { db } = await withNotes(t);
  const write = async (id) => {
    const during = await db.write((trx) => note(trx, id).then(() => noteIds(db.read)));
    assert.ok(!during.includes(id));
    assert.ok((await noteIds(db.read)).includes(id));
  };
  await Promise.all(['a', 'b', 'c'].map(write));
});

test('a snapshot does not move while others write', async (t) => {
  const { db } = await withNotes(t);
  await db.write((trx) => note(trx, 'a'));
  await db.snapshot(async (snapshot) => {
    assert.deepEqual(await noteIds(snapshot), ['a']);
    await db.write((trx) => note(trx, 'b'));
    assert.deepEqual(await noteIds(snapshot), ['a']);
  });
});

test('text sorts by its bytes and numbers keep 64 bits, on either database', async (t) => {
  const { db } = await withNotes(t);
  const numbers = { size: 2 ** 45, lat: 51.507351234567 };
  await Promise.all(['é', 'b', 'B', 'a b', 'ab'].map((id) => db.write((trx) => note(trx, id, numbers))));
  assert.deepEqual(await noteIds(db.read), ['B', 'a b', 'ab', 'b', 'é']);
  assert.deepEqual(await db.read.selectFrom('notes').select(['size', 'lat']).executeTakeFirst(), numbers);
});

test('a full SQLite file fails its whole group as an outage, and answers nobody falsely', async (t) => {
  const { db } = await withNotes(t);
  if (db.dialect !== 'sqlite') return t.skip('SQLite only');
  const { rows } = await sql`pragma page_count`.execute(db.read);
  await db.write((trx) => sql.raw(`pragma max_page_count = ${rows[0].page_count + 2}`).execute(trx));
  const ids = ['a', 'x'.repeat(100_000), 'z'];
  const outcomes = await Promise.allSettled(ids.map((id) => db.write((trx) => note(trx, id))));

  assert.ok(isOutage(outcomes[1].reason));
  assert.deepEqual(
    await noteIds(db.read),
    ids.filter((_, index) => outcomes[index].status === 'fulfilled'),
  );
  await db.write((trx) => note(trx, 'later'));
});

test('servers that start together migrate once', async (t) => {
  const config = readConfig(await emptySettings());
  const [db] = await Promise.all([open(t, config), open(t, config), open(t, config)]);
  assert.deepEqual(await appliedMigrations(db.read), await knownMigrations());
});

test('data from a newer version is refused', async (t) => {
  const { db, config } = await withNotes(t);
  await db.write((trx) => trx.insertInto('migrations').values({ name: '999-future' }).execute());
  await assert.rejects(openDatabase(config), /newer version.*999-future/);
});

test('a long write lets other work run, which sees none of it before the commit', async (t) => {
  const { db } = await withNotes(t);
  let seen;
  await db.write(async (trx) => {
    setImmediate(async () => (seen = await noteIds(db.read)));
    for (let id = 0; !seen && id < 100_000; id += 1) await note(trx, String(id));
  });
  assert.deepEqual(seen, []);
  assert.notDeepEqual(await noteIds(db.read), []);
});
