import { collection } from './collection';

export const templatesApi = collection('/templates');
