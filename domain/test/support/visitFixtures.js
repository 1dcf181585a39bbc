import { MINUTE, millis } from '../../src/time/localTime.js';
import { mergeWork } from '../../src/visit/mergeWork.js';
import { blankVisit, siteFields, templateFields } from '../../src/visit/newVisit.js';
import { northOf } from './northOf.js';

export const START = '2030-03-04T08:00:00.000Z';
export const at = (minutes) => new Date(millis(START) + minutes * MINUTE).toISOString();

export const SITE = { id: 'plaza', name: 'North Plaza', address: '12 Elm Road', lat: 40, lng: -3, radiusM: 150 };
export const COMPANY = { id: 'firm', timeZone: 'UTC', offsets: [{ from: START, minutes: 0 }], defaultRadiusM: 150 };
export const ANA = { id: 'ana', name: 'Ana' };
export const BEN = { id: 'ben', name: 'Ben' };
export const TEMPLATE = {
  id: 'nightly',
  version: 1,
  items: [
    { id: 'floors', label: 'Floors', required: true, needsPhoto: false },
    { id: 'bins', label: 'Bins', required: false, needsPhoto: true },
  ],
};
export const PHOTOS = [
  { id: 'first', phase: 'before' },
  { id: 'last', phase: 'after' },
];

export const fix = (minutes, metresAway = 40, rest = {}) => ({
  at: at(minutes),
  ...northOf(SITE, metresAway),
  ...rest,
});

export const tick = (itemId, minutes, rest = {}) => ({ itemId, done: true, at: at(minutes), ...rest });

export const plannedVisit = (changes = {}) => ({
  ...blankVisit({ id: 'visit', companyId: COMPANY.id, createdBy: 'owner', now: at(-600) }),
  ...siteFields(SITE, COMPANY),
  ...templateFields(TEMPLATE),
  version: 1,
  scheduledAt: START,
  date: START.slice(0, 10),
  crewIds: [ANA.id, BEN.id],
  crew: [ANA, BEN],
  ...changes,
});

/** Merges `[user, body, minutes of receipt]` steps, raising the version after each as the server does. */
export const worked = (steps, visit = plannedVisit()) =>
  steps.reduce((before, [user, body, minutes = 300]) => {
    const after = mergeWork(before, body, { user, now: at(minutes) });
    return after === before ? before : { ...after, version: before.version + 1 };
  }, visit);

export const wholeJob = (from, to) => ({
  checkIn: fix(from),
  checklist: [tick('floors', from + 1)],
  checkOut: fix(to, 40, { photos: PHOTOS }),
});
