import { invalid, refusal } from '../../errors.js';
import { visitForWork } from '../visits/findVisit.js';
import { loadVisit } from '../visits/store.js';
import { readyAt } from './readiness.js';
import { filesOf, storePdf } from './reportFiles.js';
import { describeReport, sha256Of } from './reportHashes.js';
import { reportRow, updateReportRow } from './reportRows.js';

export const MOST_PDF_BYTES = 50 * 1024 * 1024;
// Encoding adds 37%, and many mail servers stop at 10 MB.
const MOST_MAILED_BYTES = 7 * 1024 * 1024;
const MOST_OFFERS = 10;

const isWholePdf = (bytes) => bytes.toString('latin1', 0, 5) === '%PDF-' && bytes.subarray(-1024).includes('%%EOF');

async function isWorthKeeping(db, visitId, bytes, sha256) {
  if (bytes.length > MOST_MAILED_BYTES || (await reportRow(db, visitId))?.stage !== 'waiting') return false;
  const files = await filesOf(db, visitId);
  return files.length < MOST_OFFERS && !files.some((file) => file.sha256 === sha256);
}

/** Takes the PDF that a phone built. Whether it still matches the visit is judged when the report is sent. */
export async function receiveDevicePdf(deps, { actor, visitId, evidenceHash: claimed, bytes }) {
  const { db, clock } = deps;
  const { visit, holdCause } = await visitForWork(db.read, actor, visitId, clock.now());
  if (!isWholePdf(bytes)) throw invalid({ file: { code: 'not_a_pdf' } });
  const sha256 = sha256Of(bytes);
  if (holdCause) return { id: visitId, sha256, held: true };
  if (visit.state !== 'completed') throw refusal('visit_not_completed');

  const evidenceHash = claimed ?? describeReport(visit, actor.company).outlineHash;
  const keep = await isWorthKeeping(db.read, visitId, bytes, sha256);
  const file = keep && (await storePdf(deps, visit, bytes, { source: 'device', evidenceHash }));
  const { reportStatus } = await db.writeCompany(actor.companyId, async (trx) => {
    const latest = await loadVisit(trx, visitId);
    if ((await reportRow(trx, visitId))?.stage !== 'waiting') return latest;
    if (file) await trx.insertInto('reportFiles').values(file).execute();
    const dueAt = await readyAt(trx, latest, { awaitsDevice: 0 }, clock.now());
    await updateReportRow(trx, visitId, { awaitsDevice: 0, dueAt });
    return latest;
  });
  deps.wake('reports');
  return { id: visitId, sha256, reportStatus };
}
