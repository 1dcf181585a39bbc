import { joinVisit } from './joinVisit.js';
import { photoRow, updatePhotoRow } from './photoRows.js';

/** Lets a held photo into its visit, with whatever caption its taker has given it since. The visit is not saved. */
export async function releaseHeldPhoto(_deps, trx, visit, { id }) {
  const { record } = await photoRow(trx, id);
  await updatePhotoRow(trx, id, { held: 0 });
  return joinVisit(trx, visit, record);
}
