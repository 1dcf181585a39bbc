import { REQUIRED_PHASES } from '../limits.js';
import { isHiddenPhoto, visiblePhotos } from './visitPhotos.js';

/** Photos linked to an item, from either side of the link. They may not have arrived yet. */
export function itemPhotoIds(visit, item) {
  const shotForIt = visit.photos.filter((photo) => photo.itemId === item.itemId).map(({ id }) => id);
  return [...new Set([...item.photoIds, ...shotForIt])].filter((id) => !isHiddenPhoto(visit, id));
}

export const missingPhases = (photos) =>
  REQUIRED_PHASES.filter((phase) => !photos.some((photo) => photo.phase === phase));

function missingItem(visit, item) {
  const lacksPhoto = item.needsPhoto && itemPhotoIds(visit, item).length === 0;
  if (!item.required || (item.done && !lacksPhoto)) return [];
  return [{ code: lacksPhoto ? 'item_photo' : 'item', itemId: item.itemId, label: item.label }];
}

/** What stands between a visit and its check-out. `photosOnTheirWay` are `{phase}` of ones not yet uploaded. */
export function missingForCheckOut(visit, photosOnTheirWay = []) {
  const photos = [...visiblePhotos(visit), ...photosOnTheirWay];

  return [
    ...visit.checklist.flatMap((item) => missingItem(visit, item)),
    ...missingPhases(photos).map((phase) => ({ code: `${phase}_photo` })),
  ];
}
