// What one person may give to another: a role, its limit and places in teams.
import { invalid, refusal } from '../errors.js';
import { findIn, requireAllIn } from './lookup.js';
import { visibleClients, visibleSites, visibleTeams } from './setup.js';

const NO_GRANT = { clientId: null, managesTeamIds: null, siteIds: null, teamIds: [] };
const PARTS_BY_ROLE = {
  owner: ['teamIds'],
  manager: ['teamIds', 'managesTeamIds'],
  crew: ['teamIds'],
  client: ['clientId', 'siteIds'],
};

export function requireMayTouchRole(actor, role) {
  if (role === 'owner' && actor.role !== 'owner') throw refusal('forbidden');
}

/** The grant after a change. Parts that the role has no use for are dropped, and refused if the change names them. */
function changedGrant(current, changes) {
  const role = changes.role ?? current.role;
  const grant = { role, ...NO_GRANT };
  for (const part of Object.keys(NO_GRANT)) {
    if (PARTS_BY_ROLE[role].includes(part)) grant[part] = changes[part] === undefined ? current[part] : changes[part];
    else if (changes[part]?.length > 0) throw invalid({ [part]: { code: 'not_for_role' } });
  }
  if (role === 'client' && !grant.clientId) throw invalid({ clientId: { code: 'required' } });
  return grant;
}

function requireWithinLimit(actor, grant) {
  const limit = { manager: 'managesTeamIds', client: 'siteIds' }[grant.role];
  if (!actor.wholeCompany && limit && grant[limit] === null) {
    throw refusal('forbidden', { problems: { [limit]: { code: 'beyond_limit' } } });
  }
}

/**
 * Gives `{role, clientId, managesTeamIds, siteIds, teamIds}` with the changes made, if the actor may make them.
 * Ids already granted are not checked again, so a contact keeps the history of a site that has since gone.
 */
export async function checkedGrant(db, actor, changes, current = NO_GRANT) {
  requireMayTouchRole(actor, changes.role);
  const grant = changedGrant(current, changes);
  const added = (part) => {
    const held = new Set(current[part]);
    return (grant[part] ?? []).filter((id) => !held.has(id));
  };

  if (grant.clientId && grant.clientId !== current.clientId) {
    await findIn(visibleClients(db, actor), grant.clientId, 'clientId');
  }
  await requireAllIn(visibleTeams(db, actor), added('teamIds'), 'teamIds');
  await requireAllIn(visibleTeams(db, actor), added('managesTeamIds'), 'managesTeamIds');
  const sites = await requireAllIn(visibleSites(db, actor), added('siteIds'), 'siteIds');
  if (sites.some((site) => site.clientId !== grant.clientId)) {
    throw refusal('not_found', { problems: { siteIds: { code: 'other_client' } } });
  }
  requireWithinLimit(actor, grant);
  return grant;
}
