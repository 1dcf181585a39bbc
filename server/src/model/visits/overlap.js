import { addDaysToDate, localDate } from '@proof/domain/time/localTime';
// One visit in progress a person. Offline visits arrive in any order, so they are judged by their recorded times.
import { arrivesLate, withFlag } from '@proof/domain/visit/flags';
import { attendanceOf, departureOf, visitInProgress } from '@proof/domain/visit/standing';
import { refusal } from '../../errors.js';
import { eachVisit } from './findRows.js';
import { loadVisit, saveVisit, withInternal } from './store.js';

function overlaps(first, second) {
  const outlasts = (one, other) => !departureOf(one) || departureOf(one).at > other.checkIn.at;
  return outlasts(first, second) && outlasts(second, first);
}

const withOverlaps = (visit, list) => withFlag(withInternal(visit, { overlaps: list }), 'overlap', list.length > 0);

/** The other visits that a person is on, and with `ended` also those of the days around this one that they have left. */
async function* otherVisits(trx, visit, crewId, { ended }) {
  for await (const other of eachVisit(trx, visit.companyId, { state: 'in_progress', crewId })) {
    if (other.id !== visit.id && visitInProgress([other], crewId)) yield other;
  }
  if (!ended) return;
  const day = localDate(attendanceOf(visit, crewId).checkIn.at, visit.site.offsets);
  const around = { crewId, from: addDaysToDate(day, -1), to: addDaysToDate(day, 1) };
  for await (const other of eachVisit(trx, visit.companyId, around)) {
    const attendance = attendanceOf(other, crewId);
    if (other.id !== visit.id && attendance?.checkIn && departureOf(attendance)) yield other;
  }
}

/** Refuses a live check-in while its person is on another visit, and flags a late one that overlaps any other. */
async function judgeOverlap(trx, visit, { user, now, deviceTime, released }) {
  const own = attendanceOf(visit, user.id);
  const late = released || [now, deviceTime].some((sentAt) => sentAt && arrivesLate(own.checkIn.at, sentAt));
  let judged = visit;
  for await (const other of otherVisits(trx, visit, user.id, { ended: late })) {
    if (!overlaps(own, attendanceOf(other, user.id))) continue;
    if (!late) throw refusal('visit_in_progress', { details: { visitId: other.id } });
    judged = withOverlaps(judged, [...(judged.internal.overlaps ?? []), { userId: user.id, visitId: other.id }]);
  }
  return judged;
}

/** Once a person's departure is known, takes back the overlaps that were only the order of arrival. */
async function reviewOverlaps(deps, trx, seq, visit, userId) {
  const own = attendanceOf(visit, userId);
  let reviewed = visit;
  if (!own.checkIn) return reviewed;
  const without = (list, visitId) => list.filter((entry) => entry.userId !== userId || entry.visitId !== visitId);

  for await (const other of eachVisit(trx, visit.companyId, { flag: 'overlap', crewId: userId })) {
    const remaining = without(other.internal.overlaps, visit.id);
    if (remaining.length < other.internal.overlaps.length && !overlaps(own, attendanceOf(other, userId))) {
      await saveVisit(deps, trx, seq, other, withOverlaps(other, remaining));
    }
  }
  for (const { visitId } of visit.internal.overlaps?.filter((entry) => entry.userId === userId) ?? []) {
    if (!overlaps(own, attendanceOf(await loadVisit(trx, visitId), userId))) {
      reviewed = withOverlaps(reviewed, without(reviewed.internal.overlaps, visitId));
    }
  }
  return reviewed;
}

/** Call once a person's work has been merged. Gives `after`, judged for any arrival or departure that is new in it. */
export async function followOverlaps(deps, trx, seq, { before, after }, context) {
  const [was, is] = [before, after].map((visit) => attendanceOf(visit, context.user.id));
  const judged = is?.checkIn && !was?.checkIn ? await judgeOverlap(trx, after, context) : after;
  return departureOf(is) && !departureOf(was) ? reviewOverlaps(deps, trx, seq, judged, context.user.id) : judged;
}
