import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { addDaysToDate, formatDate } from '@proof/domain/time/localTime';
import { northOf } from '../domain/test/support/northOf.js';
import { eventually } from '../server/test/support/eventually.js';
import { createFirm } from './support/firm.js';
import { axeFaults } from './support/inspect.js';
import { stageForTests } from './support/stage.js';
import { choose, chooseFile, fill, goTo, gone, press, screenshot, see } from './support/steps.js';

const stage = stageForTests();
const inDays = (days) => addDaysToDate(new Date().toISOString().slice(0, 10), days);

async function reportStatusOf({ owner }, { id }) {
  await stage.server.runJobs();
  return (await owner.get(`/visits/${id}`)).reportStatus;
}

test('Schedule steps by a week or a day, and a new visit starts on the day in view', async (t) => {
  const firm = await createFirm(stage.server);
  await firm.plan({ at: `${inDays(1)}T09:00Z` });
  await firm.plan({ at: `${inDays(8)}T09:00Z`, site: await firm.addSite({ name: 'Depot' }) });
  const page = await stage.open(t, { as: firm.owner, path: '/app/schedule' });
  await see(page, 'North Plaza');
  await press(page, 'Later');
  await see(page, 'Depot');
  await gone(page, 'North Plaza');
  await press(page, 'Day');
  await see(page, formatDate(inDays(7), 'en', 'weekday'));
  await see(page, 'No visits on these dates');
  await press(page, 'Today');
  for (const step of ['Later', 'Later', 'Earlier']) await press(page, step);
  await page.waitForURL(new RegExp(`date=${inDays(1)}`));
  await page.reload();
  await see(page, 'North Plaza');
  await press(page, 'Add to schedule');
  assert.equal(await page.getByLabel('Date', { exact: true }).inputValue(), inDays(1));
});

test('History is narrowed to a site, and a manager does one of its visits', async (t) => {
  const firm = await createFirm(stage.server);
  const ana = await firm.hire('Ana Ruiz');
  const visit = await firm.plan({ crew: ana });
  await firm.plan({ crew: ana, site: await firm.addSite({ name: 'Depot' }) });
  const page = await stage.open(t, { as: firm.owner, path: '/app/history', position: northOf(firm.site, 40) });
  await see(page, 'Depot');
  await choose(page, 'Site', 'North Plaza');
  await gone(page, 'Depot');
  for (const name of ['North Plaza', 'Do this visit', 'Check in']) await press(page, name);
  await see(page, /^Checked in at/);
  await page.goBack();
  await see(page, 'Olivia Owner checked in');
  assert.equal((await firm.owner.get(`/visits/${visit.id}`)).state, 'in_progress');
});

test('an unfinished visit, a failed report and a site with no client are mended from Needs attention', async (t) => {
  const firm = await createFirm(stage.server);
  const ana = await firm.hire('Ana Ruiz');
  const now = () => stage.server.clock.now().toISOString();
  const unfinished = await firm.checkIn(ana, await firm.plan({ crew: ana }));
  await ana.put(`/visits/${unfinished.id}`, { unfinished: { at: now(), reason: 'The gate was locked' } });
  const page = await stage.open(t, { as: firm.owner, path: '/app/attention', width: 1280 });
  await press(page, 'Reopen');
  await press(page, 'Reopen visit');
  await see(page, 'Reopened');
  await goTo(page, 'Needs attention');
  await see(page, 'Nothing needs attention');

  const silent = await firm.addClient({ name: 'Oak Freight', reportEmails: [] });
  const depot = await firm.addSite({ name: 'Depot', clientId: silent.id });
  const unsent = await firm.complete(ana, await firm.plan({ crew: ana, site: depot }));
  assert.equal(await reportStatusOf(firm, unsent), 'failed');
  await page.reload();
  await press(page, 'Edit report emails');
  await fill(page, 'Report email 1', 'office@example.com');
  await press(page, 'Save');
  await press(page, 'Resend report');
  await press(page, 'Send');
  await see(page, 'Nothing needs attention');
  assert.equal(await reportStatusOf(firm, unsent), 'sent');

  const kiosk = await ana.post('/sites', { id: randomUUID(), name: 'Harbour Kiosk', lat: 41.9, lng: -87.6 });
  const checkIn = { ...northOf(kiosk, 0), at: now() };
  const quick = await ana.put(`/visits/${randomUUID()}`, { adHoc: true, siteId: kiosk.id, checkIn });
  await firm.checkOut(ana, quick);
  assert.equal(await reportStatusOf(firm, quick), 'failed');
  await page.reload();
  await press(page, 'Choose a client');
  await choose(page, 'Client', 'Plaza Group');
  await fill(page, 'Address', '1 Harbour Way');
  await press(page, 'Save');
  await see(page, 'Nothing needs attention');
  assert.equal(await reportStatusOf(firm, quick), 'sent');
});

test('the portal wears the logo, and a pale brand colour is darkened until it can be read', async (t) => {
  const firm = await createFirm(stage.server);
  const wordmark = `<svg width="600" height="200"><circle cx="100" cy="100" r="80" fill="#F5B700"/>
    <text x="200" y="130" font-size="90" font-weight="bold">Bright</text></svg>`;
  const buffer = await sharp(Buffer.from(wordmark)).png().toBuffer();
  const office = await stage.open(t, { as: firm.owner, path: '/app/company' });
  await chooseFile(office, 'Choose logo', { name: 'logo.png', mimeType: 'image/png', buffer });
  await see(office, 'Change logo');
  await fill(office, 'Brand colour', '#F5B700');
  await press(office, 'Save');
  await see(office, 'Saved');

  const portal = await stage.open(t, { as: await firm.hire('Carla', { role: 'client', clientId: firm.client.id }) });
  await see(portal, 'North Plaza');
  const logo = portal.getByRole('banner').locator('img');
  assert.equal(
    await logo
      .evaluate((image) => image.decode().then(() => image.naturalWidth / image.naturalHeight))
      .then(Math.round),
    3,
  );
  await eventually(async () => (await logo.boundingBox()).width > 80);
  const bar = portal.getByRole('banner').locator('> div').first();
  const [red, green, blue] = (await bar.evaluate((node) => globalThis.getComputedStyle(node).backgroundColor))
    .match(/\d+/g)
    .map(Number);
  assert.ok(red > green && green > blue, 'The bar is still a yellow');
  assert.deepEqual(await axeFaults(portal), []);
  await screenshot(portal, 'portal-branded');
});
