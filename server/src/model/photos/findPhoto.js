import { managesVisit, viewOf } from '../../access/visits.js';
import { refusal } from '../../errors.js';
import { readableVisit } from '../visits/findVisit.js';
import { photoRow } from './photoRows.js';

export async function companyPhotoRow(db, actor, id) {
  const row = await photoRow(db, id);
  if (row?.companyId !== actor.companyId) throw refusal('not_found');
  return row;
}

/**
 * A photo is readable when the caller's view of its visit holds it. A held one is in no view, and only shows to the
 * managers who must judge it. `view` is for the answer, and `photo` for reading the file.
 */
export async function readablePhoto(db, actor, id) {
  const row = await companyPhotoRow(db, actor, id);
  const visit = await readableVisit(db, actor, row.visitId);
  const view = row.held
    ? managesVisit(actor, visit) && { ...row.record, held: true }
    : viewOf(actor, visit).photos.find((photo) => photo.id === id);
  if (!view) throw refusal('not_found');
  return { view, photo: row.record, visit };
}
