import { choice, date, id, integer, pageFields, record, timeOfDay, uniqueList } from './fields.js';
import { assignmentFields, dateFrom } from './visit.js';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly'];

const details = record({
  siteId: id().required(),
  templateId: id().nullable(),
  ...assignmentFields,
  startTime: timeOfDay().required(),
  repeat: choice(REPEATS),
  weekdays: uniqueList(integer(0, 6), 14),
  startDate: date().required(),
  endDate: date().nullable(),
});

export const scheduleChanges = details.partial();

export const newSchedule = details.shape({
  id: id(),
  weekdays: details.fields.weekdays.when('repeat', { is: 'weekly', then: (weekdays) => weekdays.required().min(1) }),
  endDate: dateFrom('startDate').nullable(),
  crewIds: assignmentFields.crewIds.test({
    name: 'someone',
    message: { code: 'nobody_assigned' },
    test: (crewIds, { parent }) => crewIds?.length > 0 || parent.teamIds?.length > 0,
  }),
});

export const scheduleFilters = record({ ...pageFields, siteId: id(), teamId: id() });
