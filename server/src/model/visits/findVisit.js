import { isOverdue, stateAt } from '@proof/domain/visit/state';
import { managesVisit, readsVisit } from '../../access/visits.js';
import { refusal } from '../../errors.js';
import { hasHeldOffice } from './revisions.js';
import { loadVisit, withInternal } from './store.js';

export async function readableVisit(db, actor, id) {
  const visit = await loadVisit(db, id);
  if (!visit || !readsVisit(actor, visit)) throw refusal('not_found');
  return visit;
}

export function assertManages(actor, visit) {
  if (!readsVisit(actor, visit)) throw refusal('not_found');
  if (!managesVisit(actor, visit)) throw refusal('forbidden');
}

export async function managedVisit(db, actor, id) {
  const visit = await readableVisit(db, actor, id);
  assertManages(actor, visit);
  return visit;
}

function wasEverGiven(actor, visit) {
  if (actor.companyId !== visit.companyId) return false;
  if (managesVisit({ ...actor, active: true }, visit)) return true;
  return visit.crewIds.includes(actor.userId) || visit.internal.formerCrewIds.includes(actor.userId);
}

/** A manager can work a visit unassigned, and lose it before that is sent. Only a phone that had it names its version. */
export async function withFormerManager(db, actor, visit, seen) {
  const hadIt = actor.companyId === visit.companyId && seen?.visitVersion > 0;
  if (!hadIt || wasEverGiven(actor, visit) || !(await hasHeldOffice(db, actor))) return visit;
  return withInternal(visit, { formerCrewIds: [...visit.internal.formerCrewIds, actor.userId] });
}

/** Why this person's work on the visit must wait for a manager, or null. Someone who never had the visit gets 404. */
export function holdCauseFor(actor, visit, now, { checkIn, seen } = {}) {
  if (!visit || !wasEverGiven(actor, visit)) throw refusal('not_found');
  if (!actor.active) return 'deactivated';
  if (!visit.crewIds.includes(actor.userId) && !managesVisit(actor, visit)) return 'unassigned';
  if (visit.cancelledAt) return 'cancelled';
  if (stateAt(visit, now) === 'missed' && (!checkIn || isOverdue(visit.scheduledAt, checkIn.at))) return 'missed';
  if (seen?.siteId && seen.siteId !== visit.siteId) return 'site_changed';
  // What follows a held check-in stays with it.
  return checkIn ? null : (visit.internal.heldCheckIns[actor.userId] ?? null);
}

export async function visitForWork(db, actor, id, now) {
  const visit = await loadVisit(db, id);
  return { visit, holdCause: holdCauseFor(actor, visit, now) };
}
