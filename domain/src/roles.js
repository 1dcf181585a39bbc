export const OFFICE_ROLES = ['owner', 'manager'];
export const ROLES = [...OFFICE_ROLES, 'crew', 'client'];
