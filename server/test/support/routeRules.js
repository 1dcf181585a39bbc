// Who may call each route, stated apart from the server's own rules, with a request that succeeds when they may.
//
//   who      the kinds of person whose role allows the call
//   on       the record of an area that the call names. `usesUp` asks for a fresh one where the call is to succeed
//   anyArea  those who reach such a record outside their own area. The owner and the manager always do
//   body, form, path, as   the rest of the request, from `{area, record, person, company, server}`
import { randomUUID } from 'node:crypto';
import { caller } from './caller.js';
import { makeJpeg } from './jpeg.js';
import { freshEmail, lastCodeFor, signIn } from './people.js';
import { PLAZA } from './records.js';

export const WHOLE_COMPANY = ['owner', 'manager'];
const OFFICE = [...WHOLE_COMPANY, 'teamManager'];
const STAFF = [...OFFICE, 'crew'];
const HANDING_IN = [...STAFF, 'leaver'];
const MEMBERS = [...STAFF, 'contact', 'annexContact'];
const SIGNED_IN = [...MEMBERS, 'leaver', 'stranger'];
export const EVERYONE = [...SIGNED_IN, 'anonymous'];

const renamed = ({ record }) => ({ name: record.name });
const items = [{ label: 'Sweep', required: true, needsPhoto: false }];
const planIn = ({ area }) => ({ siteId: area.site.id, templateId: area.template.id, crewIds: [area.crew.id] });

// For calls that end a token or move it to another company.
const spareToken = async ({ server, person }) =>
  person.company
    ? caller(server, (await person.post('/auth/switch', { companyId: person.company.id })).token)
    : signIn(server);

async function mailedCode({ server }) {
  const email = freshEmail();
  await server.anonymous.post('/auth/start', { email });
  return { email, code: lastCodeFor(server, email) };
}

const ACCOUNTS = {
  'GET /health': { who: EVERYONE },
  'GET /logos/:fileName': { who: EVERYONE, path: ({ company }) => company.logoUrl },
  'GET /verify/:sha256': { who: EVERYONE, path: ({ area }) => `/verify/${area.photo.sha256}` },
  'POST /auth/start': { who: EVERYONE, body: () => ({ email: freshEmail() }) },
  'POST /auth/verify': { who: EVERYONE, body: mailedCode },
  'POST /auth/switch': {
    who: SIGNED_IN,
    refuses: { stranger: 404 },
    body: ({ company }) => ({ companyId: company.id }),
  },
  'POST /auth/sign-out': { who: SIGNED_IN, as: spareToken },
  'POST /companies': {
    who: SIGNED_IN,
    as: spareToken,
    body: () => ({ name: 'New', ownerName: 'Me', timeZone: 'UTC' }),
  },
  'GET /me': { who: [...MEMBERS, 'stranger'] },
  'PATCH /me': { who: MEMBERS, body: () => ({ name: 'Me' }) },
  // Nobody here is the addressee.
  'POST /invites/:id/accept': {
    who: SIGNED_IN,
    on: 'invite',
    refuses: Object.fromEntries(SIGNED_IN.map((kind) => [kind, 404])),
    body: () => ({ name: 'Me' }),
  },
};

const SETUP = {
  'GET /company': { who: MEMBERS },
  'PATCH /company': { who: WHOLE_COMPANY, body: () => ({ brandColor: '#114422' }) },
  'POST /company/logo': { who: WHOLE_COMPANY, form: async () => ({ file: await makeJpeg() }) },
  'DELETE /company/logo': { who: WHOLE_COMPANY },
  'GET /users': { who: OFFICE },
  'GET /users/:id': { who: OFFICE, on: 'crew' },
  'PATCH /users/:id': { who: WHOLE_COMPANY, on: 'crew', body: () => ({ name: 'Renamed' }) },
  'GET /invites': { who: OFFICE },
  'POST /invites': { who: OFFICE, body: () => ({ email: freshEmail(), role: 'crew' }) },
  'GET /invites/:id': { who: OFFICE, on: 'invite' },
  'PATCH /invites/:id': { who: OFFICE, on: 'invite', body: ({ area }) => ({ teamIds: [area.team.id] }) },
  'DELETE /invites/:id': { who: OFFICE, on: 'invite', usesUp: true },
  'GET /clients': { who: OFFICE },
  'POST /clients': { who: WHOLE_COMPANY, body: () => ({ name: 'New', reportEmails: ['new@example.com'] }) },
  'GET /clients/:id': { who: OFFICE, on: 'client' },
  'PATCH /clients/:id': { who: WHOLE_COMPANY, on: 'client', body: renamed },
  'DELETE /clients/:id': { who: WHOLE_COMPANY, on: 'client', usesUp: true },
  'GET /sites': { who: MEMBERS },
  'POST /sites': {
    who: OFFICE,
    body: ({ area }) => ({ name: 'New', address: '1 Road', ...PLAZA, clientId: area.client.id }),
  },
  'POST /sites (here)': { who: HANDING_IN, body: () => ({ id: randomUUID(), name: 'Here', ...PLAZA }) },
  'GET /sites/:id': { who: MEMBERS, on: 'site', anyArea: ['crew'] },
  'PATCH /sites/:id': { who: OFFICE, on: 'site', body: renamed },
  'DELETE /sites/:id': { who: OFFICE, on: 'site', usesUp: true },
  'POST /sites/import': { who: WHOLE_COMPANY, body: () => 'name,address,client\nImported,4 Oak Lane,Imported\n' },
  'POST /geocode': { who: OFFICE, body: () => ({ address: '12 Elm Road' }) },
  'GET /offline-copy': { who: STAFF },
  'GET /templates': { who: STAFF },
  'POST /templates': { who: WHOLE_COMPANY, body: () => ({ name: 'New', items }) },
  'GET /templates/:id': { who: STAFF, on: 'template', anyArea: STAFF },
  'PATCH /templates/:id': { who: WHOLE_COMPANY, on: 'template', usesUp: true, body: () => ({ items }) },
  'DELETE /templates/:id': { who: WHOLE_COMPANY, on: 'template', usesUp: true },
  'GET /teams': { who: OFFICE },
  'POST /teams': { who: WHOLE_COMPANY, body: () => ({ name: 'New', memberIds: [], siteIds: [] }) },
  'GET /teams/:id': { who: OFFICE, on: 'team' },
  'PATCH /teams/:id': { who: WHOLE_COMPANY, on: 'team', body: renamed },
  'DELETE /teams/:id': { who: WHOLE_COMPANY, on: 'team', usesUp: true },
};

const newVisitPath = () => `/visits/${randomUUID()}`;

const VISITS = {
  'GET /schedules': { who: OFFICE },
  'POST /schedules': {
    who: OFFICE,
    body: (given) => ({
      ...planIn(given),
      startDate: given.area.schedule.startDate,
      startTime: '10:00',
      repeat: 'none',
    }),
  },
  'GET /schedules/:id': { who: OFFICE, on: 'schedule' },
  'PATCH /schedules/:id': { who: OFFICE, on: 'schedule', body: () => ({ startTime: '11:00' }) },
  'DELETE /schedules/:id': { who: OFFICE, on: 'schedule', usesUp: true },
  'GET /visits': { who: MEMBERS },
  'GET /visits (since)': { who: MEMBERS, path: () => '/visits?since=0' },
  'GET /visits/:id': { who: MEMBERS, on: 'openVisit' },
  'GET /visits/:id (not started)': { who: MEMBERS, on: 'plannedVisit', refuses: { contact: 404 } },
  'PUT /visits/:id (plan)': {
    who: OFFICE,
    path: newVisitPath,
    body: (given) => ({ ...planIn(given), scheduledAt: given.area.fix().at }),
  },
  'PUT /visits/:id (cancel)': { who: OFFICE, on: 'plannedVisit', usesUp: true, body: () => ({ state: 'cancelled' }) },
  'PUT /visits/:id (tick)': { who: HANDING_IN, on: 'openVisit', body: ({ area }) => ({ checklist: area.checklist }) },
  'PUT /visits/:id (quick)': {
    who: HANDING_IN,
    refuses: { crew: 409 },
    path: newVisitPath,
    body: ({ area }) => ({ adHoc: true, siteId: area.site.id, checkIn: area.fix() }),
  },
  'POST /visits/bulk': {
    who: OFFICE,
    on: 'plannedVisit',
    usesUp: true,
    body: ({ record }) => ({ ids: [record.id], action: 'reassign', crewIds: [] }),
  },
  'POST /visits/hand-over': {
    who: WHOLE_COMPANY,
    body: ({ area }) => ({ absentId: area.manager.id, standInId: area.crew.id }),
  },
  'POST /visits/:id/reopen': { who: OFFICE, on: 'missedVisit', usesUp: true, body: () => ({}) },
  'GET /visits/:id/held': { who: OFFICE, on: 'openVisit' },
  'POST /visits/:id/dismiss': { who: OFFICE, on: 'openVisit' },
  'POST /visits/:id/release': { who: OFFICE, on: 'openVisit' },
  'GET /dashboard': { who: OFFICE },
  'GET /attention': { who: OFFICE },
};

const EVIDENCE = {
  'POST /visits/:id/photos': {
    who: HANDING_IN,
    on: 'openVisit',
    form: async ({ area }) => ({ phase: 'during', takenAt: area.fix().at, file: await makeJpeg() }),
  },
  'GET /photos/:id': { who: MEMBERS, on: 'photo' },
  'PATCH /photos/:id': { who: STAFF, on: 'photo', body: () => ({ caption: 'Lobby' }) },
  'GET /photos/:id/file': { who: MEMBERS, on: 'photo' },
  'GET /photos/:id/thumbnail': { who: MEMBERS, on: 'photo' },
  'GET /photos/:id/display': { who: MEMBERS, on: 'photo' },
  'GET /photos/:id/log': { who: OFFICE, on: 'photo' },
  'POST /visits/:id/report': {
    who: HANDING_IN,
    on: 'doneVisit',
    form: () => ({ file: Buffer.from('%PDF-1.4\n%%EOF') }),
  },
  'POST /visits/:id/report/build': { who: HANDING_IN, on: 'doneVisit' },
  'GET /visits/:id/report': { who: MEMBERS, on: 'doneVisit' },
  'POST /visits/:id/report/resend': { who: OFFICE, on: 'doneVisit', body: () => ({}) },
  'GET /visits/:id/deliveries': { who: OFFICE, on: 'doneVisit' },
};

/** Keyed by method and URL. A note in brackets tells apart several rules for one route. Deleting the caller is last. */
export const ROUTE_RULES = Object.entries({
  ...ACCOUNTS,
  ...SETUP,
  ...VISITS,
  ...EVIDENCE,
  'DELETE /me': { who: SIGNED_IN },
}).map(([title, rule]) => {
  const [method, url] = title.split(' ');
  return { title, method, url, ...rule };
});

export const isRuleFor = (route) => (rule) => rule.method === route.method && rule.url === route.url;

/** The request of a rule, as `{path, body, form}`. */
export async function requestFor(rule, given) {
  const context = { ...given, record: given.record ?? given.area[rule.on] };
  return {
    path: rule.path?.(context) ?? rule.url.replace(':id', context.record?.id),
    body: await rule.body?.(context),
    form: await rule.form?.(context),
  };
}
