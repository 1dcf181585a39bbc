import { listsAny } from '../../db/conditions.js';
import { setupReader } from '../visits/setupReader.js';
import { applySchedule } from './occurrences.js';
import { scheduleFromRow } from './scheduleRow.js';

const liveSchedules = (trx, companyId) =>
  trx.selectFrom('schedules').selectAll().where('companyId', '=', companyId).where('deletedAt', 'is', null);

export const endedNow = (deps) => ({ deletedAt: deps.clock.now().toISOString(), topUpAt: null });

export const endSchedulesOfSite = (deps, trx, siteId) =>
  trx
    .updateTable('schedules')
    .set(endedNow(deps))
    .where('siteId', '=', siteId)
    .where('deletedAt', 'is', null)
    .execute();

export const dropTemplateFromSchedules = (trx, { id, companyId }) =>
  trx
    .updateTable('schedules')
    .set({ templateId: null })
    .where('companyId', '=', companyId)
    .where('templateId', '=', id)
    .execute();

export async function dropTeamFromSchedules(trx, team) {
  for (const row of await liveSchedules(trx, team.companyId)
    .where(listsAny('teamIds', [team.id]))
    .execute()) {
    const teamIds = JSON.stringify(scheduleFromRow(row).teamIds.filter((id) => id !== team.id));
    await trx.updateTable('schedules').set({ teamIds }).where('id', '=', row.id).execute();
  }
}

/** After a change of time zone, 08:00 still means 08:00 at the site. */
export async function retimeSchedules(deps, trx, seq, companyId, siteId) {
  const setup = setupReader(trx, companyId);
  const rows = await liveSchedules(trx, companyId)
    .$if(Boolean(siteId), (all) => all.where('siteId', '=', siteId))
    .execute();
  for (const row of rows) await applySchedule(deps, trx, seq, setup, scheduleFromRow(row));
}
