import { readyAt } from './readiness.js';
import { newRound, reportRow, updateReportRow, withReportStatus } from './reportRows.js';

/**
 * Call just before saving any change to a visit. It starts or unblocks the report of a completed one, and gives the
 * visit to save. Once a report has gone out, nothing here sends another.
 */
export async function advanceReport({ clock }, trx, visit) {
  if (visit.state !== 'completed') return visit;
  const row = await reportRow(trx, visit.id);
  if (!row) {
    const round = { ...newRound(), awaitsDevice: Number(visit.reportFrom === 'device') };
    const dueAt = await readyAt(trx, visit, round, clock.now());
    await trx
      .insertInto('reports')
      .values({ visitId: visit.id, companyId: visit.companyId, ...round, dueAt })
      .execute();
    return withReportStatus(visit, 'pending');
  }

  const hasItsClientNow = row.stage === 'no_client' && visit.clientId;
  if (row.stage !== 'waiting' && !hasItsClientNow) return visit;
  const round = hasItsClientNow ? newRound() : {};
  const dueAt = await readyAt(trx, visit, { ...row, ...round }, clock.now());
  if (dueAt !== row.dueAt || hasItsClientNow) await updateReportRow(trx, visit.id, { ...round, dueAt });
  return withReportStatus(visit, 'pending');
}

/** Call once the write has been committed, so that the report leaves at once and not at the job's next round. */
export function wakeReports(deps, visit) {
  if (visit.reportStatus !== 'pending') return;
  // The renderer takes a while to start, which it can do while the last photos arrive.
  if (visit.reportFrom === 'server') deps.renderer.prepare();
  deps.wake('reports');
}
