// What is copied out of a visit's document, so that SQL can find it.
import { instantAfter } from '@proof/domain/time/localTime';
import { MISSED_AFTER, canReopen, minutesOnSite, visitTime } from '@proof/domain/visit/state';
import { OWNED_MARKS, markShelfOf } from '../../db/visitShelves.js';

/** Marks are a visit's flags, and these. */
const MARKS = {
  ad_hoc: (visit) => visit.adHoc,
  called_off: (visit) => visit.cancelledAt,
  underway: (visit) => visit.state === 'in_progress' || (visit.state === 'scheduled' && !visit.scheduledAt),
  unassigned: (visit) => visit.state === 'scheduled' && visit.crewIds.length === 0,
  to_redo: (visit) => visit.state === 'cancelled' && canReopen(visit),
  report_failed: (visit) => visit.reportStatus === 'failed',
};

const marksOf = (visit) => [...visit.flags, ...Object.keys(MARKS).filter((mark) => MARKS[mark](visit))];

/** All that scopes and filters look at. */
export const factsOf = (visit) => ({
  companyId: visit.companyId,
  siteId: visit.siteId,
  clientId: visit.clientId,
  scheduleId: visit.scheduleId,
  state: visit.internal.withdrawn ? 'withdrawn' : visit.state,
  date: visit.date,
  sortAt: visitTime(visit),
  crewIds: visit.crewIds.join(' '),
  teamIds: visit.teamIds.join(' '),
  marks: ` ${marksOf(visit).join(' ')} `,
});

export const rowOf = (visit, seq) => ({
  ...factsOf(visit),
  id: visit.id,
  seq,
  version: visit.version,
  factsSeq: visit.internal.factsSeq,
  quickBy: visit.internal.quickBy ?? null,
  occurrence: visit.internal.occurrence ? `${visit.scheduleId} ${visit.internal.occurrence}` : null,
  missedAfter: visit.state === 'scheduled' && visit.scheduledAt ? instantAfter(visit.scheduledAt, MISSED_AFTER) : null,
  minutesOnSite: minutesOnSite(visit),
});

export function shelfRowsOf(visit) {
  if (visit.internal.withdrawn) return [];
  // Most of a history is completed, so a shelf of that state would shorten nothing.
  const marks = visit.state === 'completed' ? marksOf(visit) : [visit.state, ...marksOf(visit)];
  const owners = [visit.siteId, visit.clientId, visit.scheduleId, ...visit.crewIds, ...visit.teamIds].filter(Boolean);
  const owned = marks.filter((mark) => OWNED_MARKS.includes(mark));
  const shelves = new Set([
    ...owners.flatMap((id) => [id, ...owned.map((mark) => markShelfOf(id, mark))]),
    ...marks.map((mark) => markShelfOf(visit.companyId, mark)),
  ]);
  return [...shelves].map((shelf) => ({ shelf, sortAt: visitTime(visit), id: visit.id }));
}
