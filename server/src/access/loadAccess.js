import { hash } from 'node:crypto';
import { OFFICE_ROLES } from '@proof/domain/roles';
import { oneOf } from '../db/conditions.js';
import { fromJson } from '../db/json.js';
import { loadCompany } from '../db/loadCompany.js';

const valuesOf = async (select, column) =>
  (await select.select(column).distinct().orderBy(column).execute()).map((row) => row[column]);

/** Everything about a user that decides what they may see. */
export async function loadAccess(db, userId) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const { role, clientId } = user;
  const company = await loadCompany(db, user.companyId);
  const managesTeamIds = role === 'manager' ? fromJson(user.managesTeamIds) : null;
  const siteIds = role === 'client' ? fromJson(user.siteIds) : null;
  const isOffice = OFFICE_ROLES.includes(role);
  const teamIds = await valuesOf(db.selectFrom('teamMembers').where('userId', '=', userId), 'teamId');
  const siteTeamIds = managesTeamIds ?? (role === 'crew' ? teamIds : []);
  const teamSiteIds = await valuesOf(db.selectFrom('teamSites').where(oneOf('teamId', siteTeamIds)), 'siteId');
  const scope = [userId, role, clientId, managesTeamIds, siteIds, teamIds, teamSiteIds, company.crewSeeAllSites];

  return {
    userId,
    companyId: company.id,
    company,
    name: user.name,
    role,
    clientId,
    active: user.active === 1,
    deactivatedAt: user.deactivatedAt,
    isOffice,
    wholeCompany: isOffice && managesTeamIds === null,
    managesTeamIds,
    teamIds,
    teamSiteIds: new Set(teamSiteIds),
    siteIds,
    scopeKey: hash('sha256', JSON.stringify(scope)).slice(0, 16),
  };
}
