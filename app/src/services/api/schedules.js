import { collection } from './collection';

export const schedulesApi = collection('/schedules');
