import { RADIUS_M } from '../limits.js';
import { choice, colour, flag, id, integer, record, text, timeZone } from './fields.js';
import { LONGEST } from './lengths.js';

const settings = record({
  name: text(LONGEST.name).required(),
  timeZone: timeZone().required(),
  brandColor: colour(),
  defaultRadiusM: integer(RADIUS_M.min, RADIUS_M.max),
  language: choice(['en', 'es']),
  crewSeeAllSites: flag(),
});

export const newCompany = settings.shape({ id: id(), ownerName: text(LONGEST.name).required() });
export const companyChanges = settings.partial();
