import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { MINUTE, millis } from '@proof/domain/time/localTime';
import { northOf } from '../../../domain/test/support/northOf.js';
import { uploadPhoto } from './jpeg.js';
import { addMember, signUpOwner } from './people.js';
import { PLAZA, addSite, addTemplate } from './records.js';
import { startTestServer } from './testServer.js';

/** 08:00 on a Monday. */
export const MORNING = '2030-03-04T08:00:00.000Z';
export const at = (minutes) => new Date(millis(MORNING) + minutes * MINUTE).toISOString();

export const northOfPlaza = (metres) => northOf(PLAZA, metres);
export const fix = (minutes, metres = 40, rest = {}) => ({
  at: at(minutes),
  ...northOfPlaza(metres),

  ...rest,
});

export const leaving = (minutes, metres = 40, rest = {}) =>
  fix(minutes, metres, {
    photos: ['before', 'after'].map((phase) => ({ id: randomUUID(), phase })),
    reportFrom: 'server',
    ...rest,
  });

export const ticksFor = (visit, minutes) =>
  visit.checklist.filter(({ required }) => required).map(({ itemId }) => ({ itemId, done: true, at: at(minutes) }));

export const wholeJob = (visit, from, to) => ({
  checkIn: fix(from),
  checklist: ticksFor(visit, from + 1),
  checkOut: leaving(to),
});

/** Uploads a before and an after photo, checks out with them, and lets the report job run. */
export async function finishWithPhotos(server, person, visit, minutes) {
  const shoot = (phase) => uploadPhoto(person, visit.id, { phase, takenAt: at(minutes) });
  const photos = [await shoot('before'), await shoot('after')];
  await put(person, visit, { checkOut: leaving(minutes, 40, { photos }) });
  await server.runJobs();
}

export const put = (person, visit, body, options) => person.put(`/visits/${visit.id}`, body, options);
export const tryPut = (person, visit, body, options) => person.send('PUT', `/visits/${visit.id}`, body, options);
export const read = (person, visit) => person.get(`/visits/${visit.id}`);
export const idsOf = ({ items }) => items.map(({ id }) => id).sort();
export const sortedIds = (...records) => records.map(({ id }) => id).sort();

export async function assertHeld(answer, visit) {
  const { status, body } = await answer;
  assert.deepEqual([status, body], [202, { id: visit.id, held: true }]);
}

export async function everyVisit(person, query = '') {
  const visits = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, next } = await person.get(`/visits?order=asc&limit=40&${query}${cursor}`);
    visits.push(...items);
    cursor = next && `&cursor=${next}`;
  }
  return visits;
}

/** A device's copy, kept through `since`. `sync` gives what its pages brought. */
export function follower(person, limit = 50) {
  const copy = new Map();
  let since = '0';
  async function sync(filters = '', betweenPages = () => {}) {
    const brought = { items: [], removed: [] };
    for (let more = true; more;) {
      const page = await person.get(`/visits?since=${since}&limit=${limit}&${filters}`);
      for (const id of page.removed) copy.delete(id);
      for (const visit of page.items) copy.set(visit.id, visit);
      brought.items.push(...page.items);
      brought.removed.push(...page.removed);
      ({ since, more } = page);
      if (more) await betweenPages();
    }
    return brought;
  }
  return { copy, sync, cursor: () => since };
}

/** One server for a test file. Each call of the result sets its clock to MORNING and sets up a new company on it. */
export function firmsOnOneServer() {
  let server;
  let opened = 0;
  before(async () => {
    server = await startTestServer({ now: MORNING });
  });
  after(() => server.close());

  return async (settings) => {
    // Each opens two minutes after the last, which keeps their sign-ins under the rate limit.
    const opening = at(-1000 + 2 * opened++);
    server.clock.set(opening);
    const owner = await signUpOwner(server, settings);
    const ana = await addMember(server, owner, { name: 'Ana' });
    const site = await addSite(owner, { notes: 'Gate 4711' });
    const template = await addTemplate(owner);
    const usual = { siteId: site.id, templateId: template.id, crewIds: [ana.id] };
    server.clock.set(MORNING);
    return {
      ...{ server, owner, ana, site, template },
      async hire(options) {
        const now = server.clock.now();
        server.clock.set(opening);
        return addMember(server, owner, options).finally(() => server.clock.set(now));
      },
      plan: (changes) => owner.put(`/visits/${randomUUID()}`, { ...usual, scheduledAt: MORNING, ...changes }),
      schedule: (changes) =>
        owner.post('/schedules', {
          ...usual,
          startDate: MORNING.slice(0, 10),
          startTime: '18:00',
          repeat: 'daily',
          ...changes,
        }),
      goTo: (minutes) => server.clock.set(at(minutes)),
    };
  };
}
