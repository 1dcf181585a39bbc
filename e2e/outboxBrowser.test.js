import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@proof/domain/time/localTime';
import { northOf } from '../domain/test/support/northOf.js';
import { eventually } from '../server/test/support/eventually.js';
import { checkIn, shootBeforeAndAfter } from './support/crewSteps.js';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { fill, gone, press, screenshot, see } from './support/steps.js';

const stage = stageForTests();

/** A crew member whose browser has the app and today's visit. */
async function readyForOffline(t, prepare) {
  const firm = await createFirm(stage.server);
  const crew = await firm.hire('Casey Crew');
  const visit = await firm.plan({ crew });
  await prepare?.(firm, crew);
  const page = await stage.open(t, { as: crew, position: northOf(firm.site, 30) });
  await see(page, 'North Plaza');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return { firm, visit, page, context: page.context(), stored: () => firm.owner.get(`/visits/${visit.id}`) };
}

test('a cold start with no network shows the coming week with its notes, and "New site here" works', async (t) => {
  const { firm, page, context } = await readyForOffline(t, async ({ addSite, plan }, crew) => {
    const site = await addSite({ name: 'Depot', lat: 42, notes: 'Gate code 4471' });
    await plan({ crew, site, at: Date.now() + 7 * DAY });
  });
  await context.setOffline(true);
  await page.close();

  const cold = await context.newPage();
  await cold.goto('/');
  await see(cold, 'No connection');
  await press(cold, 'Depot');
  await see(cold, 'Gate code 4471');
  await see(cold, /Mop the lobby/);
  await cold.goBack();
  await press(cold, 'Quick Check-In');
  await press(cold, 'New site here');
  await fill(cold, 'Site name', 'Back yard');
  await press(cold, 'Check in');
  await see(cold, 'No connection · 2 items pending');

  await context.setOffline(false);
  await see(cold, 'All sent');
  const { items } = await firm.owner.get('/visits?state=in_progress');
  assert.deepEqual(
    items.map(({ site }) => site.name),
    ['Back yard'],
  );
});

test("two tabs see each other's work and never send an item twice", async (t) => {
  const { page, context, stored, visit } = await readyForOffline(t);
  const other = await context.newPage();
  await other.goto('/app/');
  await see(other, 'North Plaza');
  await context.setOffline(true);

  await page.bringToFront();
  await checkIn(page);
  await shootBeforeAndAfter(page, { afters: 2 });
  await other.bringToFront();
  await press(other, 'North Plaza');
  await press(other, 'Checklist');
  await press(other, 'Mop the lobby');
  await press(other, 'Check out');
  await see(page, 'Checked out');
  for (const tab of [page, other]) await see(tab, 'No connection · 6 items pending');

  const answered = [];
  context.on('response', (response) => {
    if (response.request().method() !== 'GET') answered.push(new URL(response.url()).pathname);
  });
  await context.setOffline(false);
  await eventually(async () => (await stored()).reportStatus === 'sent');
  for (const tab of [page, other]) await gone(tab, /pending/);
  assert.deepEqual(answered, [`/visits/${visit.id}`, ...Array(3).fill(`/visits/${visit.id}/photos`)]);
});

test('the Outbox says what is waiting and what was refused, and discards only after a question', async (t) => {
  const { page, context, stored } = await readyForOffline(t);
  await context.setOffline(true);
  await checkIn(page);
  await shootBeforeAndAfter(page);
  await screenshot(page, 'outbox-banner');
  await press(page, 'No connection · 3 items pending');
  await see(page, /^Next try at/);
  await see(page, '0 of 2 photos sent');
  await screenshot(page, 'outbox-waiting');

  await context.route('**/photos', (route) => route.fulfill({ status: 413, body: 'Too large for this proxy' }));
  await context.setOffline(false);
  await see(page, '2 items not accepted');
  await see(page, 'The server refuses a file this large. Tell your manager.');
  await screenshot(page, 'outbox-refused');
  await press(page, 'Discard: 2 photos');
  await see(page, 'Discard this work?');
  await press(page, 'Cancel');

  await context.unroute('**/photos');
  await press(page, 'Retry: 2 photos');
  await see(page, 'All sent');
  await screenshot(page, 'outbox-sent');
  assert.equal((await stored()).photos.length, 2);
});

test("a client contact's browser is not made to keep the app", async (t) => {
  const firm = await createFirm(stage.server);
  const page = await stage.open(t, {
    as: await firm.hire('Chris Contact', { role: 'client', clientId: firm.client.id }),
  });
  await see(page, 'North Plaza');
  assert.deepEqual(await page.evaluate(() => navigator.serviceWorker.getRegistrations()), []);
});
