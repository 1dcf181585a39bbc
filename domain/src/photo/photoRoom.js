import { MOST_PHOTOS } from '../limits.js';

export const REQUIRED_PHASES = ['before', 'after'];

export const shownPhotos = (visit) => visit.photos.filter((photo) => !photo.hidden);

function countStillNeeded(checklist, photos) {
  const phases = REQUIRED_PHASES.filter((phase) => !photos.some((photo) => photo.phase === phase));
  const items = checklist.filter(
    ({ required, needsPhoto, itemId, photoIds }) =>
      required && needsPhoto && !photos.some((photo) => photo.itemId === itemId || photoIds.includes(photo.id)),
  );
  return phases.length + items.length;
}

/**
 * Why this shot cannot be taken, or null. The last places are kept for the photos that check-out still
 * needs. Such a photo is never refused: colleagues who were offline may have filled the visit between them.
 */
export function photoRefusal(visit, shot) {
  const photos = shownPhotos(visit);
  const needed = countStillNeeded(visit.checklist, photos);
  if (countStillNeeded(visit.checklist, [...photos, shot]) < needed) return null;
  if (photos.length >= MOST_PHOTOS) return 'photo_limit';
  return photos.length + needed >= MOST_PHOTOS ? 'photo_room_kept' : null;
}
