import { millis } from '../time/localTime.js';
import { stateAt } from './state.js';

export const attendanceOf = (visit, userId) => visit.attendance.find((entry) => entry.userId === userId);

export const departureOf = (attendance) => attendance?.checkOut ?? attendance?.unfinished ?? null;

export const isOnSite = (attendance) => Boolean(attendance?.checkIn) && !departureOf(attendance);

/** Where one person is in a visit, which can differ from the visit's state when several work it. */
export function standingOn(visit, { userId, now }) {
  const attendance = attendanceOf(visit, userId);
  if (attendance?.checkOut) return 'checked_out';
  if (attendance?.unfinished) return 'ended';
  if (visit.cancelledAt) return 'closed';
  if (attendance?.checkIn) return 'on_site';
  return ['scheduled', 'in_progress'].includes(stateAt(visit, now)) ? 'can_check_in' : 'closed';
}

/** The visit that stops this person from checking in to another. */
export const visitInProgress = (visits, userId) =>
  visits.find(
    (visit) => visit.state === 'in_progress' && visit.crewIds.includes(userId) && isOnSite(attendanceOf(visit, userId)),
  );

/** What ended a person's work: their own departure, or for someone who never checked in, the visit's completion. */
export function endOfWork(visit, userId) {
  const attendance = attendanceOf(visit, userId);
  return attendance ? departureOf(attendance) : visit.checkOut;
}

export function acceptsWorkAt(visit, userId, at) {
  const end = endOfWork(visit, userId);
  // After a clock has gone back, its times no longer say what came first.
  return !end || Boolean(attendanceOf(visit, userId)?.clockRanBackwards) || millis(at) <= millis(end.at);
}
