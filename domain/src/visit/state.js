import { HOUR, MINUTE, millis } from '../time/localTime.js';

export const VISIT_STATES = ['scheduled', 'in_progress', 'completed', 'missed', 'cancelled'];
export const MISSED_AFTER = 4 * HOUR;
export const LOOK_AHEAD = 12 * HOUR;

export const isOverdue = (scheduledAt, instant) =>
  Boolean(scheduledAt) && millis(instant) - millis(scheduledAt) > MISSED_AFTER;

/** The state to show at this instant, which a stored copy may not have caught up with. */
export const stateAt = (visit, now) =>
  visit.state === 'scheduled' && isOverdue(visit.scheduledAt, now) ? 'missed' : visit.state;

export const isOpen = (visit) => visit.state === 'scheduled' || visit.state === 'in_progress';

/** The instant that a visit is listed under. */
export const visitTime = ({ scheduledAt, startedEarly, checkIn, createdAt }) =>
  startedEarly ? checkIn.at : (scheduledAt ?? checkIn?.at ?? createdAt);

export const earliestFirst = (first, second) => millis(visitTime(first)) - millis(visitTime(second));

/** Null until the visit is complete, and when a wrong clock put the check-out first. */
export function minutesOnSite({ checkIn, checkOut }) {
  if (!checkIn || !checkOut) return null;
  const minutes = (millis(checkOut.at) - millis(checkIn.at)) / MINUTE;
  return minutes < 0 ? null : minutes;
}

export const canReopen = (visit) =>
  !visit.reopenedAsId && (visit.state === 'missed' || visit.flags.includes('unfinished'));
