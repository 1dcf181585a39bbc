import { newTeam, teamChanges } from '@proof/domain/schemas/team';
import { collection } from '../http/collection.js';
import { changeTeam, createTeam, deleteTeam, listTeams, readTeam } from '../model/teams/teams.js';

export const routes = collection('/teams', ['a team', 'teams'], {
  list: { access: 'office', act: listTeams },
  read: { access: 'office', act: readTeam },
  create: { access: 'wholeCompany', body: newTeam, act: createTeam },
  change: { access: 'wholeCompany', body: teamChanges, act: changeTeam },
  remove: { access: 'wholeCompany', act: deleteTeam },
});
