import { OFFICE_ROLES } from '@proof/domain/roles';

export const MANAGERS = OFFICE_ROLES;
export const STAFF = [...MANAGERS, 'crew'];
export const CLIENTS = ['client'];
export const EVERYONE = [...STAFF, ...CLIENTS];

export const isManager = (user) => MANAGERS.includes(user.role);

/** Only an owner may change an owner, or an invite to become one. */
export const mayChange = (user, { role }) => role !== 'owner' || user.role === 'owner';

/** A manager who is limited to some teams. */
export const isLimited = (user) => user.role === 'manager' && Array.isArray(user.managesTeamIds);

export const seesWholeCompany = (user) => isManager(user) && !isLimited(user);
