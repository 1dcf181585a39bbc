import { refusal } from '../errors.js';

const earliest = (db, table, sha256) =>
  db
    .selectFrom(table)
    .innerJoin('companies', 'companies.id', `${table}.companyId`)
    .select(['companies.name as companyName', 'receivedAt'])
    .where('sha256', '=', sha256)
    .orderBy('receivedAt')
    .limit(1);

/** When the server first had these very bytes as a visit's photo or report. Held photos and unused PDFs are neither. */
export async function verifyChecksum(db, checksum) {
  const sha256 = checksum.trim().toLowerCase();
  if (!/^[0-9a-f]{64}$/.test(sha256)) throw refusal('not_found');

  const photo = await earliest(db, 'photos', sha256).select('record').where('held', '=', 0).executeTakeFirst();
  if (photo) {
    const { record, ...facts } = photo;
    return { kind: 'photo', ...facts, takenAt: JSON.parse(record).takenAt };
  }
  const report = await earliest(db, 'reportFiles', sha256).where('issuedAt', 'is not', null).executeTakeFirst();
  if (!report) throw refusal('not_found');
  return { kind: 'report', ...report };
}
