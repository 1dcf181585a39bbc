// Carries a change of the setup to the visits that have not started, in the transaction that makes the change.
import { stateAt } from '@proof/domain/visit/state';
import { advanceReport } from '../reports/followVisit.js';
import {
  dropTeamFromSchedules,
  dropTemplateFromSchedules,
  endSchedulesOfSite,
  retimeSchedules,
} from '../schedules/followSetup.js';
import { cancelled } from './changePlan.js';
import { withClient, withCrew, withSite, withTemplate } from './copySetup.js';
import { eachVisit } from './findRows.js';
import { keepRevision } from './revisions.js';
import { setupReader } from './setupReader.js';
import { saveIfChanged } from './store.js';

const differ = (before, after, fields) => fields.some((field) => before[field] !== after[field]);

async function changeEach(deps, trx, seq, companyId, filters, change) {
  const setup = setupReader(trx, companyId);
  for await (const visit of eachVisit(trx, companyId, filters)) {
    await saveIfChanged(deps, trx, seq, visit, await change(setup, visit));
  }
}

const changeUpcoming = (deps, trx, seq, companyId, filters, change) =>
  changeEach(deps, trx, seq, companyId, { ...filters, state: 'scheduled' }, (setup, visit) =>
    stateAt(visit, deps.clock.now()) === 'scheduled' ? change(setup, visit) : visit,
  );

/** Visits at a "New site here" had no client to freeze. They take its first one, and their reports go out. */
const giveFirstClient = (deps, trx, seq, site) =>
  changeEach(deps, trx, seq, site.companyId, { siteId: site.id }, async (setup, visit) => {
    if (visit.clientId) return visit;
    const addressed = { ...visit, site: { ...visit.site, address: visit.site.address || site.address } };
    const adopted = await withClient(setup, addressed, site.clientId);
    return advanceReport(deps, trx, adopted);
  });

export async function afterSiteChange(deps, trx, seq, { before, after }) {
  const { id, companyId, clientId, lat, lng, radiusM } = before;
  const bearsOnWork = differ(before, after, ['clientId', 'lat', 'lng', 'radiusM']);
  if (bearsOnWork) await keepRevision(deps, trx, seq, { id, clientId, lat, lng, radiusM });
  if (before.timeZone !== after.timeZone) await retimeSchedules(deps, trx, seq, companyId, id);
  if (bearsOnWork || differ(before, after, ['name', 'address', 'notes', 'timeZone'])) {
    await changeUpcoming(deps, trx, seq, companyId, { siteId: id }, withSite);
  }
  if (before.notes !== after.notes) {
    await changeEach(deps, trx, seq, companyId, { siteId: id, state: 'in_progress' }, (_, visit) => ({
      ...visit,
      site: { ...visit.site, notes: after.notes },
    }));
  }
  if (!clientId && after.clientId) await giveFirstClient(deps, trx, seq, after);
}

export async function afterSiteDelete(deps, trx, seq, { site }) {
  await endSchedulesOfSite(deps, trx, site.id);
  await changeUpcoming(deps, trx, seq, site.companyId, { siteId: site.id }, (_, visit) =>
    cancelled(visit, deps.clock.now()),
  );
}

export async function afterTemplateChange(deps, trx, seq, { before, after }) {
  const { id, companyId, version } = before;
  await keepRevision(deps, trx, seq, { id, version, items: JSON.parse(before.items) });
  if (after.deletedAt) await dropTemplateFromSchedules(trx, before);
  await changeUpcoming(deps, trx, seq, companyId, {}, (setup, visit) =>
    visit.templateId === id ? withTemplate(setup, visit) : visit,
  );
}

export async function afterTeamChange(deps, trx, seq, { teamId }) {
  const team = await trx.selectFrom('teams').selectAll().where('id', '=', teamId).executeTakeFirstOrThrow();
  if (team.deletedAt) await dropTeamFromSchedules(trx, team);
  await changeUpcoming(deps, trx, seq, team.companyId, { teamId }, (setup, visit) =>
    withCrew(setup, visit, { teamIds: visit.teamIds.filter((id) => id !== teamId || !team.deletedAt) }),
  );
}

export async function afterUserChange(deps, trx, seq, { before, after }) {
  if (!differ(before, after, ['name', 'active', 'role'])) return;
  // Someone who returns is on none of their visits just now, so every upcoming one is looked at.
  const returns = !before.active || before.role === 'client';
  await changeUpcoming(deps, trx, seq, after.companyId, returns ? {} : { crewId: after.id }, withCrew);
}

export async function afterClientChange(deps, trx, seq, { id: clientId, companyId }) {
  await changeUpcoming(deps, trx, seq, companyId, { clientId }, (setup, visit) => withClient(setup, visit, clientId));
}

export async function afterCompanyChange(deps, trx, seq, { before, after }) {
  if (before.timeZone === after.timeZone) return;
  await retimeSchedules(deps, trx, seq, after.id);
  await changeUpcoming(deps, trx, seq, after.id, {}, withSite);
}
