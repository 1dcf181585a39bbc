import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  at,
  everyVisit,
  finishWithPhotos,
  firmsOnOneServer,
  fix,
  leaving,
  northOfPlaza,
  put,
  sortedIds,
} from './support/fieldDay.js';
import { addSite, addTeam } from './support/records.js';

const openFirm = firmsOnOneServer();
const DAY = 24 * 60;

const WORK = {
  nothing: () => null,
  calledOff: () => ({ state: 'cancelled' }),
  done: (start, length) => ({ checkIn: fix(start), checkOut: leaving(start + length) }),
  flagged: (start, length) => ({
    checkIn: fix(start, 900, { reason: 'Far car park' }),
    checkOut: leaving(start + length),
  }),
  unfinished: (start) => ({ checkIn: fix(start), unfinished: { at: at(start + 5), reason: 'Locked gate' } }),
};

test('the figures match an independent count across midnight, two zones and a clock change', async () => {
  const { owner, site, plan, goTo } = await openFirm({ timeZone: 'America/New_York' });
  const places = [
    { id: site.id, clientId: site.clientId, timeZone: 'America/New_York' },
    await addSite(owner, { timeZone: 'Pacific/Auckland' }),
  ];
  const team = await addTeam(owner);
  const day = fc.record({
    place: fc.constantFrom(...places),
    // Every half hour from 8 to 13 March; New York's clocks change on the 10th.
    start: fc.integer({ min: 0, max: 5 * 48 }).map((step) => 4 * DAY + step * 30),
    length: fc.integer({ min: 6, max: 200 }),
    outcome: fc.constantFrom(...Object.keys(WORK), 'done', 'done'),
    quick: fc.boolean(),
    byTeam: fc.boolean(),
  });
  const facts = fc.sample(day, { seed: 11, numRuns: 120, unbiased: true });
  const now = 8 * DAY;
  for (const fact of facts) {
    const work = WORK[fact.outcome](fact.start, fact.length);
    fact.quick &&= Boolean(work?.checkIn);
    fact.byTeam &&= !fact.quick;
    fact.date = new Date(at(fact.start)).toLocaleDateString('sv-SE', { timeZone: fact.place.timeZone });
    goTo(0);
    const planned = {
      siteId: fact.place.id,
      scheduledAt: at(fact.start),
      templateId: null,
      teamIds: fact.byTeam ? [team.id] : [],
    };
    fact.id = fact.quick ? randomUUID() : (await plan(planned)).id;
    if (work) await put(owner, fact, fact.quick ? { adHoc: true, siteId: fact.place.id, ...work } : work);
  }
  goTo(now);

  const slices = {
    '': () => true,
    [`siteId=${site.id}`]: ({ place }) => place.id === site.id,
    [`clientId=${places[1].clientId}`]: ({ place }) => place === places[1],
    [`teamId=${team.id}`]: ({ byTeam }) => byTeam,
  };
  for (const [filter, inSlice] of Object.entries(slices)) {
    const days = ['2030-03-09', '2030-03-10', '2030-03-11', '2030-03-12'];
    const query = `from=${days[0]}&to=${days.at(-1)}&${filter}`;
    const within = facts.filter((fact) => inSlice(fact) && days.includes(fact.date));
    const finished = within.filter(({ outcome }) => outcome === 'done' || outcome === 'flagged');
    const expected = {
      scheduled: within.filter(({ quick, outcome }) => !quick && outcome !== 'calledOff'),
      completed: finished.filter(({ quick }) => !quick),
      adHocCompleted: finished.filter(({ quick }) => quick),
      missed: within.filter(({ outcome, start }) => outcome === 'nothing' && now - start > 240),
      flaggedCheckIns: within.filter(({ outcome }) => outcome === 'flagged'),
    };
    const dashboard = await owner.get(`/dashboard?${query}`);
    for (const [figure, visits] of Object.entries(expected)) {
      assert.ok(filter || visits.length > 2, `The sample has too few for ${figure}`);
      assert.equal(dashboard[figure], visits.length, figure);
      assert.deepEqual(
        sortedIds(...(await everyVisit(owner, `${query}&figure=${figure}`))),
        sortedIds(...visits),
        figure,
      );
    }
    const average = finished.reduce((sum, { length }) => sum + length, 0) / finished.length;
    assert.ok(Math.abs(dashboard.averageMinutesOnSite - average) < 0.01);
    assert.deepEqual(
      dashboard.perDay,
      days.map((date) => ({ date, count: finished.filter((fact) => fact.date === date).length })),
    );
  }
});

test('an empty dashboard has no average, and a range must be in order and bounded', async () => {
  const { owner } = await openFirm();
  const { scheduled, averageMinutesOnSite, perDay } = await owner.get('/dashboard');
  assert.deepEqual([scheduled, averageMinutesOnSite, perDay.length, perDay.at(-1).date], [0, null, 30, '2030-03-04']);
  for (const range of ['from=2030-03-05&to=2030-03-04', 'from=2020-01-01&to=2030-01-01']) {
    assert.deepEqual(Object.keys((await owner.send('GET', `/dashboard?${range}`)).body.error.fields), ['to']);
  }
});

test('"Needs attention" gathers each kind, and each fix clears it', async () => {
  const { server, owner, ana, site, hire, plan, goTo } = await openFirm();
  const team = await addTeam(owner);
  const outsider = await hire({ role: 'manager', managesTeamIds: [team.id] });
  const [held, unfinished, forgotten] = [await plan(), await plan(), await plan()];
  const unassigned = await plan({ crewIds: [], scheduledAt: at(2 * DAY) });
  await plan({ crewIds: [], scheduledAt: at(20 * DAY) });
  await put(owner, held, { state: 'cancelled' });
  await put(ana, held, { checkIn: fix(0) });
  await put(ana, unfinished, { checkIn: fix(0), unfinished: { at: at(0), reason: 'Locked gate' } });
  const kiosk = await ana.post('/sites', { id: randomUUID(), name: 'Kiosk', ...northOfPlaza(0) });
  const quick = await put(ana, { id: randomUUID() }, { adHoc: true, siteId: kiosk.id, checkIn: fix(0) });
  await finishWithPhotos(server, ana, quick, 0);
  await put(ana, forgotten, { checkIn: fix(0) });
  goTo(12 * 60 + 1);

  const listed = async (manager) =>
    (await manager.get('/attention')).items.map((item) => [item.kind, (item.visit ?? item.site).id]);
  assert.deepEqual(await listed(owner), [
    ['held', held.id],
    ['unfinished', unfinished.id],
    ['open_too_long', forgotten.id],
    ['report_failed', quick.id],
    ['unassigned', unassigned.id],
    ['site_without_client', kiosk.id],
  ]);
  assert.deepEqual(await listed(outsider), []);

  await owner.post(`/visits/${held.id}/dismiss`);
  await owner.post(`/visits/${unfinished.id}/reopen`);
  await put(owner, forgotten, { state: 'cancelled' });
  await put(owner, unassigned, { crewIds: [ana.id] });
  await owner.patch(`/sites/${kiosk.id}`, { clientId: site.clientId });
  assert.deepEqual(await listed(owner), []);
});
