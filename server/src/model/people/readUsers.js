import { findIn } from '../../access/lookup.js';
import { knowsTeam, membersOfTeams, visibleUsers } from '../../access/setup.js';
import { readPageByName } from '../setupRecords.js';
import { loadLinks, TEAMS_OF_USER } from '../teams/links.js';
import { grantOf } from './grantColumns.js';

async function presentUsers(db, actor, rows) {
  const teams = await loadLinks(
    db,
    TEAMS_OF_USER,
    rows.map(({ id }) => id),
  );
  const known = (teamIds) => teamIds && teamIds.filter((teamId) => knowsTeam(actor, teamId));
  return rows.map((row) => {
    const { id, companyId, name, email, deactivatedAt, createdAt } = row;
    const grant = grantOf(row);
    const teamFields = { managesTeamIds: known(grant.managesTeamIds), teamIds: known(teams.get(id)) };
    return { id, companyId, name, email, ...grant, ...teamFields, active: row.active === 1, deactivatedAt, createdAt };
  });
}

export const presentUser = async (db, actor, row) => (await presentUsers(db, actor, [row]))[0];

export const readUser = async ({ db }, actor, id) =>
  presentUser(db.read, actor, await findIn(visibleUsers(db.read, actor), id));

export async function listUsers({ db }, actor, query) {
  const { role, active, clientId, teamId } = query;
  let users = visibleUsers(db.read, actor);
  if (role) users = users.where('role', '=', role);
  if (active !== undefined) users = users.where('active', '=', Number(active));
  if (clientId) users = users.where('clientId', '=', clientId);
  if (teamId) users = users.where('id', 'in', membersOfTeams(db.read, knowsTeam(actor, teamId) ? [teamId] : []));
  const { items, next } = await readPageByName(users, query);
  return { items: await presentUsers(db.read, actor, items), next };
}
