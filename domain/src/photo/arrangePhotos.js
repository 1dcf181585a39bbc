import { PHOTO_PHASES } from '../limits.js';
import { millis } from '../time/localTime.js';

export const photosOfPhase = (photos, phase) =>
  photos.filter((photo) => photo.phase === phase).sort((one, other) => millis(one.takenAt) - millis(other.takenAt));

/** `[{phase, photos}]` for the phases that have photos, each oldest first. */
export const groupByPhase = (photos) =>
  PHOTO_PHASES.map((phase) => ({ phase, photos: photosOfPhase(photos, phase) })).filter(
    (group) => group.photos.length > 0,
  );

/** `[{before, after}]`: each "before" with the latest "after" that was framed on it. */
export function pairPhotos(photos) {
  const shown = photos.filter((photo) => !photo.hidden);
  const afters = photosOfPhase(shown, 'after');
  return photosOfPhase(shown, 'before')
    .map((before) => ({ before, after: afters.findLast((after) => after.pairedWith === before.id) }))
    .filter((pair) => pair.after);
}
