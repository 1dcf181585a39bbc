import { MINUTE, millis } from '@proof/domain/time/localTime';
import { mergeWork } from '@proof/domain/visit/mergeWork';
import { WorkRefusal } from '@proof/domain/visit/refusal';
import { seenOf } from '@proof/domain/visit/seen';
import { attendanceOf, standingOn } from '@proof/domain/visit/standing';

// Phones correct their clocks by a few seconds all the time. That is no reason to flag a visit.
const CLOCK_SLACK = MINUTE;

/** The steps that every field action shares: check where the person stands, give it a time, and queue it. */
export function createRecorder({ queue, view, siblings, user, clock, newId }) {
  /** An action's time, which never falls just before this person's earlier ones on the visit. */
  function momentOn(visit) {
    const ownTicks = visit.checklist.filter((item) => item.changedBy === user.id);
    const ownPhotos = visit.photos.filter((photo) => photo.takenBy === user.id).map(({ takenAt }) => ({ at: takenAt }));
    const earlier = [attendanceOf(visit, user.id)?.checkIn, ...ownTicks, ...ownPhotos].filter((action) => action?.at);
    const latest = Math.max(0, ...earlier.map(({ at }) => millis(at)));
    const clockRanBackwards = clock.now() < latest - CLOCK_SLACK || undefined;
    const at = new Date(clockRanBackwards ? clock.now() : Math.max(clock.now(), latest + 1)).toISOString();
    return { at, clockRanBackwards };
  }

  const enqueue = (visit, fields) =>
    queue.add({ id: newId(), visitId: visit.id, siteName: visit.site.name, ...fields }, clock.now());

  function current(visitId) {
    const visit = view.visit(visitId);
    if (!visit) throw new WorkRefusal('not_found');
    return visit;
  }

  return {
    enqueue,
    current,
    /** Actions run one at a time, so that a double tap sees what the first tap did. */
    inTurn:
      (action) =>
      (...values) =>
        siblings.exclusive('record', () => action(...values)),

    onSite(visitId) {
      const visit = current(visitId);
      const standing = standingOn(visit, { userId: user.id, now: clock.now() });
      if (standing === 'on_site') return visit;
      throw new WorkRefusal(standing === 'can_check_in' ? 'not_checked_in' : 'visit_closed');
    },

    /** Queues `partsAt(at)` as a write to the visit, unless the visit's rules refuse it. */
    record(visit, kind, partsAt) {
      const { at, clockRanBackwards } = momentOn(visit);
      const payload = { ...partsAt(at), seen: seenOf(visit), clockRanBackwards };
      mergeWork(visit, payload, { user, now: clock.now() });
      return enqueue(visit, { kind, payload });
    },
  };
}
