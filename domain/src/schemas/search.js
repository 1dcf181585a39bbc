import { pageFields, record, text } from './fields.js';
import { LONGEST } from './lengths.js';

export const nameSearch = record({ ...pageFields, q: text(LONGEST.search) });
