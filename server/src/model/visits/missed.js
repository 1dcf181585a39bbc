import { loadVisits, saveVisit } from './store.js';

const AT_A_TIME = 200;

const overdue = (db, now) =>
  db.selectFrom('visits').where('missedAfter', 'is not', null).where('missedAfter', '<', now.toISOString());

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
  });

/**
 * Stores as missed whatever has become so, and gives the company's latest change number. Every read starts here,
 * so none depends on when the job last ran.
 */
export async function catchUp(deps, companyId) {
  for (;;) {
    const { seq, firstMiss } = await deps.db.read
      .selectFrom('companies')
      .select((eb) => [
        'seq',
        eb
          .selectFrom('visits')
          .select(eb.fn.min('missedAfter').as('first'))
          .where('companyId', '=', companyId)
          .where('missedAfter', 'is not', null)
          .as('firstMiss'),
      ])
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();
    if (!firstMiss || firstMiss >= deps.clock.now().toISOString()) return seq;
    await markSome(deps, companyId);
  }
}

export async function markMissedVisits(deps) {
  const companies = await overdue(deps.db.read, deps.clock.now()).select('companyId').distinct().execute();
  for (const { companyId } of companies) await catchUp(deps, companyId);
}
