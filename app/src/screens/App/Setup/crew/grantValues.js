// A person's role with its limit, between the server's shape and the form's. On the server a limit of null
// means "everything"; the form has a tick box for that, so that an emptied list never widens anyone's view.

export const grantValues = ({
  role = 'crew',
  clientId = null,
  teamIds = [],
  managesTeamIds = null,
  siteIds = null,
}) => ({
  role,
  clientId,
  teamIds,
  limitsTeams: managesTeamIds !== null,
  managesTeamIds: managesTeamIds ?? [],
  limitsSites: siteIds !== null,
  siteIds: siteIds ?? [],
});

export function grantBody({ role, clientId, teamIds, limitsTeams, managesTeamIds, limitsSites, siteIds, ...rest }) {
  if (role === 'client') return { ...rest, role, clientId, siteIds: limitsSites ? siteIds : null };
  if (role === 'manager') return { ...rest, role, teamIds, managesTeamIds: limitsTeams ? managesTeamIds : null };
  return { ...rest, role, teamIds };
}
