import { MOST_PHOTOS } from '../limits.js';
import { missingPhases } from '../visit/checkOutGate.js';
import { visiblePhotos } from '../visit/visitPhotos.js';

function countStillNeeded(checklist, photos) {
  const items = checklist.filter(
    ({ required, needsPhoto, itemId, photoIds }) =>
      required && needsPhoto && !photos.some((photo) => photo.itemId === itemId || photoIds.includes(photo.id)),
  );
  return missingPhases(photos).length + items.length;
}

/**
 * Why this shot cannot be taken, or null. The last places are kept for the photos that check-out still
 * needs. Such a photo is never refused: colleagues who were offline may have filled the visit between them.
 */
export function photoRefusal(visit, shot) {
  const photos = visiblePhotos(visit);
  const needed = countStillNeeded(visit.checklist, photos);
  if (countStillNeeded(visit.checklist, [...photos, shot]) < needed) return null;
  if (photos.length >= MOST_PHOTOS) return 'photo_limit';
  return photos.length + needed >= MOST_PHOTOS ? 'photo_room_kept' : null;
}
