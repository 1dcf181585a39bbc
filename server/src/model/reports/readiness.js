import { MINUTE, instantAfter, millis } from '@proof/domain/time/localTime';
import { awaitedPhotoIds } from '@proof/domain/visit/visitPhotos';
import { heldPhotoIds } from '../photos/photoRows.js';

const WAIT_FOR_DEVICE = 10 * MINUTE;

/** Whether a listed photo is still to come. A colleague's held photo does not count: held work blocks nobody else. */
export async function waitsForPhotos(db, visit) {
  const awaited = awaitedPhotoIds(visit);
  if (awaited.length === 0 || visit.flags.includes('photos_missing')) return false;
  const finisher = visit.attendance.find(({ checkOut }) => checkOut?.at === visit.checkOut.at);
  if (finisher?.photos?.some(({ id }) => awaited.includes(id))) return true;
  const held = await heldPhotoIds(db, visit.id);
  return awaited.some((id) => !held.includes(id));
}

/** When a waiting report is next worth looking at. Null while photos are awaited, since their arrival will say so. */
export async function readyAt(db, visit, { awaitsDevice }, now) {
  if (await waitsForPhotos(db, visit)) return null;
  if (!awaitsDevice) return now.toISOString();
  const lastArrival = Math.max(...[visit.checkOut, ...visit.photos].map(({ receivedAt }) => millis(receivedAt)));
  return instantAfter(lastArrival, WAIT_FOR_DEVICE);
}
