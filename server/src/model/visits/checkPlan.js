import { findIn, requireAllIn } from '../../access/lookup.js';
import { visibleSites, visibleTeams, visibleTemplates, visibleUsers } from '../../access/setup.js';
import { invalid } from '../../errors.js';

const added = (ids = [], current = []) => ids.filter((id) => !current.includes(id));

const cannotWork = ({ active, role }) => !active || role === 'client';

/** Checks that a manager may name each record that a plan adds to the `current` one. */
export async function checkPlan(trx, actor, plan, current = {}) {
  if (plan.siteId && plan.siteId !== current.siteId) await findIn(visibleSites(trx, actor), plan.siteId, 'siteId');
  if (plan.templateId && plan.templateId !== current.templateId) {
    await findIn(visibleTemplates(trx, actor), plan.templateId, 'templateId');
  }
  await requireAllIn(visibleTeams(trx, actor), added(plan.teamIds, current.teamIds), 'teamIds');
  const people = await requireAllIn(visibleUsers(trx, actor), added(plan.crewIds, current.crewIds), 'crewIds');
  if (people.some(cannotWork)) throw invalid({ crewIds: { code: 'cannot_work' } });
}

export async function checkStandIn(trx, actor, { absentId, standInId }) {
  if (absentId) await findIn(visibleUsers(trx, actor), absentId, 'absentId');
  if (!standInId) return;
  const standIn = await findIn(visibleUsers(trx, actor), standInId, 'standInId');
  if (cannotWork(standIn)) throw invalid({ standInId: { code: 'cannot_work' } });
}
