import { cachePerDatabase } from '../../db/cachePerDatabase.js';
import { loadVisits, saveVisit } from './store.js';

const AT_A_TIME = 200;
const firstMissesOf = cachePerDatabase({ max: 10_000 });

const awaited = (db) => db.selectFrom('visits').where('missedAfter', 'is not', null);
const overdue = (db, now) => awaited(db).where('missedAfter', '<', now.toISOString());

const markSome = (deps, companyId) =>
  deps.db.writeCompany(companyId, async (trx, seq) => {
    const rows = await overdue(trx, deps.clock.now())
      .select('id')
      .where('companyId', '=', companyId)
      .orderBy('missedAfter')
      .limit(AT_A_TIME)
      .execute();
    for (const visit of await loadVisits(
      trx,
      rows.map(({ id }) => id),
    )) {
      await saveVisit(deps, trx, seq, visit, { ...visit, state: 'missed' });
    }
    return seq;
  });

async function firstMissOf(db, companyId) {
  const { first } = await awaited(db)
    .select(({ fn }) => fn.min('missedAfter').as('first'))
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return first;
}

/**
 * Stores as missed whatever has become so, and gives the company's change number after that. Every read starts here,
 * so none depends on when the job last ran. While the company is unchanged it costs no query.
 */
export async function storeDueMisses(deps, { companyId, companySeq }) {
  const known = firstMissesOf(deps.db);
  for (let seq = companySeq; ; seq = await markSome(deps, companyId)) {
    let next = known.get(companyId);
    if (next?.seq !== seq) {
      next = { seq, firstMiss: await firstMissOf(deps.db.read, companyId) };
      known.set(companyId, next);
    }
    if (!next.firstMiss || next.firstMiss >= deps.clock.now().toISOString()) return seq;
  }
}

export async function markMissedVisits(deps) {
  const companies = await overdue(deps.db.read, deps.clock.now()).select('companyId').distinct().execute();
  for (const { companyId } of companies)
    await storeDueMisses(deps, { companyId, companySeq: await markSome(deps, companyId) });
}
