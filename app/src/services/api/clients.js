import { collection } from './collection';

export const clientsApi = collection('/clients');
