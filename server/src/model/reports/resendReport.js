import { withFlag } from '@proof/domain/visit/flags';
import { viewOf } from '../../access/visits.js';
import { refusal } from '../../errors.js';
import { managedVisit } from '../visits/findVisit.js';
import { saveVisit } from '../visits/store.js';
import { waitsForPhotos } from './readiness.js';
import { newRound, reportRow, updateReportRow, withReportStatus } from './reportRows.js';

/** A round that is still under way is hurried instead of doubled, so a second press sends no second email. */
async function restart(trx, visit, now) {
  const row = await reportRow(trx, visit.id);
  const isUnderWay = ['waiting', 'sending'].includes(row.stage);
  await updateReportRow(trx, visit.id, {
    ...(isUnderWay ? { awaitsDevice: 0 } : newRound()),
    dueAt: now.toISOString(),
  });
  return isUnderWay ? visit : withReportStatus(visit, 'pending');
}

export async function resendReport(deps, actor, visitId, { omitMissingPhotos }) {
  const saved = await deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const visit = await managedVisit(trx, actor, visitId);
    if (visit.state !== 'completed') throw refusal('visit_not_completed');
    const hasGap = await waitsForPhotos(trx, visit);
    if (hasGap && !omitMissingPhotos) throw refusal('photos_pending');
    const restarted = await restart(trx, visit, deps.clock.now());
    return saveVisit(deps, trx, seq, visit, hasGap ? withFlag(restarted, 'photos_missing') : restarted);
  });
  deps.wake('reports');
  return viewOf(actor, saved);
}
