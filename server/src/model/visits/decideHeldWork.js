import { withStateOfWork } from '@proof/domain/visit/mergeWork';
import { WorkRefusal } from '@proof/domain/visit/refusal';
import { viewOf } from '../../access/visits.js';
import { releaseHeldPhoto } from '../photos/releaseHeldPhoto.js';
import { advanceReport } from '../reports/followVisit.js';
import { applyAction } from './applyAction.js';
import { withCrew } from './copySetup.js';
import { managedVisit } from './findVisit.js';
import { followOverlaps } from './overlap.js';
import { setupReader } from './setupReader.js';
import { atSiteOfWork, peopleElsewhere } from './siteOfHeldWork.js';
import { saveVisit, withInternal } from './store.js';

// Whatever order it came in, each kind finds what it needs already merged.
const KINDS_IN_ORDER = ['checkIn', 'photo', 'tick', 'checkOut', 'unfinished'];

const heldWorkOf = (trx, visit) =>
  trx
    .selectFrom('visitWork')
    .selectAll()
    .where('visitId', '=', visit.id)
    .where('status', '=', 'held')
    .orderBy('seq')
    .orderBy('at')
    .execute();

const decide = (deps, trx, actor, { visitId, digest }, status) =>
  trx
    .updateTable('visitWork')
    .set({ status, decidedBy: actor.userId, decidedAt: deps.clock.now().toISOString() })
    .where('visitId', '=', visitId)
    .where('digest', '=', digest)
    .execute();

/** Null when the visit's rules still turn the action down. Not even a release bends the check-out gate. */
async function letIn(deps, trx, seq, setup, visit, row) {
  const { work, ...sent } = JSON.parse(row.body);
  // A PDF that comes with held work is not kept, so none is waited for.
  if (row.kind === 'checkOut') work.reportFrom = 'server';
  if (row.kind === 'photo') return releaseHeldPhoto(trx, visit, work);
  const context = { ...sent, user: { id: row.userId, name: row.userName }, now: row.receivedAt, released: true };
  // Taking in the news that someone was there takes the cancellation back.
  const open = row.kind === 'tick' ? visit : withStateOfWork({ ...visit, cancelledAt: null });
  try {
    const after = await applyAction(trx, setup, open, { kind: row.kind, work }, context);
    return await followOverlaps(deps, trx, seq, { before: open, after }, context);
  } catch (error) {
    if (error instanceof WorkRefusal) return null;
    throw error;
  }
}

async function release(deps, trx, seq, actor, visit, rows) {
  const setup = setupReader(trx, visit.companyId);
  let merged = visit.internal.quickBy && !visit.checkIn ? await withCrew(setup, visit) : visit;
  merged = await atSiteOfWork(trx, setup, actor, merged, rows);
  const elsewhere = peopleElsewhere(merged, rows);
  for (const row of KINDS_IN_ORDER.flatMap((kind) => rows.filter((each) => each.kind === kind))) {
    const next = elsewhere[row.userId] ? null : await letIn(deps, trx, seq, setup, merged, row);
    await decide(deps, trx, actor, row, next ? 'released' : 'dismissed');
    merged = next ?? merged;
  }
  merged = withInternal({ ...merged, heldCount: 0 }, { heldCheckIns: elsewhere });
  return advanceReport(deps, trx, merged);
}

async function dismiss(deps, trx, seq, actor, visit, rows) {
  for (const row of rows) await decide(deps, trx, actor, row, 'dismissed');
  return { ...visit, heldCount: 0 };
}

const decideBy = (decision) => (deps, actor, id) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const visit = await managedVisit(trx, actor, id);
    const rows = await heldWorkOf(trx, visit);
    const decided = rows.length > 0 ? await decision(deps, trx, seq, actor, visit, rows) : visit;
    return viewOf(actor, await saveVisit(deps, trx, seq, visit, decided));
  });

export const releaseHeldWork = decideBy(release);
export const dismissHeldWork = decideBy(dismiss);
