import { randomUUID } from 'node:crypto';
import { canReopen, stateAt } from '@proof/domain/visit/state';
import { viewOf } from '../../access/visits.js';
import { refusal } from '../../errors.js';
import { planOf } from './changePlan.js';
import { checkPlan } from './checkPlan.js';
import { withPlan } from './copySetup.js';
import { managedVisit, readableVisit } from './findVisit.js';
import { setupReader } from './setupReader.js';
import { draftVisit, insertVisits, loadVisit, saveVisit } from './store.js';

/** Makes a new ad-hoc visit for a missed or unfinished one, which stays on record. A repeat gives the same new visit. */
export const reopenVisit = (deps, actor, id, { id: newId = randomUUID(), ...assignment }) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const now = deps.clock.now();
    const visit = await managedVisit(trx, actor, id);
    if (visit.reopenedAsId) return viewOf(actor, await readableVisit(trx, actor, visit.reopenedAsId));
    if (!canReopen({ ...visit, state: stateAt(visit, now) })) throw refusal('cannot_reopen');
    const setup = setupReader(trx, actor.companyId);
    if ((await setup.site(visit.siteId)).deletedAt) {
      throw refusal('cannot_reopen', { message: 'The visit cannot be reopened, because its site was deleted' });
    }
    if (await loadVisit(trx, newId)) throw refusal('id_taken');
    await checkPlan(trx, actor, assignment, planOf(visit));

    const blank = draftVisit({ id: newId, companyId: actor.companyId, createdBy: actor.userId, now }, seq);
    const plan = { ...planOf(visit), ...assignment, scheduledAt: null };
    const draft = await withPlan(setup, { ...blank, adHoc: true, reopenedFromId: id }, plan);
    const [reopened] = await insertVisits(deps, trx, seq, [draft]);
    await saveVisit(deps, trx, seq, visit, { ...visit, reopenedAsId: newId });
    return viewOf(actor, reopened);
  });
