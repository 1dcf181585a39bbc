import { actionsIn } from '@proof/domain/visit/mergeWork';
import { stateAt } from '@proof/domain/visit/state';
import { readsVisit, viewOf } from '../../access/visits.js';
import { invalid, refusal } from '../../errors.js';
import { cancelled, planOf, replanned } from './changePlan.js';
import { checkPlan } from './checkPlan.js';
import { withPlan } from './copySetup.js';
import { assertManages } from './findVisit.js';
import { receiptFor } from './heldWork.js';
import { draftQuickVisit } from './quickCheckIn.js';
import { recordWork } from './recordWork.js';
import { setupReader } from './setupReader.js';
import { draftVisit, insertVisits, loadVisit, saveVisit } from './store.js';

const PLAN_FIELDS = ['siteId', 'scheduledAt', 'templateId', 'crewIds', 'teamIds'];

async function draftPlannedVisit(trx, seq, setup, actor, id, plan, now) {
  if (!plan.siteId && !plan.scheduledAt) throw refusal('not_found');
  if (!actor.active) throw refusal('account_deactivated');
  if (!actor.isOffice) throw refusal('forbidden');
  const absent = ['siteId', 'scheduledAt'].find((field) => !plan[field]);
  if (absent) throw invalid({ [absent]: { code: 'required' } });
  await checkPlan(trx, actor, plan);
  return withPlan(setup, draftVisit({ id, companyId: actor.companyId, createdBy: actor.userId, now }, seq), plan);
}

async function applyPlan(deps, trx, seq, setup, actor, visit, plan) {
  if (!actor.active) throw refusal('account_deactivated');
  assertManages(actor, visit);
  await checkPlan(trx, actor, plan, planOf(visit));
  const changed = await replanned(setup, visit, plan, deps.clock.now());
  return saveVisit(deps, trx, seq, visit, plan.state === 'cancelled' ? cancelled(changed, deps.clock.now()) : changed);
}

/** Creates or merges a visit. Gives the caller's view of it, or a receipt (`held`) for work that was kept aside. */
export const putVisit = (deps, actor, id, body, deviceTime) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const now = deps.clock.now();
    const setup = setupReader(trx, actor.companyId);
    const isQuick = Boolean(body.adHoc);
    const plans = body.state === 'cancelled' || (!isQuick && PLAN_FIELDS.some((field) => body[field] !== undefined));
    const works = actionsIn(body).length > 0;

    let visit = await loadVisit(trx, id);
    if (!visit) {
      const draft = isQuick
        ? await draftQuickVisit(trx, setup, actor, id, body, now)
        : await draftPlannedVisit(trx, seq, setup, actor, id, body, now);
      [visit] = await insertVisits(deps, trx, seq, [draft]);
    }
    if (plans) visit = await applyPlan(deps, trx, seq, setup, actor, visit, body);
    if (works) {
      const result = await recordWork(deps, trx, seq, { setup, actor, visit, body, deviceTime });
      if (result.receipt) return receiptFor(visit);
      visit = result.visit;
    } else if (!plans) {
      if (!actor.active) throw refusal('account_deactivated');
      if (!readsVisit(actor, visit)) throw refusal('not_found');
      if (body.state && body.state !== stateAt(visit, now)) throw invalid({ state: { code: 'only_cancelled' } });
    }
    return viewOf(actor, { ...visit, state: stateAt(visit, now) });
  });
