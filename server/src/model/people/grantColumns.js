import { fromJson, toJson } from '../../db/json.js';

// A role and its limits, as a user's row and an invite's row both store them.
export const grantColumns = ({ role, clientId, managesTeamIds, siteIds }) => ({
  role,
  clientId,
  managesTeamIds: toJson(managesTeamIds),
  siteIds: toJson(siteIds),
});

export const grantOf = ({ role, clientId, managesTeamIds, siteIds }) => ({
  role,
  clientId,
  managesTeamIds: fromJson(managesTeamIds),
  siteIds: fromJson(siteIds),
});
