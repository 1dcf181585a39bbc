import { hash } from 'node:crypto';
import { invalid, refusal } from '../../errors.js';
import { visitForWork } from '../visits/findVisit.js';
import { loadVisit } from '../visits/store.js';
import { readyAt } from './readiness.js';
import { filesOf, storePdf } from './reportFiles.js';
import { describeReport } from './reportHashes.js';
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

/** Ends the wait for a phone's PDF, keeping its `file` if there is one. Gives the report's status. */
async function stopWaiting({ db, clock, wake }, { id, companyId }, file) {
  const { reportStatus } = await db.writeCompany(companyId, async (trx) => {
    const latest = await loadVisit(trx, id);
    if ((await reportRow(trx, id))?.stage !== 'waiting') return latest;
    if (file) await trx.insertInto('reportFiles').values(file).execute();
    const dueAt = await readyAt(trx, latest, { awaitsDevice: 0 }, clock.now());
    await updateReportRow(trx, id, { awaitsDevice: 0, dueAt });
    return latest;
  });
  wake('reports');
  return reportStatus;
}

/** Takes the PDF that a phone built. Whether it still matches the visit is judged when the report is sent. */
export async function receiveDevicePdf(deps, { actor, visitId, evidenceHash: claimed, bytes }) {
  const { db, clock } = deps;
  const { visit, holdCause } = await visitForWork(db.read, actor, visitId, clock.now());
  if (!isWholePdf(bytes)) throw invalid({ file: { code: 'not_a_pdf' } });
  const sha256 = hash('sha256', bytes);
  if (holdCause) return { id: visitId, sha256, held: true };
  if (visit.state !== 'completed') throw refusal('visit_not_completed');

  const evidenceHash = claimed ?? describeReport(visit, actor.company).outlineHash;
  const keep = await isWorthKeeping(db.read, visitId, bytes, sha256);
  const file = keep && (await storePdf(deps, visit, bytes, { source: 'device', evidenceHash }));
  return { id: visitId, sha256, reportStatus: await stopWaiting(deps, visit, file) };
}

/** For a phone that will send no PDF after all. */
export async function leaveReportToServer(deps, actor, visitId) {
  const { visit, holdCause } = await visitForWork(deps.db.read, actor, visitId, deps.clock.now());
  if (holdCause) return { id: visitId, held: true };
  if (visit.state !== 'completed') throw refusal('visit_not_completed');
  return { id: visitId, reportStatus: await stopWaiting(deps, visit) };
}
