import { scopeOf } from '../../access/visits.js';
import { cachePerDatabase } from '../../db/cachePerDatabase.js';
import { decodeCursor, encodeCursor } from '../../db/paging.js';
import { findRows, placeOf } from './findRows.js';
import { storeDueMisses } from './missed.js';
import { serialiseList } from './serialisedViews.js';

const pagesOf = cachePerDatabase({ maxSize: 8 * 1024 * 1024, sizeCalculation: ({ json }) => json.length + 500 });

async function readPage(db, actor, { limit, cursor, order = 'desc', ...filters }) {
  const after = cursor && decodeCursor(cursor, ['string', 'string']);
  const view = { scope: scopeOf(actor), filters };
  const rows = await findRows(db.read, view, { after, direction: order, limit: limit + 1 });
  const next = rows.length > limit ? encodeCursor(placeOf(rows[limit - 1])) : null;
  return serialiseList(db, actor, rows.slice(0, limit), { next });
}

/** One page, as JSON. It is kept for that person until anything in the company changes. */
export async function listVisits(deps, actor, query) {
  const seq = await storeDueMisses(deps, actor);
  const [pages, key] = [pagesOf(deps.db), actor.userId + actor.scopeKey + JSON.stringify(query)];
  const kept = pages.get(key);
  if (kept?.seq === seq) return kept.json;
  const json = await readPage(deps.db, actor, query);
  pages.set(key, { seq, json });
  return json;
}
