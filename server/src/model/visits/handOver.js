import { stateAt } from '@proof/domain/visit/state';
import { withStandIn } from './changePlan.js';
import { checkStandIn } from './checkPlan.js';
import { eachVisit } from './findRows.js';
import { setupReader } from './setupReader.js';
import { saveVisit } from './store.js';

/** Gives someone else every unstarted visit that names a person. A deactivated person is on no crew, so all are read. */
export const handOverVisits = (deps, actor, people) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    await checkStandIn(trx, actor, people);
    const setup = setupReader(trx, actor.companyId);
    let count = 0;
    for await (const visit of eachVisit(trx, actor.companyId, { state: 'scheduled' })) {
      if (!visit.assignedIds.includes(people.absentId) || stateAt(visit, deps.clock.now()) !== 'scheduled') continue;
      await saveVisit(deps, trx, seq, visit, await withStandIn(setup, visit, people));
      count += 1;
    }
    return { count };
  });
