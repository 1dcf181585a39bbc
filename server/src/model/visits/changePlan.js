// A manager's changes to one visit. Each is pinned, so that no later edit of the visit's schedule undoes it.
import { withStateOfWork } from '@proof/domain/visit/mergeWork';
import { stateAt } from '@proof/domain/visit/state';
import { refusal } from '../../errors.js';
import { withCrew, withSite, withTemplate } from './copySetup.js';
import { withInternal } from './store.js';

const sameIds = (given, current) =>
  !given || (given.length === current.length && given.every((id) => current.includes(id)));

const pin = (visit, part) => withInternal(visit, { pinned: { ...visit.internal.pinned, [part]: true } });

export const planOf = ({ siteId, scheduledAt, templateId, assignedIds, teamIds }) => ({
  siteId,
  scheduledAt,
  templateId,
  crewIds: assignedIds,
  teamIds,
});

export function cancelled(visit, now) {
  if (visit.cancelledAt) return visit;
  if (visit.state === 'completed') throw refusal('visit_closed');
  return withStateOfWork({ ...visit, state: 'cancelled', cancelledAt: now.toISOString() });
}

function assertChangeable(visit) {
  if (['completed', 'cancelled'].includes(visit.state) || visit.reopenedAsId) throw refusal('visit_closed');
}

/** A missed visit that is moved is due again, and keeps the start that it missed on record. */
const moved = (visit, scheduledAt, now) => ({
  ...visit,
  ...(stateAt(visit, now) === 'missed' && { missedStarts: [...(visit.missedStarts ?? []), visit.scheduledAt] }),
  scheduledAt,
  state: 'scheduled',
});

/** Applies whichever fields of a plan differ. Gives the same visit back when none does. */
export async function replanned(setup, visit, plan, now) {
  const differs = (field) => plan[field] !== undefined && plan[field] !== visit[field];
  const reassigns = !sameIds(plan.crewIds, visit.assignedIds) || !sameIds(plan.teamIds, visit.teamIds);
  const [moves, relocates, relists] = ['scheduledAt', 'siteId', 'templateId'].map(differs);
  if (!reassigns && !moves && !relocates && !relists) return visit;
  assertChangeable(visit);
  if (visit.checkIn && (moves || relocates || relists)) throw refusal('visit_started');

  let changed = visit;
  if (moves) changed = pin(moved(changed, plan.scheduledAt, now), 'scheduledAt');
  if (relocates) changed = pin(changed, 'siteId');
  if (relists) changed = pin(changed, 'templateId');
  if (reassigns) changed = pin(changed, 'crew');
  // A missed visit stopped following the setup, so a move brings all of it up to date.
  if (moves || relocates) changed = await withSite(setup, changed, plan.siteId);
  if (moves || relists) changed = await withTemplate(setup, changed, plan.templateId);
  if (moves || reassigns) changed = await withCrew(setup, changed, plan);
  return withStateOfWork(changed);
}

export const isOnCrew = (visit, userId) => visit.crewIds.includes(userId) || visit.assignedIds.includes(userId);

/** Puts one person in another's place. The visit keeps its teams, so their managers and later members still have it. */
export async function withStandIn(setup, visit, { absentId, standInId }) {
  assertChangeable(visit);
  const swap = (id) => (id === absentId ? standInId : id);
  const earlier = Object.entries(visit.internal.standIns ?? {}).map(([away, cover]) => [away, swap(cover)]);
  const covered = withInternal(pin(visit, 'crew'), {
    standIns: Object.fromEntries([...earlier, [absentId, standInId]]),
  });
  const crewIds = [...new Set([...visit.assignedIds.map(swap), standInId])];
  return withStateOfWork(await withCrew(setup, covered, { crewIds }));
}
