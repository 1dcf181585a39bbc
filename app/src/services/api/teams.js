import { collection } from './collection';

export const teamsApi = collection('/teams');
