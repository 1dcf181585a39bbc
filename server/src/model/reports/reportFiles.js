import { hash, randomUUID } from 'node:crypto';
import { loadCompany } from '../../db/loadCompany.js';
import { renderReport } from './renderReport.js';
import { describeReport } from './reportHashes.js';

export const filesOf = (db, visitId) =>
  db.selectFrom('reportFiles').selectAll().where('visitId', '=', visitId).orderBy('receivedAt', 'desc').execute();

/** Puts a PDF in the media store, and gives the row that would name it. */
export async function storePdf({ media, clock }, visit, bytes, { source, evidenceHash }) {
  const [sha256, receivedAt] = [hash('sha256', bytes), clock.now().toISOString()];
  const { id: visitId, companyId } = visit;
  const storagePath = `reports/${companyId}/${receivedAt.slice(0, 7)}/${visitId}-${sha256}.pdf`;
  await media.put(storagePath, bytes);
  return { id: randomUUID(), visitId, companyId, source, storagePath, sha256, evidenceHash, receivedAt };
}

/** From now on this file is the report of these facts, and /verify knows it. */
function issue({ db, clock }, file, { evidenceHash, factsHash }) {
  const issued = { evidenceHash, factsHash, issuedAt: clock.now().toISOString() };
  return db.write((trx) =>
    trx
      .insertInto('reportFiles')
      .values({ ...file, ...issued })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(issued))
      .execute(),
  );
}

const latestIssued = (files) =>
  files.filter(({ issuedAt }) => issuedAt).sort((a, b) => b.issuedAt.localeCompare(a.issuedAt));

/**
 * The PDF that shows a visit as it is now: one already issued, else a phone's that still matches, else a new one.
 * A download keeps the brand that its report went out with, while an email (`rebrand`) takes today's.
 */
export async function currentPdf(deps, visit, { rebrand = false } = {}) {
  const company = await loadCompany(deps.db.read, visit.companyId);
  const described = describeReport(visit, company);
  const { report, evidenceHash, factsHash, outlineHash } = described;
  const files = await filesOf(deps.db.read, visit.id);
  const fits = (file) => (rebrand ? file.evidenceHash === evidenceHash : file.factsHash === factsHash);
  const kept =
    latestIssued(files).find(fits) ??
    files.find((file) => !file.issuedAt && [evidenceHash, outlineHash].includes(file.evidenceHash));

  const bytes = await (kept ? deps.media.read(kept.storagePath) : renderReport(deps, { visit, company, report }));
  const file = kept ?? (await storePdf(deps, visit, bytes, { source: 'server', evidenceHash }));
  if (!file.issuedAt) await issue(deps, file, described);
  return { bytes, report, factsHash, company };
}
