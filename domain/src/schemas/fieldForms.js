// The crew's small forms. Each takes its rule from the request that it ends up in.
import { paragraph, record } from './fields.js';
import { LONGEST } from './lengths.js';
import { siteHere } from './site.js';
import { reasonSchema } from './visit.js';

export const unfinishedForm = record({ reason: reasonSchema });
export const itemNoteForm = record({ note: paragraph(LONGEST.notes).nullable() });
export const siteHereForm = siteHere.pick(['name']);
