import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, addDaysToDate } from '@proof/domain/time/localTime';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { choose, fill, goTo, press, see } from './support/steps.js';

const stage = stageForTests();
const inDays = (days) => addDaysToDate(new Date().toISOString().slice(0, 10), days);

test('a route is scheduled stop by stop, and one member of its team gets a stand-in', async (t) => {
  const firm = await createFirm(stage.server);
  const [ana, ben] = [await firm.hire('Ana'), await firm.hire('Ben'), await firm.hire('Cy')];
  await firm.owner.post('/teams', { name: 'Nights', memberIds: [ana.id, ben.id] });
  await firm.addSite({ name: 'Depot' });
  const page = await stage.open(t, { as: firm.owner, width: 1280 });
  await goTo(page, 'Schedule');
  await press(page, 'Add to schedule');
  await choose(page, 'Site', 'North Plaza');
  await choose(page, 'Teams', ['Nights']);
  await fill(page, 'Date', inDays(2));
  await fill(page, 'Start time', '01:00');
  await see(page, /Monday night at 01:00 is Tuesday/);
  await press(page, /^Then add another/);
  await press(page, 'Save');
  await page.waitForURL(/like=/);
  await choose(page, 'Site', 'Depot');
  await press(page, /^Then add another/);
  await press(page, 'Save');
  await see(page, 'Ana, Ben');

  await choose(page, 'Crew', 'Cy');
  await see(page, 'No visits on these dates');
  await choose(page, 'Crew', 'Ana');
  await press(page, /^Select visits of/);
  await press(page, /^Whole day/);
  await see(page, '2 visits selected');
  await press(page, 'Stand-in');
  await choose(page, 'Who is away', 'Ben');
  await choose(page, 'Who stands in', 'Cy');
  await press(page, 'Save');
  await see(page, 'Ana, Cy');
  const { items } = await firm.owner.get('/visits');
  assert.deepEqual(items.map(({ site, scheduledAt, crew }) => [site.name, scheduledAt, crew.length]).sort(), [
    ['Depot', `${inDays(2)}T01:00:00.000Z`, 2],
    ['North Plaza', `${inDays(2)}T01:00:00.000Z`, 2],
  ]);
});

test('Needs attention reopens an unfinished visit, and gives a new site its client', async (t) => {
  const firm = await createFirm(stage.server);
  const ana = await firm.hire('Ana');
  const visit = await firm.checkIn(ana, await firm.plan({ crew: ana }));
  await ana.put(`/visits/${visit.id}`, { unfinished: { at: new Date().toISOString(), reason: 'Gate locked' } });
  await ana.post('/sites', { name: 'Corner shop', lat: 41.9, lng: -87.6 });
  const page = await stage.open(t, { as: firm.owner, width: 1280 });
  await goTo(page, 'Needs attention');
  await press(page, 'Reopen');
  await press(page, 'Reopen visit');
  await see(page, 'Reopened');
  await goTo(page, 'Needs attention');
  await press(page, 'Choose a client');
  await choose(page, 'Client', 'Plaza Group');
  await fill(page, 'Address', '9 Corner Street');
  await press(page, /^Time zone/);
  await fill(page, 'Search', 'eastern united states new');
  await page.getByRole('dialog').getByText('America/New York').click();
  await press(page, 'Save');
  await see(page, 'Nothing needs attention');
});

test('a moved visit shows the start that it missed, and a completed one names only who came', async (t) => {
  const firm = await createFirm(stage.server);
  const crew = [await firm.hire('Ana'), await firm.hire('Ben')];
  const missed = await firm.plan({ crew, at: Date.now() - 5 * HOUR });
  await firm.owner.post('/visits/bulk', { action: 'move', ids: [missed.id], date: inDays(2) });
  const done = await firm.complete(crew[1], await firm.plan({ crew }));
  const page = await stage.open(t, { as: firm.owner, path: `/app/visits/${missed.id}` });
  await see(page, 'Missed, then moved by the office');
  await page.goto(`/app/visits/${done.id}`);
  await see(page, 'Ben');
});
