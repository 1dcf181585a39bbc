import { findIn, madeEarlier, requireAllIn } from '../../access/lookup.js';
import { visibleSites, visibleTeams, visibleUsers } from '../../access/setup.js';
import { fromJson, toJson } from '../../db/json.js';
import { invalid } from '../../errors.js';
import { insertRow, named, newRecord, readPageByName, updateRow, writeSetup } from '../setupRecords.js';
import { afterTeamChange } from '../visits/followSetup.js';
import { loadLinks, MEMBERS_OF_TEAM, setLinks, SITES_OF_TEAM } from './links.js';

async function presentTeams(db, rows) {
  const ids = rows.map(({ id }) => id);
  const members = await loadLinks(db, MEMBERS_OF_TEAM, ids);
  const sites = await loadLinks(db, SITES_OF_TEAM, ids);
  return rows.map(({ id, companyId, name, createdAt }) => ({
    id,
    companyId,
    name,
    memberIds: members.get(id),
    siteIds: sites.get(id),
    createdAt,
  }));
}

const presentTeam = async (db, row) => (await presentTeams(db, [row]))[0];

export async function listTeams({ db }, actor, query) {
  const { items, next } = await readPageByName(visibleTeams(db.read, actor), query);
  return { items: await presentTeams(db.read, items), next };
}

export const readTeam = async ({ db }, actor, id) =>
  presentTeam(db.read, await findIn(visibleTeams(db.read, actor), id));

async function link(trx, actor, teamId, { memberIds, siteIds }) {
  if (memberIds) {
    const members = await requireAllIn(visibleUsers(trx, actor), memberIds, 'memberIds');
    if (members.some(({ role }) => role === 'client')) throw invalid({ memberIds: { code: 'not_staff' } });
    await setLinks(trx, MEMBERS_OF_TEAM, teamId, memberIds);
  }
  if (siteIds) {
    await requireAllIn(visibleSites(trx, actor), siteIds, 'siteIds');
    await setLinks(trx, SITES_OF_TEAM, teamId, siteIds);
  }
}

export const createTeam = (deps, actor, body) =>
  writeSetup(deps, actor.companyId, async (trx) => {
    const earlier = await madeEarlier(trx, 'teams', visibleTeams(trx, actor), body.id);
    if (earlier) return presentTeam(trx, earlier);
    const team = await insertRow(trx, 'teams', newRecord(deps, actor.companyId, body));
    await link(trx, actor, team.id, body);
    return presentTeam(trx, team);
  });

export const changeTeam = (deps, actor, id, changes) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const team = await updateRow(trx, 'teams', await findIn(visibleTeams(trx, actor), id), named(changes.name));
    await link(trx, actor, id, changes);
    if (changes.memberIds) await afterTeamChange(deps, trx, seq, { teamId: id });
    return presentTeam(trx, team);
  });

// A limit that loses its last team becomes an empty list. It never becomes null, which would mean the whole company.
async function dropFromLists(trx, team, table, column) {
  const rows = await trx
    .selectFrom(table)
    .select(['id', column])
    .where('companyId', '=', team.companyId)
    .where(column, 'like', `%${team.id}%`)
    .execute();
  for (const row of rows) {
    await updateRow(trx, table, row, { [column]: toJson(fromJson(row[column]).filter((id) => id !== team.id)) });
  }
}

export const deleteTeam = (deps, actor, id) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const team = await findIn(visibleTeams(trx, actor), id);
    const deleted = await presentTeam(trx, team);
    await updateRow(trx, 'teams', team, { deletedAt: deps.clock.now().toISOString() });
    for (const table of ['teamMembers', 'teamSites']) await trx.deleteFrom(table).where('teamId', '=', id).execute();
    await dropFromLists(trx, team, 'users', 'managesTeamIds');
    await dropFromLists(trx, team, 'invites', 'managesTeamIds');
    await dropFromLists(trx, team, 'invites', 'teamIds');
    await afterTeamChange(deps, trx, seq, { teamId: id });
    return deleted;
  });
