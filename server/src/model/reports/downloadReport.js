import { reportFileName } from '@proof/domain/report/reportFileName';
import { refusal } from '../../errors.js';
import { readableVisit } from '../visits/findVisit.js';
import { currentPdf } from './reportFiles.js';

/** The PDF as the visit stands now, so that later evidence is in it and a hidden photo is not. */
export async function downloadReport(deps, actor, visitId) {
  const visit = await readableVisit(deps.db.read, actor, visitId);
  if (!visit.reportUrl) throw refusal('not_found', { message: 'This visit has no report yet' });
  const { bytes, report } = await currentPdf(deps, visit);
  return { bytes, fileName: reportFileName(report) };
}
