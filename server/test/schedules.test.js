import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { at, everyVisit, firmsOnOneServer, fix, put, read, wholeJob } from './support/fieldDay.js';
import { addSite, addTeam } from './support/records.js';
import { refused } from './support/refused.js';

const openFirm = firmsOnOneServer();
const DAY = 24 * 60;
const datesOf = (visits) => visits.map(({ date }) => date);
const bulk = (manager, visits, change) => manager.post('/visits/bulk', { ids: visits.map(({ id }) => id), ...change });

test('acceptance 12: a weekly schedule on Monday and Thursday makes visits on only those days for 60 days', async () => {
  const { ana, schedule } = await openFirm();
  const { id } = await schedule({ repeat: 'weekly', weekdays: [4, 1] });
  const visits = await everyVisit(ana, `scheduleId=${id}`);
  assert.deepEqual([...new Set(visits.map(({ scheduledAt }) => new Date(scheduledAt).getUTCDay()))], [1, 4]);
  assert.deepEqual([visits.length, visits[0].scheduledAt, visits.at(-1).date], [18, at(600), '2030-05-02']);
});

test('a repeated POST makes nothing new, and an occurrence over 4 hours past is not made', async () => {
  const { owner, schedule } = await openFirm();
  const early = { id: randomUUID(), startTime: '03:59', startDate: '2030-01-01' };
  assert.deepEqual(await schedule(early), await schedule(early));
  assert.equal((await everyVisit(owner)).length, 59);
  const { id } = await schedule({ startTime: '04:00' });
  assert.equal((await everyVisit(owner, `scheduleId=${id}`)).length, 60);
});

test("times are the site's, through a clock change and a change of zone", async () => {
  const { owner, site, schedule } = await openFirm({ timeZone: 'America/New_York' });
  const tokyo = await addSite(owner, { timeZone: 'Asia/Tokyo' });
  const term = { startDate: '2030-03-09', endDate: '2030-03-11', startTime: '02:30' };
  await schedule(term);
  await schedule({ ...term, siteId: tokyo.id });
  const timesAt = async ({ id }) =>
    (await everyVisit(owner, `siteId=${id}`)).map(({ scheduledAt }) => scheduledAt.slice(8, 16));
  assert.deepEqual(await timesAt(site), ['09T07:30', '10T07:30', '11T06:30']);
  assert.deepEqual(await timesAt(tokyo), ['08T17:30', '09T17:30', '10T17:30']);
  assert.deepEqual(datesOf(await everyVisit(owner, 'from=2030-03-09&to=2030-03-09')), ['2030-03-09', '2030-03-09']);

  await owner.patch('/company', { timeZone: 'UTC' });
  await owner.patch(`/sites/${tokyo.id}`, { timeZone: 'Asia/Dubai' });
  assert.deepEqual([(await timesAt(site))[0], (await timesAt(tokyo))[0]], ['09T02:30', '08T22:30']);
});

test('the top-up keeps 60 days, also after days of downtime', async () => {
  const { server, owner, schedule, goTo } = await openFirm();
  await schedule();
  await schedule({ repeat: 'none', startDate: '2030-05-05' });
  goTo(3 * DAY);
  await Promise.all([server.runJobs(), server.runJobs()]);
  const upcoming = datesOf(await everyVisit(owner, 'state=scheduled'));
  assert.deepEqual(
    [upcoming.length, upcoming[0], ...upcoming.slice(-2)],
    [61, '2030-03-07', '2030-05-05', '2030-05-05'],
  );
  assert.equal((await everyVisit(owner, 'state=missed')).length, 3);
});

test('an edit changes only future, unstarted visits, which keep their ids', async () => {
  const { owner, ana, schedule, goTo } = await openFirm();
  const { id } = await schedule({ startTime: '09:00', endDate: '2030-03-10' });
  const [missed, started, wednesday] = await everyVisit(owner);
  goTo(DAY);
  await put(ana, started, { checkIn: fix(DAY) });
  await owner.patch(`/schedules/${id}`, {
    startTime: '10:30',
    repeat: 'weekly',
    weekdays: [2, 3],
    endDate: '2030-03-12',
  });
  const visits = await everyVisit(owner);
  assert.deepEqual(
    visits.map(({ scheduledAt, state }) => `${scheduledAt.slice(8, 16)} ${state}`),
    ['04T09:00 missed', '05T09:00 in_progress', '06T10:30 scheduled', '12T10:30 scheduled'],
  );
  assert.deepEqual(
    visits.slice(0, 3).map((visit) => visit.id),
    [missed.id, started.id, wednesday.id],
  );

  await owner.delete(`/schedules/${id}`);
  assert.equal((await everyVisit(owner)).length, 2);
  await refused(owner.send('GET', `/schedules/${id}`), 404, 'not_found');
});

test('a stand-in, a move and a cancellation outlast edits and the top-up', async () => {
  const { server, owner, hire, schedule, goTo } = await openFirm();
  const [standIn, successor] = [await hire(), await hire()];
  const { id } = await schedule();
  const [, , covered, moved, calledOff] = await everyVisit(owner);
  await bulk(owner, [covered], { action: 'reassign', crewIds: [standIn.id] });
  await bulk(owner, [moved], { action: 'move', date: '2030-03-09' });
  await bulk(owner, [calledOff], { action: 'cancel' });
  await owner.patch(`/schedules/${id}`, { startTime: '20:00', crewIds: [successor.id] });
  goTo(DAY);
  await server.runJobs();
  const week = await everyVisit(owner, 'from=2030-03-06&to=2030-03-09');
  assert.deepEqual(
    week.map(({ scheduledAt, state, crewIds }) => [scheduledAt.slice(8, 16), state, crewIds[0] === standIn.id]),
    [
      ['06T20:00', 'scheduled', true],
      ['08T18:00', 'cancelled', false],
      ['09T18:00', 'scheduled', false],
      ['09T20:00', 'scheduled', false],
    ],
  );
  assert.deepEqual((await read(owner, moved)).crewIds, [successor.id]);
});

test('a rained-off day moves in one step: missed stops too, started ones skipped, local times kept', async () => {
  const { owner, ana, plan, goTo } = await openFirm({ timeZone: 'America/New_York' });
  const visits = [await plan(), await plan({ scheduledAt: at(400) }), await plan({ scheduledAt: at(300) })];
  goTo(300);
  await put(ana, visits[2], { checkIn: fix(300) });
  const { items, skipped } = await bulk(owner, visits, { action: 'move', date: '2030-03-11' });
  assert.deepEqual(
    items.map(({ scheduledAt, state }) => `${scheduledAt.slice(8, 16)} ${state}`),
    ['11T07:00 scheduled', '11T13:40 scheduled'],
  );
  assert.deepEqual(skipped, [{ id: visits[2].id, code: 'visit_started' }]);
  await refused(
    owner.send('POST', '/visits/bulk', { ids: [visits[0].id, randomUUID()], action: 'cancel' }),
    404,
    'not_found',
  );
  assert.equal((await read(owner, visits[0])).state, 'scheduled');
});

test('a move to another time keeps the gaps over midnight, keeps a miss on record, and never lands in the past', async () => {
  const { owner, plan, goTo } = await openFirm();
  const visits = [await plan({ scheduledAt: at(400) }), await plan()];
  goTo(DAY + 300);
  const tooLate = owner.send('POST', '/visits/bulk', { ids: [visits[1].id], action: 'move', date: '2030-03-05' });
  assert.deepEqual(Object.keys((await tooLate).body.error.fields), ['date']);

  const { items } = await bulk(owner, visits, { action: 'move', date: '2030-03-05', time: '22:00' });
  assert.deepEqual(
    items.map(({ scheduledAt, state, missedStarts }) => [scheduledAt.slice(8, 16), state, missedStarts]),
    [
      ['06T04:40', 'scheduled', [at(400)]],
      ['05T22:00', 'scheduled', [at(0)]],
    ],
  );
});

test('a visit that was moved while an offline phone did it is listed on the day that it was done', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const [visit, pastMidnight] = [await plan(), await plan({ scheduledAt: at(970) })];
  goTo(300);
  await bulk(owner, [visit], { action: 'move', date: '2030-03-11' });
  await put(ana, visit, wholeJob(visit, 5, 50));
  goTo(955);
  await put(ana, pastMidnight, { checkIn: fix(955) });
  const listed = await everyVisit(owner, 'to=2030-03-05');
  assert.deepEqual(datesOf(listed), ['2030-03-04', '2030-03-05']);
  assert.equal((await owner.get('/dashboard?from=2030-03-04&to=2030-03-04')).completed, 1);
});

test('a stand-in takes one member’s place in a team, until they are taken off the visit', async () => {
  const { owner, ana, hire, plan, schedule } = await openFirm();
  const [ben, cy, di] = [await hire({ name: 'Ben' }), await hire({ name: 'Cy' }), await hire({ name: 'Di' })];
  const team = await addTeam(owner, { memberIds: [ana.id, ben.id] });
  const { id } = await schedule({ crewIds: [], teamIds: [team.id] });
  const [visit] = await everyVisit(owner);
  const bensOwn = await plan({ crewIds: [ben.id] });
  const missed = await plan({ scheduledAt: at(-300) });
  const crewOf = async (which) => (await read(owner, which)).crew.map(({ name }) => name).join();

  await bulk(owner, [visit, bensOwn, missed], { action: 'standIn', absentId: ana.id, standInId: cy.id });
  await owner.patch(`/schedules/${id}`, { startTime: '20:00' });
  assert.deepEqual([await crewOf(visit), await crewOf(bensOwn), await crewOf(missed)], ['Ben,Cy', 'Ben', 'Ana']);
  await refused(ana.send('GET', `/visits/${visit.id}`), 404, 'not_found');

  await owner.patch(`/users/${cy.id}`, { active: false });
  assert.deepEqual(await owner.post('/visits/hand-over', { absentId: cy.id, standInId: di.id }), { count: 1 });
  assert.equal(await crewOf(visit), 'Ben,Di');
  await bulk(owner, [visit], { action: 'reassign', teamIds: [team.id] });
  assert.equal(await crewOf(visit), 'Ana,Ben');
});

test('one change of membership updates every future visit, and a started one keeps who was there', async () => {
  const { owner, ana, hire, schedule } = await openFirm();
  const ben = await hire();
  const team = await addTeam(owner, { memberIds: [ana.id] });
  const { id } = await schedule({ crewIds: [], teamIds: [team.id] });
  await put(ana, (await everyVisit(ana))[0], { checkIn: fix(0) });
  await owner.patch(`/teams/${team.id}`, { memberIds: [ben.id] });
  assert.deepEqual([(await everyVisit(ana)).length, (await everyVisit(ben)).length], [1, 59]);

  await owner.patch(`/users/${ben.id}`, { active: false });
  assert.deepEqual(await everyVisit(owner, `crewId=${ben.id}`), []);
  await owner.patch(`/users/${ben.id}`, { active: true });
  assert.equal((await everyVisit(ben)).length, 59);

  await owner.delete(`/teams/${team.id}`);
  assert.deepEqual(await everyVisit(ben), []);
  assert.deepEqual((await owner.patch(`/schedules/${id}`, { endDate: '2030-03-05' })).teamIds, []);
  assert.equal((await everyVisit(owner)).length, 2);
});

test('a bad schedule names its field', async () => {
  const { owner, ana, site, schedule } = await openFirm();
  const usual = { siteId: site.id, crewIds: [ana.id], startDate: '2030-03-05', startTime: '9:00' };
  const fieldsOf = async (method, path, body) => Object.keys((await owner.send(method, path, body)).body.error.fields);
  const cases = {
    weekdays: { repeat: 'weekly' },
    crewIds: { crewIds: [] },
    endDate: { endDate: '2030-03-01' },
    startTime: { startTime: '24:00' },
    siteId: { siteId: randomUUID() },
  };
  for (const [field, change] of Object.entries(cases)) {
    assert.deepEqual(await fieldsOf('POST', '/schedules', { ...usual, ...change }), [field]);
    assert.deepEqual(await fieldsOf('PATCH', `/schedules/${(await schedule({ repeat: 'none' })).id}`, change), [field]);
  }
  assert.equal((await owner.post('/schedules', usual)).startTime, '09:00');
});
