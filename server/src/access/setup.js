// Which setup records each person may see. Every function gives a select over those rows, with no columns chosen.
import { oneOf } from '../db/conditions.js';
import { assignedSiteIds } from './visits.js';

const NOTHING = oneOf('id', []);

const live = (db, table, actor) =>
  db.selectFrom(table).where(`${table}.companyId`, '=', actor.companyId).where(`${table}.deletedAt`, 'is', null);

export const sitesOfTeams = (db, teamIds) =>
  db.selectFrom('teamSites').select('siteId').where(oneOf('teamId', teamIds));

export const membersOfTeams = (db, teamIds) =>
  db.selectFrom('teamMembers').select('userId').where(oneOf('teamId', teamIds));

/** Whether a team is one that the actor may know of. */
export const knowsTeam = (actor, teamId) =>
  actor.wholeCompany || actor.teamIds.includes(teamId) || (actor.managesTeamIds?.includes(teamId) ?? false);

export function visibleSites(db, actor) {
  const sites = live(db, 'sites', actor);
  if (actor.wholeCompany) return sites;
  if (actor.isOffice) return sites.where('sites.id', 'in', sitesOfTeams(db, actor.managesTeamIds));
  if (actor.role === 'client') {
    const ofClient = sites.where('sites.clientId', '=', actor.clientId);
    return actor.siteIds ? ofClient.where(oneOf('sites.id', actor.siteIds)) : ofClient;
  }
  if (actor.company.crewSeeAllSites) return sites;
  return sites.where((eb) =>
    eb.or([
      eb('sites.id', 'in', sitesOfTeams(db, actor.teamIds)),
      eb('sites.id', 'in', assignedSiteIds(db, actor)),
      eb.and({ 'sites.createdBy': actor.userId, 'sites.selfLocated': 1 }),
    ]),
  );
}

export function visibleClients(db, actor) {
  const clients = live(db, 'clients', actor);
  if (actor.wholeCompany) return clients;
  if (!actor.isOffice) return clients.where(NOTHING);
  return clients.where('clients.id', 'in', visibleSites(db, actor).select('sites.clientId'));
}

export function visibleUsers(db, actor) {
  const users = live(db, 'users', actor);
  if (actor.wholeCompany) return users;
  const managed = membersOfTeams(db, actor.managesTeamIds ?? []);
  return users.where((eb) => eb.or([eb('users.id', '=', actor.userId), eb('users.id', 'in', managed)]));
}

export function visibleTeams(db, actor) {
  const teams = live(db, 'teams', actor);
  return actor.wholeCompany ? teams : teams.where(oneOf('teams.id', actor.managesTeamIds ?? []));
}

export function visibleTemplates(db, actor) {
  const templates = live(db, 'templates', actor);
  return actor.role === 'client' ? templates.where(NOTHING) : templates;
}

export function visibleInvites(db, actor) {
  const invites = db.selectFrom('invites').where('invites.companyId', '=', actor.companyId);
  return actor.wholeCompany ? invites : invites.where('invites.createdBy', '=', actor.userId);
}
