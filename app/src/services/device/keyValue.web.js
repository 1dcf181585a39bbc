import { browserStore } from './browserStore';

export const keyValue = browserStore('proof-records');
