import { scopeOf } from '../../access/visits.js';
import { decodeCursor, encodeCursor } from '../../db/paging.js';
import { findRows, placeOf } from './findRows.js';
import { catchUp } from './missed.js';
import { serialiseList } from './serialisedViews.js';

/** One page, as JSON. */
export async function listVisits(deps, actor, { limit, cursor, order = 'desc', ...filters }) {
  const after = cursor && decodeCursor(cursor, ['string', 'string']);
  await catchUp(deps, actor.companyId);
  const view = { scope: scopeOf(actor), filters };
  const rows = await findRows(deps.db.read, view, { after, direction: order, limit: limit + 1 });
  const next = rows.length > limit ? encodeCursor(placeOf(rows[limit - 1])) : null;
  return serialiseList(deps.db, actor, rows.slice(0, limit), { next });
}
