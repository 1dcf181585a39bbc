import { localTime } from '@proof/domain/time/localTime';
import { instantOf } from '@proof/domain/time/zones';
import { visitTime } from '@proof/domain/visit/state';
import { viewOf } from '../../access/visits.js';
import { isRefusal, refusal } from '../../errors.js';
import { cancelled, replanned } from './changePlan.js';
import { checkPlan } from './checkPlan.js';
import { assertManages } from './findVisit.js';
import { setupReader } from './setupReader.js';
import { loadVisits, saveVisit } from './store.js';

const ACTIONS = {
  reassign: (setup, visit, { crewIds = [], teamIds = [] }) => replanned(setup, visit, { crewIds, teamIds }),
  move: (setup, visit, { date }) => {
    const time = localTime(visitTime(visit), visit.site.offsets);
    return date === visit.date
      ? visit
      : replanned(setup, visit, { scheduledAt: instantOf(date, time, visit.site.timeZone) });
  },
  cancel: (setup, visit, change, now) => cancelled(visit, now),
};

/** Changes many visits in one step. One that has moved on meanwhile is `skipped`, and does not stop the rest. */
export const changeVisits = (deps, actor, change) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const visits = await loadVisits(trx, change.ids);
    if (visits.length < change.ids.length) throw refusal('not_found');
    for (const visit of visits) assertManages(actor, visit);
    await checkPlan(trx, actor, change);

    const setup = setupReader(trx, actor.companyId);
    const answer = { items: [], skipped: [] };
    for (const visit of visits) {
      try {
        const changed = await ACTIONS[change.action](setup, visit, change, deps.clock.now());
        answer.items.push(viewOf(actor, await saveVisit(deps, trx, seq, visit, changed)));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        answer.skipped.push({ id: visit.id, code: error.code });
      }
    }
    return answer;
  });
