import { flagIf } from './flags.js';

const unique = (values) => [...new Set(values)];
export const listedAtCheckOuts = (visit) => visit.attendance.flatMap((attendance) => attendance.photos ?? []);

export const visiblePhotos = (visit) => visit.photos.filter((photo) => !photo.hidden);

export const isHiddenPhoto = (visit, photoId) => visit.photos.some((photo) => photo.id === photoId && photo.hidden);

/** What a check-out lists. */
export const listPhotos = (visit) => visiblePhotos(visit).map(({ id, phase }) => ({ id, phase }));

/** Photos that a check-out listed and that have not arrived. The report waits for exactly these. */
export const awaitedPhotoIds = (visit) =>
  unique(listedAtCheckOuts(visit).map(({ id }) => id)).filter((id) => !visit.photos.some((photo) => photo.id === id));

export function withPhotoProgress(visit) {
  // On a phone, `photos` also holds its own unsent ones, which have no `receivedAt`.
  const photos = visiblePhotos(visit);
  const received = photos.filter((photo) => photo.receivedAt).length;
  return { ...visit, photoProgress: { received, expected: photos.length + awaitedPhotoIds(visit).length } };
}

/** Unticks an item whose photo has gone, noting the version, since a phone may not have heard of it. */
export const withoutProof = (visit, item) => ({ ...item, done: false, proofLostIn: visit.version + 1 });

function unlink(visit, photoId) {
  return visit.checklist.map((item) => {
    if (!item.photoIds.includes(photoId)) return item;
    const photoIds = item.photoIds.filter((id) => id !== photoId);
    const losesItsProof = item.needsPhoto && photoIds.length === 0 && !visit.checkOut;
    return item.done && losesItsProof ? withoutProof(visit, { ...item, photoIds }) : { ...item, photoIds };
  });
}

const link = (visit, photo) =>
  visit.checklist.map((item) =>
    item.itemId === photo.itemId ? { ...item, photoIds: unique([...item.photoIds, photo.id]) } : item,
  );

/** Adds a photo, or replaces it by id. Hiding one unticks an item that it leaves without a photo. */
export function withPhoto(visit, photo) {
  const photos = [...visit.photos.filter(({ id }) => id !== photo.id), photo].sort(
    (first, second) => first.takenAt.localeCompare(second.takenAt) || first.id.localeCompare(second.id),
  );
  const checklist = photo.hidden ? unlink(visit, photo.id) : link(visit, photo);
  return withPhotoProgress(flagIf({ ...visit, photos, checklist }, 'mock_location', photo.mocked));
}

/** Forgets a photo that was discarded before it left the phone. */
export const withoutPhoto = (visit, photoId) =>
  withPhotoProgress({
    ...visit,
    photos: visit.photos.filter(({ id }) => id !== photoId),
    checklist: unlink(visit, photoId),
  });
