// A cursor names the scope that its holder had, by an id. The scope is stored, with the key that signs such cursors.
import { hash, randomBytes } from 'node:crypto';
import { scopeOf } from '../../access/visits.js';
import { cachePerDatabase } from '../../db/cachePerDatabase.js';

const cacheOf = cachePerDatabase({ maxSize: 4_000_000, sizeCalculation: ({ size }) => size });

/** `{id, scope, signingKey}`, or undefined. */
export async function storedScope(db, id) {
  const cache = cacheOf(db);
  if (cache.has(id)) return cache.get(id);
  const row = await db.read.selectFrom('visitScopes').selectAll().where('id', '=', id).executeTakeFirst();
  const stored = row && { id, scope: JSON.parse(row.body), signingKey: row.signingKey, size: row.body.length + 200 };
  cache.set(id, stored);
  return stored;
}

export async function currentScope(db, actor) {
  const id = hash('sha256', `${actor.userId} ${actor.scopeKey}`, 'base64url').slice(0, 22);
  const stored = await storedScope(db, id);
  if (stored) return stored;
  const row = { id, body: JSON.stringify(scopeOf(actor)), signingKey: randomBytes(24).toString('base64url') };
  await db.write((trx) =>
    trx
      .insertInto('visitScopes')
      .values(row)
      .onConflict((clash) => clash.doNothing())
      .execute(),
  );
  return storedScope(db, id);
}
