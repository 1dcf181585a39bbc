// Lists are joined from JSON that is kept for each visit, version and view, so a visit is serialised once per change.
import { LRUCache } from 'lru-cache';
import { VIEWS, readsVisit, viewNameFor } from '../../access/visits.js';
import { loadVisits } from './store.js';

const CACHED_BYTES = 24 * 1024 * 1024;
const [OPENING, COMMA] = ['{"items":[', ','].map((text) => Buffer.from(text));
const caches = new WeakMap();

function cacheOf(db) {
  if (!caches.has(db)) {
    caches.set(db, new LRUCache({ maxSize: CACHED_BYTES, sizeCalculation: ({ json }) => json.length }));
  }
  return caches.get(db);
}

async function serialise(db, actor, rows) {
  const cache = cacheOf(db);
  const found = rows.map((row) => {
    const cached = cache.get(row.id + viewNameFor(actor, row, row.quickBy));
    return cached?.version === row.version ? cached.json : null;
  });
  const missing = rows.filter((_, index) => !found[index]).map(({ id }) => id);
  const made = new Map();
  for (const visit of await loadVisits(db.read, missing)) {
    // It may have changed hands since its row was read.
    if (!readsVisit(actor, visit)) continue;
    const view = viewNameFor(actor, visit, visit.internal.quickBy);
    const json = Buffer.from(JSON.stringify(VIEWS[view](visit)));
    cache.set(visit.id + view, { version: visit.version, json });
    made.set(visit.id, json);
  }
  return rows.map((row, index) => found[index] ?? made.get(row.id)).filter(Boolean);
}

/** The JSON of `{items, ...rest}`, where the items are the visits of these rows as this person may see them. */
export async function serialiseList(db, actor, rows, rest) {
  const parts = [OPENING];
  for (const json of await serialise(db, actor, rows)) parts.push(json, COMMA);
  if (parts.length > 1) parts.pop();
  parts.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`));
  return Buffer.concat(parts);
}
