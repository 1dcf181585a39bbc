import { MOST_CHECKLIST_ITEMS, PHOTO_PHASES, REASON_LENGTH } from '../limits.js';
import { VISIT_FLAGS } from '../visit/flags.js';
import { VISIT_STATES } from '../visit/state.js';
import {
  choice,
  date,
  decimal,
  flag,
  formatted,
  id,
  idList,
  instant,
  integer,
  latitude,
  list,
  longitude,
  pageFields,
  paragraph,
  record,
  text,
  textFlag,
  timeOfDay,
} from './fields.js';
import { LONGEST } from './lengths.js';

const MOST_ON_A_VISIT = { people: 100, teams: 20, photos: 2000, ticks: 20 * MOST_CHECKLIST_ITEMS };
export const MOST_IN_A_BULK_CHANGE = 500;
const DASHBOARD_FIGURES = ['scheduled', 'completed', 'adHocCompleted', 'missed', 'flaggedCheckIns'];

export const assignmentFields = { crewIds: idList(MOST_ON_A_VISIT.people), teamIds: idList(MOST_ON_A_VISIT.teams) };

/** For forms. In a request the merge checks the shortest length, since only it knows whether a reason is due. */
export const reasonSchema = paragraph(REASON_LENGTH.max).min(REASON_LENGTH.min).required();

const reason = paragraph(REASON_LENGTH.max).nullable();
const version = () => integer(0, 2 ** 31 - 1).nullable();

const fix = record({
  at: instant().required(),
  lat: latitude().nullable(),
  lng: longitude().nullable(),
  accuracyM: decimal(0, 1e8).nullable(),
  mocked: flag().nullable(),
  source: choice(['phone', 'browser']).nullable(),
  reason,
});

const tick = record({
  itemId: id().required(),
  done: flag().required(),
  noteOnly: flag(),
  at: instant().required(),
  note: paragraph(LONGEST.notes).nullable(),
  photoIds: idList(MOST_ON_A_VISIT.photos),
});

export const visitWrite = record({
  siteId: id(),
  scheduledAt: instant(),
  templateId: id().nullable(),
  ...assignmentFields,
  state: choice(VISIT_STATES),
  adHoc: flag(),
  checkIn: fix,
  checklist: list(tick, MOST_ON_A_VISIT.ticks),
  checkOut: fix.shape({
    photos: list(record({ id: id().required(), phase: choice(PHOTO_PHASES).required() }), MOST_ON_A_VISIT.photos),
    reportFrom: choice(['device', 'server']),
  }),
  unfinished: record({ at: instant().required(), reason }),
  seen: record({
    visitVersion: version(),
    siteId: id(),
    siteVersion: version(),
    templateId: id().nullable(),
    templateVersion: version(),
  }),
  clockRanBackwards: flag(),
});

/** A date that may not come before the one in the field `earlier`. */
export const dateFrom = (earlier) =>
  date().test({
    name: 'order',
    message: { code: 'before_start' },
    test: (value, { parent }) => !value || !parent[earlier] || value >= parent[earlier],
  });

const rangeFields = { from: date(), to: dateFrom('from'), siteId: id(), clientId: id(), teamId: id(), crewId: id() };

export const dashboardFilters = record(rangeFields);

export const visitFilters = record({
  ...rangeFields,
  scheduleId: id(),
  state: formatted('not_a_state', (value) => value.split(',').every((state) => VISIT_STATES.includes(state))),
  flag: choice(VISIT_FLAGS),
  figure: choice(DASHBOARD_FIGURES),
  open: textFlag(),
  ...pageFields,
  order: choice(['asc', 'desc']),
  since: text(4000),
});

export const reopenRequest = record({ id: id(), ...assignmentFields });

export const standInRequest = record({ absentId: id().required(), standInId: id().required() });

const ofStandIn = () => id().when('action', { is: 'standIn', then: (person) => person.required() });

export const bulkChange = record({
  ids: idList(MOST_IN_A_BULK_CHANGE).required().min(1),
  action: choice(['reassign', 'move', 'standIn', 'cancel']).required(),
  teamIds: assignmentFields.teamIds,
  crewIds: assignmentFields.crewIds.when(['action', 'teamIds'], {
    is: (action, teamIds) => action === 'reassign' && !teamIds,
    then: (crewIds) => crewIds.required(),
  }),
  date: date().when('action', { is: 'move', then: (day) => day.required() }),
  time: timeOfDay(),
  absentId: ofStandIn(),
  standInId: ofStandIn(),
});
