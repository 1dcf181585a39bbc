import { randomUUID } from 'node:crypto';
import { newSchedule } from '@proof/domain/schemas/schedule';
import { validate } from '@proof/domain/schemas/validate';
import { madeEarlier } from '../../access/lookup.js';
import { visibleSchedules } from '../../access/visits.js';
import { listsAny } from '../../db/conditions.js';
import { readPage } from '../../db/paging.js';
import { invalid, refusal } from '../../errors.js';
import { checkPlan } from '../visits/checkPlan.js';
import { setupReader } from '../visits/setupReader.js';
import { endedNow } from './followSetup.js';
import { applySchedule, fillSchedule, withdrawFutureVisits } from './occurrences.js';
import { scheduleColumns, scheduleFromRow, scheduleView } from './scheduleRow.js';

const withSiteName = (select) =>
  select.innerJoin('sites', 'sites.id', 'schedules.siteId').selectAll('schedules').select('sites.name as siteName');

const rowIn = (select, id) => withSiteName(select).where('schedules.id', '=', id).executeTakeFirst();

async function visibleRow(db, actor, id) {
  const row = await rowIn(visibleSchedules(db, actor), id);
  if (!row) throw refusal('not_found');
  return row;
}

export const readSchedule = async (deps, actor, id) => scheduleView(await visibleRow(deps.db.read, actor, id));

export async function listSchedules(deps, actor, { siteId, teamId, ...page }) {
  const select = withSiteName(visibleSchedules(deps.db.read, actor))
    .$if(Boolean(siteId), (all) => all.where('schedules.siteId', '=', siteId))
    .$if(Boolean(teamId), (all) => all.where(listsAny('schedules.teamIds', [teamId])));
  const { items, next } = await readPage(select, page, { by: ['schedules.createdAt', 'schedules.id'] });
  return { items: items.map(scheduleView), next };
}

export const createSchedule = (deps, actor, { id = randomUUID(), ...given }) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    if (await madeEarlier(trx, 'schedules', visibleSchedules(trx, actor), id)) {
      return scheduleView(await visibleRow(trx, actor, id));
    }
    await checkPlan(trx, actor, given);

    const { companyId, userId } = actor;
    const made = { id, companyId, createdBy: userId, createdAt: deps.clock.now().toISOString() };
    await trx
      .insertInto('schedules')
      .values({ ...made, ...scheduleColumns(given) })
      .execute();
    const row = await rowIn(trx.selectFrom('schedules'), id);
    await fillSchedule(deps, trx, seq, setupReader(trx, companyId), scheduleFromRow(row));
    return scheduleView(row);
  });

function assertValid(edited, changes) {
  const problems = { ...validate(newSchedule, edited).problems };
  // A schedule that lost its only team can still be ended or retimed.
  if (!changes.crewIds && !changes.teamIds) delete problems.crewIds;
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

export const changeSchedule = (deps, actor, id, changes) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const current = scheduleFromRow(await visibleRow(trx, actor, id));
    const edited = { ...current, ...changes };
    assertValid(edited, changes);
    await checkPlan(trx, actor, changes, current);
    await trx.updateTable('schedules').set(scheduleColumns(edited)).where('id', '=', id).execute();
    const row = await rowIn(trx.selectFrom('schedules'), id);
    await applySchedule(deps, trx, seq, setupReader(trx, actor.companyId), scheduleFromRow(row));
    return scheduleView(row);
  });

export const deleteSchedule = (deps, actor, id) =>
  deps.db.writeCompany(actor.companyId, async (trx, seq) => {
    const row = await visibleRow(trx, actor, id);
    await trx.updateTable('schedules').set(endedNow(deps)).where('id', '=', id).execute();
    await withdrawFutureVisits(deps, trx, seq, row);
    return scheduleView(row);
  });
