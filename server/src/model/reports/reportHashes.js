import { hash } from 'node:crypto';
import { evidenceText } from '@proof/domain/report/evidenceText';
import { reportModel } from '@proof/domain/report/reportModel';
import { awaitedPhotoIds } from '@proof/domain/visit/visitPhotos';
import { logoUrlOf } from '../companies/logoUrl.js';

/**
 * A visit's report, with three digests:
 * - `evidenceHash` covers all that it shows, and is what a phone sends with its PDF;
 * - `factsHash` leaves out the brand, so that a new logo does not rewrite past reports;
 * - `outlineHash` stands in for a PDF that came with no digest. It stays the same while listed photos arrive.
 */
export function describeReport(visit, company) {
  const report = reportModel({ visit, company: { ...company, logoUrl: logoUrlOf(company) } });
  const photoIds = [...report.photoIds, ...awaitedPhotoIds(visit)].sort();
  return {
    report,
    evidenceHash: hash('sha256', evidenceText(report)),
    factsHash: hash('sha256', evidenceText({ evidence: report.evidence })),
    outlineHash: hash('sha256', evidenceText({ evidence: { ...report.evidence, groups: photoIds } })),
  };
}
