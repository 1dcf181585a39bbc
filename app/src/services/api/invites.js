import { collection } from './collection';

export const invitesApi = collection('/invites');
