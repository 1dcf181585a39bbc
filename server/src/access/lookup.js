import { inBatches } from '../db/batches.js';
import { refusal } from '../errors.js';

export const notFound = (field) => refusal('not_found', field && { problems: { [field]: { code: 'not_found' } } });

/** The row with this id among those that a select allows, or 404. `field` names where a body held the id. */
export async function findIn(select, id, field) {
  const row = await select.selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound(field);
  return row;
}

export async function requireAllIn(select, ids, field) {
  const wanted = [...new Set(ids)];
  const rows = [];
  for (const batch of inBatches(wanted)) rows.push(...(await select.selectAll().where('id', 'in', batch).execute()));
  if (rows.length < wanted.length) throw notFound(field);
  return rows;
}

/** The record that an earlier request made under this id, if any. An id used outside the caller's scope is 409. */
export async function madeEarlier(db, table, visible, id) {
  if (!id || !(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst())) return undefined;
  const row = await visible.selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw refusal('id_taken');
  return row;
}
