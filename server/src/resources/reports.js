import { pageFields, record } from '@proof/domain/schemas/fields';
import { reportUpload, resendRequest } from '@proof/domain/schemas/photo';
import { sendFile } from '../http/sendFile.js';
import { withUpload } from '../http/withUpload.js';
import { listDeliveries } from '../model/reports/deliveries.js';
import { downloadReport } from '../model/reports/downloadReport.js';
import { MOST_PDF_BYTES, leaveReportToServer, receiveDevicePdf } from '../model/reports/receiveDevicePdf.js';
import { resendReport } from '../model/reports/resendReport.js';
import { verifyChecksum } from '../model/verify.js';
import { visitForWork } from '../model/visits/findVisit.js';

export const routes = [
  {
    method: 'POST',
    url: '/visits/:id/report',
    access: 'handIn',
    summary: 'Upload the report that a phone built, as a multipart PDF `file`',
    form: reportUpload,
    async handler({ deps, actor, params: { id: visitId }, request }) {
      await visitForWork(deps.db.read, actor, visitId, deps.clock.now());
      return withUpload(
        { request, deps },
        { schema: reportUpload, mostBytes: MOST_PDF_BYTES },
        ({ evidenceHash }, bytes) => receiveDevicePdf(deps, { actor, visitId, evidenceHash, bytes }),
      );
    },
  },
  {
    method: 'POST',
    url: '/visits/:id/report/build',
    access: 'handIn',
    summary: 'Say that no PDF will come from the phone, so that the server builds the report without waiting',
    handler: ({ deps, actor, params }) => leaveReportToServer(deps, actor, params.id),
  },
  {
    method: 'GET',
    url: '/visits/:id/report',
    access: 'member',
    summary: 'Download the report as a PDF',
    async handler({ deps, actor, params, reply }) {
      const { bytes, fileName } = await downloadReport(deps, actor, params.id);
      return sendFile(reply, { type: 'application/pdf', fileName, content: bytes });
    },
  },
  {
    method: 'POST',
    url: '/visits/:id/report/resend',
    access: 'office',
    summary: 'Send the report again, or send it without the photos that never arrived',
    body: resendRequest,
    handler: ({ deps, actor, params, body }) => resendReport(deps, actor, params.id, body),
  },
  {
    method: 'GET',
    url: '/visits/:id/deliveries',
    access: 'office',
    summary: 'List what became of the report for each recipient, newest first',
    query: record(pageFields),
    handler: ({ deps, actor, params, query }) => listDeliveries(deps.db.read, actor, params.id, query),
  },
  {
    method: 'GET',
    url: '/verify/:sha256',
    access: 'public',
    summary: 'Check that a file is the very photo or report that the server holds',
    handler: ({ deps, params }) => verifyChecksum(deps.db.read, params.sha256),
  },
];
