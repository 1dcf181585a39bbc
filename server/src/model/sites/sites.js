import { isSiteHere } from '@proof/domain/schemas/site';
import { findIn, madeEarlier, requireAllIn } from '../../access/lookup.js';
import { ACCESS_RULES } from '../../access/rules.js';
import { visibleClients, visibleSites, visibleTeams } from '../../access/setup.js';
import { refusal } from '../../errors.js';
import { insertRow, updateRow, writeSetup } from '../setupRecords.js';
import { linksOf, setLinks, TEAMS_OF_SITE } from '../teams/links.js';
import { afterSiteChange, afterSiteDelete } from '../visits/followSetup.js';
import { presentSite } from './readSites.js';
import { newSiteRow, siteColumns } from './siteRow.js';

/** The teams that a site is to have. A limited manager sets only their own, and must keep the site in one of them. */
async function checkedTeamIds(trx, actor, teamIds, currentIds = []) {
  const wanted = actor.wholeCompany ? teamIds : teamIds.filter((id) => !currentIds.includes(id) || manages(actor, id));
  await requireAllIn(visibleTeams(trx, actor), wanted, 'teamIds');
  if (actor.wholeCompany) return wanted;
  if (wanted.length === 0) throw refusal('forbidden', { problems: { teamIds: { code: 'beyond_limit' } } });
  return [...wanted, ...currentIds.filter((id) => !manages(actor, id))];
}

const manages = (actor, teamId) => actor.managesTeamIds.includes(teamId);

// A phone repeats "New site here" until it hears back, by when a manager may have changed or deleted the site.
function repeatableSites(db, actor, body) {
  if (!isSiteHere(body)) return visibleSites(db, actor);
  return db.selectFrom('sites').where('createdBy', '=', actor.userId);
}

async function storeSite(deps, trx, seq, actor, body) {
  // A crew member's site joins their teams, so that their own manager sees it and the visit there.
  let teamIds = actor.isOffice ? (actor.managesTeamIds ?? []) : actor.teamIds;
  if (!isSiteHere(body)) {
    await findIn(visibleClients(trx, actor), body.clientId, 'clientId');
    teamIds = await checkedTeamIds(trx, actor, body.teamIds?.length > 0 ? body.teamIds : teamIds);
  }
  const site = await insertRow(trx, 'sites', newSiteRow(deps, actor, seq, body));
  await setLinks(trx, TEAMS_OF_SITE, site.id, teamIds);
  return site;
}

/** Any of the staff may make a site from a name and a position. A deactivated person gets only a receipt. */
export function createSite(deps, actor, body) {
  if (!isSiteHere(body)) ACCESS_RULES.office(actor);
  return writeSetup(deps, actor.companyId, async (trx, seq) => {
    const earlier = await madeEarlier(trx, 'sites', repeatableSites(trx, actor, body), body.id);
    const site = earlier ?? (await storeSite(deps, trx, seq, actor, body));
    if (!actor.active) return { id: site.id, held: true };
    const inScope = await visibleSites(trx, actor).select('id').where('id', '=', site.id).executeTakeFirst();
    return inScope ? presentSite(deps, trx, actor, site) : { ...body, id: site.id };
  });
}

export async function saveSite(deps, trx, seq, before, changes) {
  const changed = { ...before, ...changes };
  const selfLocated = Number(changed.clientId === null);
  const after = await updateRow(trx, 'sites', before, {
    ...changes,
    ...siteColumns(changed),
    selfLocated,
    version: seq,
  });
  await afterSiteChange(deps, trx, seq, { before, after });
  return after;
}

export async function changeSite(deps, actor, id, { teamIds, ...changes }) {
  const site = await writeSetup(deps, actor.companyId, async (trx, seq) => {
    const before = await findIn(visibleSites(trx, actor), id);
    if (changes.clientId) await findIn(visibleClients(trx, actor), changes.clientId, 'clientId');
    if (changes.radiusM === null) changes.radiusM = actor.company.defaultRadiusM;
    const after = await saveSite(deps, trx, seq, before, changes);
    if (teamIds) {
      const wanted = await checkedTeamIds(trx, actor, teamIds, await linksOf(trx, TEAMS_OF_SITE, id));
      await setLinks(trx, TEAMS_OF_SITE, id, wanted);
    }
    return presentSite(deps, trx, actor, after);
  });
  // A site's first client lets the reports of its visits go out.
  if (changes.clientId) deps.wake('reports');
  return site;
}

export const deleteSite = (deps, actor, id) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const before = await findIn(visibleSites(trx, actor), id);
    const site = await updateRow(trx, 'sites', before, { deletedAt: deps.clock.now().toISOString(), version: seq });
    await afterSiteDelete(deps, trx, seq, { site });
    return presentSite(deps, trx, actor, site);
  });
