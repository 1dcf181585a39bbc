// A visit is one JSON document: its wire shape, plus `internal`, which never leaves the server.
import { withFlag } from '@proof/domain/visit/flags';
import { blankVisit } from '@proof/domain/visit/newVisit';
import { isOpen, stateAt, visitTime } from '@proof/domain/visit/state';
import { inBatches, insertMany } from '../../db/batches.js';
import { factsOf, rowOf, shelfRowsOf } from './facts.js';

const FORMAT = 1;

export const isSame = (first, second) => JSON.stringify(first) === JSON.stringify(second);

export const withInternal = (visit, changes) => ({ ...visit, internal: { ...visit.internal, ...changes } });

export const draftVisit = (identity, seq) => ({
  ...blankVisit(identity),
  internal: { format: FORMAT, createdIn: seq, formerCrewIds: [], formerTemplates: [], heldCheckIns: {} },
});

export async function loadVisit(db, id) {
  const row = await db.selectFrom('visitDocuments').select('body').where('id', '=', id).executeTakeFirst();
  return row && JSON.parse(row.body);
}

/** In the order of the ids, without those that do not exist. */
export async function loadVisits(db, ids) {
  const bodies = new Map();
  for (const batch of inBatches(ids)) {
    const rows = await db.selectFrom('visitDocuments').selectAll().where('id', 'in', batch).execute();
    for (const { id, body } of rows) bodies.set(id, body);
  }
  return ids.filter((id) => bodies.has(id)).map((id) => JSON.parse(bodies.get(id)));
}

function readyToStore(visit, now, version) {
  const current = { ...visit, state: stateAt(visit, now), version, updatedAt: now.toISOString() };
  // Notes hold gate codes, so a visit keeps them only while someone may need to get in.
  const site = isOpen(current) ? current.site : { ...current.site, notes: undefined };
  return withFlag({ ...current, site }, 'held', current.heldCount > 0);
}

export async function insertVisits(deps, trx, seq, drafts) {
  const visits = drafts.map((draft) => withInternal(readyToStore(draft, deps.clock.now(), 1), { factsSeq: seq }));
  await insertMany(
    trx,
    'visits',
    visits.map((visit) => rowOf(visit, seq)),
  );
  await insertMany(
    trx,
    'visitDocuments',
    visits.map((visit) => ({ id: visit.id, body: JSON.stringify(visit) })),
  );
  await insertMany(trx, 'visitShelves', visits.flatMap(shelfRowsOf));
  return visits;
}

async function reshelve(trx, before, after) {
  const [old, next] = [shelfRowsOf(before), shelfRowsOf(after)];
  const notIn = (rows) => (row) => !rows.some(({ shelf, sortAt }) => shelf === row.shelf && sortAt === row.sortAt);
  const left = old.filter(notIn(next)).map(({ shelf }) => shelf);
  if (left.length > 0) {
    await trx
      .deleteFrom('visitShelves')
      .where('shelf', 'in', left)
      .where('sortAt', '=', visitTime(before))
      .where('id', '=', before.id)
      .execute();
  }
  await insertMany(trx, 'visitShelves', next.filter(notIn(old)));
}

/** Keeps the facts as they were, from which `since` tells who used to see the visit. */
async function keepPast(trx, seq, before, facts) {
  const { factsSeq } = before.internal;
  if (factsSeq === seq) return;
  await trx
    .insertInto('visitPasts')
    .values({ ...facts, id: before.id, factsSeq, replacedIn: seq })
    .execute();
}

/** An offline phone may still be working from the crew or the template that a change replaces. */
function rememberFormer(before, after) {
  const { formerCrewIds, formerTemplates } = after.internal;
  const dropped = before.crewIds.filter((id) => !after.crewIds.includes(id) && !formerCrewIds.includes(id));
  const replaced = before.templateId === after.templateId ? [] : [{ id: before.templateId, until: after.updatedAt }];
  return withInternal(after, {
    formerCrewIds: [...formerCrewIds, ...dropped],
    formerTemplates: [...formerTemplates, ...replaced],
  });
}

const changedColumns = (before, after) => Object.entries(after).filter(([column, value]) => value !== before[column]);

/** Stores a change to `before`, which must be the visit as this transaction last loaded or saved it. */
export async function saveVisit(deps, trx, seq, before, after) {
  if (after === before) return before;
  let visit = rememberFormer(before, readyToStore(after, deps.clock.now(), before.version + 1));
  const facts = factsOf(before);
  if (changedColumns(facts, factsOf(visit)).length > 0) {
    await keepPast(trx, seq, before, facts);
    await reshelve(trx, before, visit);
    visit = withInternal(visit, { factsSeq: seq });
  }
  // Naming a column makes the database rewrite its indexes, changed or not.
  const columns = Object.fromEntries(changedColumns(rowOf(before), rowOf(visit, seq)));
  await trx.updateTable('visits').set(columns).where('id', '=', visit.id).execute();
  await trx
    .updateTable('visitDocuments')
    .set({ body: JSON.stringify(visit) })
    .where('id', '=', visit.id)
    .execute();
  return visit;
}

export const saveIfChanged = (deps, trx, seq, before, after) =>
  saveVisit(deps, trx, seq, before, isSame(before, after) ? before : after);
