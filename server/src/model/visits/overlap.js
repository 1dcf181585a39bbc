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

/** Refuses a live check-in while its person is on another visit, and flags a late one that overlaps it. */
export async function judgeOverlap(trx, visit, { user, now, deviceTime }) {
  const own = attendanceOf(visit, user.id);
  const late = arrivesLate(own.checkIn.at, now) || (Boolean(deviceTime) && arrivesLate(own.checkIn.at, deviceTime));
  let judged = visit;
  for await (const other of eachVisit(trx, visit.companyId, { state: 'in_progress', crewId: user.id })) {
    if (other.id === visit.id || !visitInProgress([other], user.id)) continue;
    if (!overlaps(own, attendanceOf(other, user.id))) continue;
    if (!late) throw refusal('visit_in_progress', { details: { visitId: other.id } });
    judged = withOverlaps(judged, [...(judged.internal.overlaps ?? []), { userId: user.id, visitId: other.id }]);
  }
  return judged;
}

/** Once a person's departure is known, takes back the overlaps that were only the order of arrival. */
export async function reviewOverlaps(deps, trx, seq, visit, userId) {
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
