// Lists are joined from JSON that is kept for each visit, version and view, so a visit is serialised once per change.
import { VIEWS, readsVisit, viewNameFor } from '../../access/visits.js';
import { cachePerDatabase } from '../../db/cachePerDatabase.js';
import { loadVisits } from './store.js';

const [OPENING, COMMA] = ['{"items":[', ','].map((text) => Buffer.from(text));

const cacheOf = cachePerDatabase({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: ({ views }) => Object.values(views).reduce((bytes, json) => bytes + json.length, 500),
});

function serialiseAndKeep(cache, actor, visit) {
  const { version, companyId, siteId, crewIds, teamIds } = visit;
  const view = viewNameFor(actor, visit);
  const json = Buffer.from(JSON.stringify(VIEWS[view](visit)));
  const kept = cache.peek(visit.id);
  const views = { ...(kept?.version === version && kept.views), [view]: json };
  // With the views goes what viewNameFor needs to choose among them.
  cache.set(visit.id, {
    views,
    version,
    companyId,
    siteId,
    crewIds,
    teamIds,
    internal: { quickBy: visit.internal.quickBy },
  });
  return json;
}

async function serialise(db, actor, rows) {
  const cache = cacheOf(db);
  const found = rows.map(({ id, version }) => {
    const kept = cache.get(id);
    return kept?.version === version ? kept.views[viewNameFor(actor, kept)] : undefined;
  });
  const missing = rows.filter((_, index) => !found[index]).map(({ id }) => id);
  if (missing.length === 0) return found;
  // A visit may have changed hands since its row was read.
  const visits = (await loadVisits(db.read, missing)).filter((visit) => readsVisit(actor, visit));
  const made = new Map(visits.map((visit) => [visit.id, serialiseAndKeep(cache, actor, visit)]));
  return rows.map(({ id }, index) => found[index] ?? made.get(id)).filter(Boolean);
}

/** The JSON of `{items, ...rest}`, where the items are the visits of these rows as this person may see them. */
export async function serialiseList(db, actor, rows, rest) {
  const parts = [OPENING];
  for (const json of await serialise(db, actor, rows)) parts.push(json, COMMA);
  if (parts.length > 1) parts.pop();
  parts.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`));
  return Buffer.concat(parts);
}
