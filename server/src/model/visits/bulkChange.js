import { localTime, millis } from '@proof/domain/time/localTime';
import { instantOf } from '@proof/domain/time/zones';
import { isOverdue, stateAt, visitTime } from '@proof/domain/visit/state';
import { viewOf } from '../../access/visits.js';
import { invalid, isRefusal, refusal } from '../../errors.js';
import { cancelled, isOnCrew, replanned, withStandIn } from './changePlan.js';
import { checkPlan, checkStandIn } from './checkPlan.js';
import { assertManages } from './findVisit.js';
import { setupReader } from './setupReader.js';
import { loadVisits, saveVisit } from './store.js';

const isMovable = (visit) => !visit.checkIn && !visit.cancelledAt && !visit.reopenedAsId;

/** Without a `time` each visit keeps its own. With one the earliest starts then, and the rest keep their gaps. */
function newStarts(visits, { date, time }) {
  const startOf = (visit) => millis(visitTime(visit));
  const ownTime = (visit) => instantOf(date, localTime(visitTime(visit), visit.site.offsets), visit.site.timeZone);
  const [first] = visits.filter(isMovable).sort((a, b) => startOf(a) - startOf(b));
  if (!time || !first) return (visit) => (date === visit.date ? visit.scheduledAt : ownTime(visit));
  const shift = millis(instantOf(date, time, first.site.timeZone)) - startOf(first);
  return (visit) => new Date(startOf(visit) + shift).toISOString();
}

/** Each gives the change to make to one visit. */
const ACTIONS = {
  reassign:
    ({ setup, now }, { crewIds = [], teamIds = [] }) =>
    (visit) =>
      replanned(setup, visit, { crewIds, teamIds }, now),
  move({ setup, now, visits }, change) {
    const newStart = newStarts(visits, change);
    if (visits.some((visit) => isMovable(visit) && isOverdue(newStart(visit), now))) {
      throw invalid({ date: { code: 'already_missed' } });
    }
    return (visit) => replanned(setup, visit, { scheduledAt: newStart(visit) }, now);
  },
  standIn:
    ({ setup }, change) =>
    (visit) =>
      withStandIn(setup, visit, change),
  cancel:
    ({ now }) =>
    (visit) =>
      cancelled(visit, now),
};

/** Changes many visits in one step. One that has moved on meanwhile is `skipped`, and does not stop the rest. */
export const changeVisits = (deps, actor, change) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const named = await loadVisits(trx, change.ids);
    if (named.length < change.ids.length) throw refusal('not_found');
    for (const visit of named) assertManages(actor, visit);
    await checkPlan(trx, actor, change);
    await checkStandIn(trx, actor, change);

    const now = deps.clock.now();
    // A miss stays with the person who missed it.
    const needsCover = (visit) => isOnCrew(visit, change.absentId) && stateAt(visit, now) !== 'missed';
    const visits = change.action === 'standIn' ? named.filter(needsCover) : named;
    const setup = setupReader(trx, actor.companyId);
    const changed = ACTIONS[change.action]({ setup, visits, now }, change);
    const answer = { items: [], skipped: [] };
    for (const visit of visits) {
      try {
        answer.items.push(viewOf(actor, await saveVisit(deps, trx, seq, visit, await changed(visit))));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        answer.skipped.push({ id: visit.id, code: error.code });
      }
    }
    return answer;
  });
