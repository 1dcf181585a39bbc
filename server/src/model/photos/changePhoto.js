import { endOfWork } from '@proof/domain/visit/standing';
import { withPhoto } from '@proof/domain/visit/visitPhotos';
import { managesVisit } from '../../access/visits.js';
import { invalid, refusal } from '../../errors.js';
import { visitForWork } from '../visits/findVisit.js';
import { saveVisit } from '../visits/store.js';
import { companyPhotoRow, readablePhoto } from './findPhoto.js';
import { changesOf, logChanges } from './photoLog.js';
import { updatePhotoRow } from './photoRows.js';

const differences = (photo, { caption = photo.caption, hidden = photo.hidden, reason = null }) => [
  ...(caption === photo.caption ? [] : [{ action: 'caption', caption }]),
  ...(hidden === photo.hidden ? [] : [{ action: hidden ? 'hide' : 'show', reason }]),
];

async function requireRight(trx, { actor, visit, photo, changes, manages }) {
  const isOwnOpenShot = photo.takenBy === actor.userId && !endOfWork(visit, actor.userId);
  const change = (action) => changes.find((each) => each.action === action);
  if (manages) {
    if (change('hide') && !change('hide').reason && !isOwnOpenShot) throw invalid({ reason: { code: 'required' } });
    return;
  }
  if (!isOwnOpenShot) throw refusal('visit_closed');
  if (!change('show')) return;
  const hiding = (await changesOf(trx, photo.id)).findLast(({ action, applied }) => action === 'hide' && applied);
  if (hiding.userId !== actor.userId) throw refusal('forbidden', { message: 'A manager hid this photo' });
}

async function noteHeldRequest(deps, trx, seq, { actor, photo, changes }) {
  const logged = await changesOf(trx, photo.id);
  const isNew = ({ action, caption = null }) =>
    !logged.some((entry) => !entry.applied && entry.action === action && entry.caption === caption);
  if (!changes.some(isNew)) return;
  await logChanges(deps, trx, seq, { actor, photoId: photo.id, changes: changes.filter(isNew), applied: false });
}

async function standingOnPhoto(deps, trx, actor, row) {
  if (row.takenBy === actor.userId) return visitForWork(trx, actor, row.visitId, deps.clock.now());
  if (!actor.active) throw refusal('account_deactivated');
  const { visit } = await readablePhoto(trx, actor, row.id);
  if (!managesVisit(actor, visit)) throw refusal('forbidden');
  return { visit, holdCause: null };
}

async function applyChange(deps, trx, seq, { actor, id, body }) {
  const row = await companyPhotoRow(trx, actor, id);
  const { visit, holdCause } = await standingOnPhoto(deps, trx, actor, row);
  const manages = actor.active && managesVisit(actor, visit);
  const photo = row.held ? row.record : visit.photos.find((each) => each.id === id);
  const { caption = photo.caption, hidden = photo.hidden } = body;
  const changed = { ...photo, caption, hidden };
  const changes = differences(photo, body);
  const answer = !manages && (row.held || holdCause) ? { id, held: true } : changed;
  if (changes.length === 0) return answer;

  if (holdCause && !manages && !row.held) {
    await noteHeldRequest(deps, trx, seq, { actor, photo, changes });
    return answer;
  }
  if (manages || !row.held) await requireRight(trx, { actor, visit, photo, changes, manages });
  await logChanges(deps, trx, seq, { actor, photoId: id, changes, applied: true });
  await updatePhotoRow(trx, id, { hidden: Number(hidden), ...(row.held ? { record: JSON.stringify(changed) } : {}) });
  if (!row.held) await saveVisit(deps, trx, seq, visit, withPhoto(visit, changed));
  return answer;
}

/** Captions, hides or shows a photo, and logs it. The file itself is never touched. */
export const changePhoto = (deps, actor, id, body) =>
  deps.db.writeCompany(actor.companyId, (trx, seq) => applyChange(deps, trx, seq, { actor, id, body }));
