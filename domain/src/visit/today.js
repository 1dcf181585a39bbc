import { HOUR, addDaysToDate, localDate, millis } from '../time/localTime.js';
import { standingOn } from './standing.js';
import { LOOK_AHEAD, earliestFirst, stateAt, visitTime } from './state.js';

const LOOK_BACK = 12 * HOUR;

const isFarOff = (visit, now) => millis(visitTime(visit)) > millis(now) + LOOK_AHEAD;

function belongsToToday(visit, { now, userId }) {
  const today = localDate(now, visit.site.offsets);
  const state = stateAt(visit, now);
  if (visit.date === today || state === 'in_progress') return true;
  if (state === 'scheduled') return !isFarOff(visit, now);
  if (millis(now) - millis(visitTime(visit)) <= LOOK_BACK && visit.date < today) return true;
  if (visit.checkOut && localDate(visit.checkOut.at, visit.site.offsets) === today) return true;
  return visit.date === addDaysToDate(today, -1) && standingOn(visit, { userId, now }) === 'on_site';
}

/** A person's working day, by each site's calendar. It reaches over midnight both ways, for night shifts. */
export const todaysVisits = (visits, { now, userId }) =>
  visits
    .filter((visit) => visit.crewIds.includes(userId) && belongsToToday(visit, { now, userId }))
    .map((visit) => ({ ...visit, state: stateAt(visit, now) }))
    .sort(earliestFirst);

/** Where a visit stands on Today. After midnight the next night's visits are `later`, apart from this shift's. */
export function partOfToday(visit, { now, userId }) {
  if (!['can_check_in', 'on_site'].includes(standingOn(visit, { userId, now }))) return 'over';
  return visit.state === 'scheduled' && isFarOff(visit, now) ? 'later' : 'due';
}
