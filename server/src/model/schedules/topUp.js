import { setupReader } from '../visits/setupReader.js';
import { fillSchedule } from './occurrences.js';
import { scheduleFromRow } from './scheduleRow.js';

const due = (deps, db) => db.selectFrom('schedules').where('topUpAt', '<=', deps.clock.now().toISOString());

/** Adds the visits of each schedule whose site has begun a new day. */
export async function topUpSchedules(deps) {
  for (const { id, companyId } of await due(deps, deps.db.read).select(['id', 'companyId']).execute()) {
    await deps.db.writeCompany(companyId, async (trx, seq) => {
      // Another process may have got here first.
      const row = await due(deps, trx).selectAll().where('id', '=', id).executeTakeFirst();
      if (row) await fillSchedule(deps, trx, seq, setupReader(trx, companyId), scheduleFromRow(row));
    });
  }
}
