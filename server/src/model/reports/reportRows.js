// A report's `stage` is one of:
//   waiting    for photos, or for the phone's PDF
//   sending    it has delivery rows, and some are still to be tried
//   no_client  it goes out by itself once the visit has a client
//   settled    sent or failed; only a manager's resend starts another round
import { randomUUID } from 'node:crypto';

export const reportRow = (db, visitId) =>
  db.selectFrom('reports').selectAll().where('visitId', '=', visitId).executeTakeFirst();

export const updateReportRow = (trx, visitId, changes) =>
  trx.updateTable('reports').set(changes).where('visitId', '=', visitId).execute();

export const newRound = () => ({ roundId: randomUUID(), stage: 'waiting', awaitsDevice: 0, attempts: 0 });

export const withReportStatus = (visit, reportStatus, { code = null, message = null } = {}) =>
  visit.reportStatus === reportStatus && (visit.reportError ?? null) === message
    ? visit
    : { ...visit, reportStatus, reportError: message, reportErrorCode: code };
