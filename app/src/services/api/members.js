import { collection } from './collection';

export const membersApi = collection('/users');
