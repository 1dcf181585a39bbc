import { ROLES } from '../roles.js';
import { choice, email, flag, id, idList, pageFields, record, text, textFlag } from './fields.js';
import { LONGEST, MOST } from './lengths.js';

const grant = {
  clientId: id().nullable(),
  teamIds: idList(MOST.teams),
  managesTeamIds: idList(MOST.teams).nullable(),
  siteIds: idList(MOST.sites).nullable(),
};

export const newInvite = record({
  ...grant,
  id: id(),
  email: email().required(),
  role: choice(ROLES).required(),
  clientId: grant.clientId.when('role', { is: 'client', then: (clientId) => clientId.required() }),
});

export const inviteFilters = record({ ...pageFields, status: choice(['pending', 'accepted', 'revoked']) });

export const userChanges = record({
  ...grant,
  name: text(LONGEST.name).required(),
  role: choice(ROLES),
  active: flag(),
}).partial();

export const userFilters = record({
  ...pageFields,
  q: text(LONGEST.search),
  role: choice(ROLES),
  active: textFlag(),
  teamId: id(),
  clientId: id(),
});

export const inviteChanges = record({ ...grant, role: choice(ROLES) });
