import { MOST_PHOTOS } from '@proof/domain/limits';
import { refusal } from '../../errors.js';

// A discarded shot frees its place, but is kept, so there is a limit to those as well.
const MOST_WITH_HIDDEN = 5 * MOST_PHOTOS;

const parsed = (row) => row && { ...row, record: JSON.parse(row.record) };

export const photoRow = async (db, id) =>
  parsed(await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst());

/** The row of an earlier upload that had no id either, and was the same in every other way. */
export async function sameShotRow(db, { visitId, takenBy, sha256, phase, takenAt, itemId }) {
  const rows = await db
    .selectFrom('photos')
    .selectAll()
    .where((eb) => eb.and({ visitId, takenBy, sha256 }))
    .execute();
  return rows
    .map(parsed)
    .find(({ record }) => record.phase === phase && record.takenAt === takenAt && record.itemId === itemId);
}

/** `isExcused` is for a photo whose phone may have freed a place that the server still counts. */
export async function requireRoomFor(db, { visitId, takenBy }, { isExcused }) {
  const { all, hidden } = await db
    .selectFrom('photos')
    .select(({ fn }) => [fn.countAll().as('all'), fn.sum('hidden').as('hidden')])
    .where((eb) => eb.and({ visitId, takenBy }))
    .executeTakeFirst();
  if ((!isExcused && all - hidden >= MOST_PHOTOS) || all >= MOST_WITH_HIDDEN) throw refusal('photo_limit');
}

export const isUsedElsewhere = async (db, companyId, { visitId, sha256 }) =>
  Boolean(
    await db
      .selectFrom('photos')
      .select('id')
      .where((eb) => eb.and({ sha256, companyId, held: 0 }))
      .where('visitId', '!=', visitId)
      .limit(1)
      .executeTakeFirst(),
  );

export function insertPhoto(trx, companyId, photo, { held }) {
  const { id, visitId, takenBy, sha256, receivedAt } = photo;
  return trx
    .insertInto('photos')
    .values({ id, companyId, visitId, takenBy, sha256, receivedAt, held: Number(held), record: JSON.stringify(photo) })
    .execute();
}

export const updatePhotoRow = (trx, id, changes) =>
  trx.updateTable('photos').set(changes).where('id', '=', id).execute();

export async function heldPhotoIds(db, visitId) {
  const rows = await db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ visitId, held: 1 }))
    .execute();
  return rows.map(({ id }) => id);
}
