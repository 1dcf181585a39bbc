import { actionsIn } from '@proof/domain/visit/mergeWork';
import { WorkRefusal } from '@proof/domain/visit/refusal';
import { attendanceOf } from '@proof/domain/visit/standing';
import { readsVisit } from '../../access/visits.js';
import { refusal } from '../../errors.js';
import { advanceReport } from '../reports/followVisit.js';
import { applyAction } from './applyAction.js';
import { holdCauseFor, withFormerManager } from './findVisit.js';
import { holdActions } from './heldWork.js';
import { followOverlaps } from './overlap.js';
import { saveVisit, withInternal } from './store.js';
import { logWork, siftRepeats } from './workLog.js';

const MISSING_PHOTO = { before_photo: 'a "before" photo', after_photo: 'an "after" photo' };
const describeMissing = ({ code, label }) =>
  MISSING_PHOTO[code] ?? (code === 'item_photo' ? `a photo for "${label}"` : `"${label}"`);

function asAnswer({ code, field, missing, label }) {
  if (missing) {
    return refusal(code, {
      message: `Check-out still needs ${missing.map(describeMissing).join(', ')}`,
      details: { missing },
    });
  }
  if (label) return refusal(code, { message: `"${label}" needs a photo before it can be ticked` });
  return refusal(code, {
    problems: field && { [field]: { code: code === 'unknown_item' ? 'not_found' : 'not_a_reason' } },
  });
}

async function mergeActions(deps, trx, seq, setup, visit, actions, context) {
  const userId = context.user.id;
  let merged = visit;
  try {
    for (const action of actions) merged = await applyAction(trx, setup, merged, action, context);
  } catch (error) {
    throw error instanceof WorkRefusal ? asAnswer(error) : error;
  }
  await logWork(trx, seq, visit.id, actions, context);

  if (attendanceOf(merged, userId)?.checkIn && !attendanceOf(visit, userId)?.checkIn) {
    merged = withInternal(merged, { heldCheckIns: { ...merged.internal.heldCheckIns, [userId]: undefined } });
  }
  merged = await followOverlaps(deps, trx, seq, { before: visit, after: merged }, context);
  return merged === visit ? visit : advanceReport(deps, trx, merged);
}

/** Takes the field work in a request. Gives the saved `visit`, and whether its sender gets only a `receipt`. */
export async function recordWork(deps, trx, seq, { setup, actor, visit, body, deviceTime }) {
  const now = deps.clock.now();
  const given = await withFormerManager(trx, actor, visit, body.seen);
  const cause = holdCauseFor(actor, given, now, body);
  const { fresh, repeated } = await siftRepeats(trx, visit.id, actor.userId, actionsIn(body));
  const repeatsHeldWork = repeated.includes('held') || repeated.includes('dismissed');
  if (fresh.length === 0) return { visit, receipt: repeatsHeldWork || !readsVisit(actor, visit) };

  const { seen, clockRanBackwards } = body;
  const context = { user: { id: actor.userId, name: actor.name }, now, deviceTime, seen, clockRanBackwards };
  const freshCheckIn = fresh.some(({ kind }) => kind === 'checkIn');
  const holdFor = cause ?? (freshCheckIn ? null : visit.internal.heldCheckIns[actor.userId]);
  const changed = holdFor
    ? await holdActions(trx, seq, given, fresh, context, holdFor)
    : await mergeActions(deps, trx, seq, setup, visit, fresh, context);
  return { visit: await saveVisit(deps, trx, seq, visit, changed), receipt: Boolean(holdFor) };
}
