// A manager's changes to one visit. Each is pinned, so that no later edit of the visit's schedule undoes it.
import { withStateOfWork } from '@proof/domain/visit/mergeWork';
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

/** Applies whichever fields of a plan differ. Gives the same visit back when none does. */
export async function replanned(setup, visit, plan) {
  const differs = (field) => plan[field] !== undefined && plan[field] !== visit[field];
  const reassigns = !sameIds(plan.crewIds, visit.assignedIds) || !sameIds(plan.teamIds, visit.teamIds);
  const [moves, relocates, relists] = ['scheduledAt', 'siteId', 'templateId'].map(differs);
  if (!reassigns && !moves && !relocates && !relists) return visit;
  if (['completed', 'cancelled'].includes(visit.state) || visit.reopenedAsId) throw refusal('visit_closed');
  if (visit.checkIn && (moves || relocates || relists)) throw refusal('visit_started');

  let changed = visit;
  if (moves) changed = pin({ ...changed, scheduledAt: plan.scheduledAt, state: 'scheduled' }, 'scheduledAt');
  if (relocates) changed = pin(changed, 'siteId');
  if (relists) changed = pin(changed, 'templateId');
  if (reassigns) changed = pin(changed, 'crew');
  // A missed visit stopped following the setup, so a move brings all of it up to date.
  if (moves || relocates) changed = await withSite(setup, changed, plan.siteId);
  if (moves || relists) changed = await withTemplate(setup, changed, plan.templateId);
  if (moves || reassigns) changed = await withCrew(setup, changed, plan);
  return withStateOfWork(changed);
}
