import { randomUUID } from 'node:crypto';
import { managedVisit } from '../visits/findVisit.js';
import { companyPhotoRow } from './findPhoto.js';

export const changesOf = (db, photoId) =>
  db.selectFrom('photoChanges').selectAll().where('photoId', '=', photoId).orderBy('seq').orderBy('action').execute();

/** `applied` is false for a change asked for by someone whose work is held. */
export function logChanges(deps, trx, seq, { actor, photoId, changes, applied }) {
  const { userId, name: userName } = actor;
  const common = { photoId, seq, userId, userName, applied: Number(applied), at: deps.clock.now().toISOString() };
  const rows = changes.map((change) => ({ id: randomUUID(), caption: null, reason: null, ...common, ...change }));
  return trx.insertInto('photoChanges').values(rows).execute();
}

export async function readPhotoLog(db, actor, photoId) {
  await managedVisit(db, actor, (await companyPhotoRow(db, actor, photoId)).visitId);
  const changes = await changesOf(db, photoId);
  return {
    items: changes.map(({ seq: _, applied, ...change }) => ({ ...change, applied: applied === 1 })),
    next: null,
  };
}
