import { RADIUS_M } from '../limits.js';
import { colour, flag, id, integer, language, record, text, timeZone } from './fields.js';
import { LONGEST } from './lengths.js';

const settings = record({
  name: text(LONGEST.name).required(),
  timeZone: timeZone().required(),
  brandColor: colour(),
  defaultRadiusM: integer(RADIUS_M.min, RADIUS_M.max),
  language: language(),
  crewSeeAllSites: flag(),
});

export const newCompany = settings.shape({ id: id(), ownerName: text(LONGEST.name).required() });
export const companyChanges = settings.partial();
