import assert from 'node:assert/strict';
import { test } from 'node:test';
import { northOf } from '../domain/test/support/northOf.js';
import { eventually } from '../server/test/support/eventually.js';
import { readPdf } from '../server/test/support/readPdf.js';
import { checkIn, shootBeforeAndAfter } from './support/crewSteps.js';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { choose, control, fill, gone, moveTo, press, screenshot, see } from './support/steps.js';

const stage = stageForTests();

/** A crew member at Today, this far from the site of their one visit. */
async function startShift(t, { metresAway = 40, plan = {}, ...options } = {}) {
  const firm = await createFirm(stage.server);
  const crew = await firm.hire('Casey Crew');
  const visit = plan && (await firm.plan({ crew, ...(typeof plan === 'function' ? await plan(firm) : plan) }));
  const page = await stage.open(t, { as: crew, position: northOf(firm.site, metresAway), ...options });
  const storedOnce = (holds, id = visit.id) =>
    eventually(async () => {
      const stored = await firm.owner.get(`/visits/${id}`);
      return holds(stored) && stored;
    });
  return { firm, crew, visit, page, storedOnce };
}

test('acceptance 2: the site picker searches addresses, and puts the nearest site first', async (t) => {
  const { firm, page } = await startShift(t, { plan: null });
  await firm.addSite({ name: 'Depot', address: '4 Oak Lane', lat: firm.site.lat + 0.02 });
  await page.reload();
  await press(page, 'Quick Check-In');
  await see(page, 'You are here');
  await see(page, 'Depot');
  const top = async (name) => (await control(page, name).boundingBox()).y;
  assert.ok((await top('North Plaza')) < (await top('Depot')));
  await screenshot(page, 'field-picker');

  await fill(page, 'Search by name or address', 'Oak');
  await gone(page, 'North Plaza');
  await see(page, 'Depot');
});

test('acceptance 3: a check-in 40 m from the site is verified', async (t) => {
  const { page, storedOnce } = await startShift(t);
  await checkIn(page);
  await see(page, 'Verified · 40 m from the site (radius 150 m)');

  const { state, checkIn: fix, flags } = await storedOnce((visit) => visit.checkIn);
  assert.deepEqual([state, fix.verified, fix.source, flags], ['in_progress', true, 'browser', []]);
});

test('acceptance 4: a check-in 600 m away demands a reason and is flagged', async (t) => {
  const { page, storedOnce } = await startShift(t, { metresAway: 600 });
  await press(page, 'North Plaza');
  await press(page, 'Check in');
  await see(page, /^600 m from the site \(radius 150 m\)/);
  await fill(page, 'Reason', 'gate');
  await press(page, 'Check in anyway');
  await see(page, 'Give a reason of 5 to 300 characters.');
  await screenshot(page, 'field-flagged');
  await fill(page, 'Reason', 'Parked at the far gate');
  await press(page, 'Check in anyway');
  await see(page, 'Flagged · 600 m from the site (radius 150 m)');

  const { checkIn: fix, flags } = await storedOnce((visit) => visit.checkIn);
  assert.deepEqual([fix.verified, fix.reason, flags], [false, 'Parked at the far gate', ['check_in_unverified']]);
});

test('a check-in goes through by itself on walking into the radius', async (t) => {
  const { firm, page } = await startShift(t, { metresAway: 400 });
  await press(page, 'North Plaza');
  await press(page, 'Check in');
  await see(page, 'You are outside the site');
  await moveTo(page, northOf(firm.site, 90));
  await see(page, 'Verified · 90 m from the site (radius 150 m)');
});

test('acceptance 5: Check out is disabled, and lists what is missing', async (t) => {
  const { page } = await startShift(t);
  await checkIn(page);
  await press(page, 'Take before photos');
  await press(page, 'Take photo');
  await see(page, '1 of 60');
  await press(page, 'Done');

  await see(page, 'Still needed: an “after” photo, Mop the lobby');
  assert.equal(await control(page, 'Check out').isDisabled(), true);
  await screenshot(page, 'field-photos');
});

test('acceptance 8: a whole visit in airplane mode, with a reload, is sent on reconnecting', async (t) => {
  const { firm, page, storedOnce } = await startShift(t);
  await see(page, 'North Plaza');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);

  await checkIn(page);
  await shootBeforeAndAfter(page, { afters: 2 });
  await page.reload();
  await press(page, 'Checklist');
  await press(page, 'Mop the lobby');
  await press(page, 'Check out');
  await see(page, 'Checked out');
  await see(page, /6 items pending/);
  await screenshot(page, 'field-offline');
  assert.equal((await storedOnce(Boolean)).state, 'scheduled');

  await page.context().setOffline(false);
  await see(page, 'The report was sent to the client.');
  const { photos } = await storedOnce((visit) => visit.reportStatus === 'sent');
  assert.deepEqual(photos.map(({ phase }) => phase).sort(), ['after', 'after', 'before']);
  const reports = stage.server.mail.filter(({ to }) => [to].flat().includes(firm.client.reportEmails[0]));
  assert.equal(reports.length, 1);
  assert.equal((await readPdf(reports[0].attachments[0].content)).images.length, 3);
});

test('acceptance 9: "New site here" makes a site and an ad-hoc visit in progress', async (t) => {
  const { firm, page } = await startShift(t, { plan: null, metresAway: 5000 });
  await see(page, 'No visits today');
  await press(page, 'Quick Check-In');
  await press(page, 'New site here');
  await fill(page, 'Site name', 'Harbour Kiosk');
  await choose(page, 'Checklist', 'Nightly clean');
  await screenshot(page, 'field-new-site');
  await press(page, 'Check in');
  await see(page, /^Checked in at/);

  const visit = await eventually(async () => (await firm.owner.get('/visits')).items[0]);
  assert.deepEqual([visit.adHoc, visit.state, visit.flags], [true, 'in_progress', ['self_located']]);
  assert.equal(visit.checklist.length, 2);
  const site = await firm.owner.get(`/sites/${visit.siteId}`);
  assert.deepEqual([site.name, site.lat], ['Harbour Kiosk', northOf(firm.site, 5000).lat]);
});

test('Quick Check-In offers the site underfoot, then its scheduled visit, before a duplicate', async (t) => {
  const { page, visit } = await startShift(t);
  await press(page, 'Quick Check-In');
  await press(page, 'New site here');
  await see(page, 'You are at a site that already exists');
  await press(page, 'North Plaza');
  await see(page, 'Already scheduled here today');
  await screenshot(page, 'field-quick-visit');
  await press(page, 'Scheduled');
  await page.waitForURL(new RegExp(visit.id));
});

test('a visit with a before and an after photo takes 8 taps from Today to checked out, and no typing', async (t) => {
  const { page, storedOnce } = await startShift(t, { plan: { templateId: null } });
  await see(page, 'North Plaza');
  await page.evaluate(() => {
    window.gestures = { click: 0, input: 0 };
    for (const kind of ['click', 'input']) window.addEventListener(kind, () => (window.gestures[kind] += 1), true);
  });

  await checkIn(page);
  await shootBeforeAndAfter(page);
  await press(page, 'Check out');
  await see(page, 'Checked out');

  assert.deepEqual(await page.evaluate(() => window.gestures), { click: 8, input: 0 });
  await storedOnce((visit) => visit.state === 'completed');
});

test('an item that needs a photo opens the camera instead of ticking, and keeps its note', async (t) => {
  const items = [{ label: 'Lock the gate', required: true, needsPhoto: true }];
  const plan = async (firm) => ({ templateId: (await firm.owner.post('/templates', { name: 'Round', items })).id });
  const { page, storedOnce } = await startShift(t, { plan });
  await checkIn(page);
  await press(page, 'Checklist');
  await press(page, 'Lock the gate');
  await press(page, 'Take photo');
  await see(page, '1 of 60');
  await press(page, 'Done');
  await see(page, 'Required · 1 photo');
  assert.equal(await page.getByRole('checkbox').isChecked(), false);

  await press(page, 'Lock the gate');
  await press(page, 'Note on Lock the gate');
  await fill(page, 'Note', 'The latch is loose');
  await press(page, 'Save');
  const { checklist, photos } = await storedOnce((visit) => visit.checklist[0].note && visit.photos.length);
  assert.deepEqual([checklist[0].done, checklist[0].note], [true, 'The latch is loose']);
  assert.deepEqual(checklist[0].photoIds, [photos[0].id]);
  await screenshot(page, 'field-checklist');
});

test('a second check-in is blocked until the first visit is ended, with a reason', async (t) => {
  const { firm, crew, page, storedOnce } = await startShift(t);
  await firm.plan({ crew, site: await firm.addSite({ name: 'Depot' }) });
  await checkIn(page);
  await page.goto('/app/today');
  await see(page, 'Depot');
  await screenshot(page, 'field-today');
  await press(page, 'Depot');
  await see(page, 'You are still checked in at North Plaza');
  assert.equal(await control(page, 'Check in').isDisabled(), true);
  await screenshot(page, 'field-arrival');

  await press(page, 'Open that visit');
  await press(page, "Can't finish");
  await fill(page, 'Reason', 'The gate is locked');
  await press(page, 'End the visit');
  await see(page, 'Ended without finishing');
  assert.deepEqual((await storedOnce((visit) => visit.state === 'cancelled')).flags, ['unfinished']);

  await press(page, 'Back to Today');
  await press(page, 'Depot');
  await press(page, 'Check in');
  await see(page, /^Checked in at/);
});

test('a denied location blocks the check-in, with no reason to get round it', async (t) => {
  const { page } = await startShift(t, { context: { permissions: [] } });
  await press(page, 'North Plaza');
  await press(page, 'Check in');
  await see(page, 'Location is not allowed');
  assert.equal(await page.getByLabel('Reason').count(), 0);
});
