import { FRESH_FIX_S } from '@proof/domain/stamp/stampText';
import { HOUR, millis } from '@proof/domain/time/localTime';

/** How long after the shutter a first fix may still be given to a photo. */
const LATE_FIX_MS = 10_000;

function positionFacts(position, shutterAt) {
  // A position from the system's cache that is hours old belongs to some other place.
  if (!position || shutterAt - position.at > HOUR) return {};
  const { lat, lng, accuracyM, mocked, at } = position;
  return { lat, lng, accuracyM, mocked, fixAgeS: Math.max(0, Math.round((shutterAt - at) / 1000)) };
}

/** Everything that a photo's record and stamp need, as it stands when the shutter is pressed. */
export function shotFacts({ shot, visit, company, position }) {
  const now = Date.now();
  const where = positionFacts(position, now);
  return {
    ...shot,
    ...where,
    takenAt: new Date(now).toISOString(),
    awaitsFix: !(where.fixAgeS <= FRESH_FIX_S),
    stamp: { site: { name: visit.site.name, offsets: visit.site.offsets }, language: company.language },
  };
}

/** How much longer a draft is left alone in the hope of a fix. */
export function fixWaitMs({ payload }) {
  const elapsed = Date.now() - millis(payload.takenAt);
  return payload.awaitsFix && elapsed >= 0 ? Math.max(0, LATE_FIX_MS - elapsed) : 0;
}

/** Ends the wait of each draft that hopes for a fix, giving it `position` if there is one. */
export async function settleFixes(fieldWork, position) {
  for (const { id } of fieldWork.drafts('photo').filter(fixWaitMs)) {
    await fieldWork.withDraft(id, (draft) => {
      // Once stamping has begun, the record must go on saying what the stamp says.
      if (draft.payload.tries) return undefined;
      return fieldWork.amendDraft(id, { ...positionFacts(position, millis(draft.payload.takenAt)), awaitsFix: false });
    });
  }
}
