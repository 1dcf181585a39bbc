import { distanceM, hasPosition } from '@proof/domain/geo/distance';
import { joinVisit } from './joinVisit.js';
import { photoRow, updatePhotoRow } from './photoRows.js';

/** Lets a held photo into its visit, with whatever caption its taker has given it since. The visit is not saved. */
export async function releaseHeldPhoto(trx, visit, { id }) {
  const { record } = await photoRow(trx, id);
  // The release may have taken the visit to another site.
  const photo = hasPosition(record) ? { ...record, distanceM: Math.round(distanceM(record, visit.site)) } : record;
  await updatePhotoRow(trx, id, { held: 0, record: JSON.stringify(photo) });
  return joinVisit(trx, visit, photo);
}
