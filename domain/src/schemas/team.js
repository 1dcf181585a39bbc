import { id, idList, record, text } from './fields.js';
import { LONGEST, MOST } from './lengths.js';

const details = record({
  name: text(LONGEST.name).required(),
  memberIds: idList(MOST.members),
  siteIds: idList(MOST.sites),
});

export const newTeam = details.shape({ id: id() });
export const teamChanges = details.partial();
