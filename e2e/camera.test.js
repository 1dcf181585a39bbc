import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { atWork, receivedPhotos, shoot } from './support/cameraSteps.js';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { chooseFile, control, fill, gone, press, screenshot, see } from './support/steps.js';

const stage = stageForTests();

/** Counts the position watches and camera tracks that the page has open. */
function countSensors() {
  const { geolocation, mediaDevices } = navigator;
  const [watches, tracks] = [new Set(), []];
  const real = { watch: geolocation.watchPosition, clear: geolocation.clearWatch, open: mediaDevices.getUserMedia };
  geolocation.watchPosition = (...args) => [...watches.add(real.watch.apply(geolocation, args))].at(-1);
  geolocation.clearWatch = (id) => watches.delete(id) && real.clear.call(geolocation, id);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await real.open.call(mediaDevices, constraints);
    tracks.push(...stream.getTracks());
    return stream;
  };
  globalThis.sensorsOpen = () => watches.size + tracks.filter((track) => track.readyState === 'live').length;
}

async function completedVisit(photos) {
  const firm = await createFirm(stage.server);
  const crew = await firm.hire('Casey Crew');
  const visit = await firm.complete(crew, await firm.plan({ crew }), { photos });
  const contact = await firm.hire('Carmen Contact', { role: 'client', clientId: firm.client.id });
  return { firm, visit, contact };
}

test('an after photo framed on a before is shown beside it, and the sensors stop with the camera', async (t) => {
  const { page, firm, visit } = await atWork(stage, t);
  await page.evaluate(countSensors);
  await screenshot(page, 'photos-empty');
  await press(page, 'Take before photos');
  await see(page, 'GPS ±15 m');
  await shoot(page, 1);
  await shoot(page, 2);
  assert.equal(await page.evaluate(() => globalThis.sensorsOpen()), 2);

  await press(page, 'After');
  await press(page, 'Match');
  await press(page, 'Match before photo 2');
  await page.getByTestId('framing-guide').waitFor();
  await shoot(page, 3);
  await screenshot(page, 'camera');
  await press(page, 'Done');

  await page.getByRole('heading', { name: 'Before and after · 1' }).waitFor();
  await page.waitForFunction(() => globalThis.sensorsOpen() === 0);
  const photos = await receivedPhotos(firm.owner, visit, ({ length }) => length === 3);
  const [, second, after] = photos.toSorted((one, other) => one.takenAt.localeCompare(other.takenAt));
  assert.deepEqual([after.phase, after.pairedWith], ['after', second.id]);
  await screenshot(page, 'photos');
});

test('Done, pressed while a shot is being taken, waits for the photo to be saved', async (t) => {
  const { page, firm, visit } = await atWork(stage, t);
  await press(page, 'Take before photos');
  await see(page, 'GPS ±15 m');
  await page.locator('[aria-label="Take photo"]:enabled').waitFor();
  await page.evaluate(() =>
    ['Take photo', 'Done'].forEach((name) => document.querySelector(`[aria-label="${name}"]`).click()),
  );

  await page.getByRole('heading', { name: 'Before · 1' }).waitFor();
  const [photo] = await receivedPhotos(firm.owner, visit, ({ length }) => length === 1);
  assert.equal(photo.phase, 'before');
});

test('crew caption and discard their own photo, and one that was sent is hidden, not erased', async (t) => {
  const { page, firm, visit } = await atWork(stage, t);
  await press(page, 'Take before photos');
  await shoot(page, 1);
  const [photo] = await receivedPhotos(firm.owner, visit);

  await press(page, 'Open the last photo');
  await press(page, 'Caption');
  await fill(page, 'Caption', 'Cracked <glass> & frame');
  await press(page, 'Save');
  await receivedPhotos(firm.owner, visit, ([{ caption }]) => caption === 'Cracked <glass> & frame');
  await screenshot(page, 'photo-viewer');

  await press(page, 'Discard');
  await press(page, 'Discard photo');
  await see(page, '0 of 60');
  await receivedPhotos(firm.owner, visit, ([{ hidden }]) => hidden);
  const log = await firm.owner.get(`/photos/${photo.id}/log`);
  assert.deepEqual(log.items.map(({ action }) => action).sort(), ['caption', 'hide']);
  await shoot(page, 1);
});

test('a blocked camera disables the buttons and says what to do', async (t) => {
  const { page } = await atWork(stage, t, { context: { permissions: ['geolocation'] } });
  await see(page, 'The camera is blocked');
  assert.ok(await control(page, 'Take before photos').isDisabled());
  await screenshot(page, 'camera-blocked');

  await page.context().grantPermissions(['camera', 'geolocation']);
  await press(page, 'Try again');
  await press(page, 'Take before photos');
  await shoot(page, 1);
});

test('a manager swipes, zooms, reads the facts and hides a photo from the client', async (t) => {
  const { firm, visit, contact } = await completedVisit(3);
  const page = await stage.open(t, { as: firm.owner, width: 1280, path: `/app/visits/${visit.id}` });
  await page
    .getByRole('button', { name: /^Before photo at/ })
    .first()
    .click();
  await see(page, 'Before · 1 of 3');

  await page.mouse.move(800, 380);
  await page.mouse.down();
  await page.mouse.move(330, 380, { steps: 8 });
  await page.mouse.up();
  await see(page, 'Before · 2 of 3');
  await press(page, 'Next photo');
  await see(page, 'After · 3 of 3');

  const photo = visit.photos.find(({ phase }) => phase === 'after');
  for (const fact of ['Casey Crew', '10 m', 'Taken with', photo.sha256]) await see(page, fact);
  await screenshot(page, 'photo-viewer-wide');

  const picture = await page.getByRole('img', { name: 'After', exact: true }).elementHandle();
  const { width } = await picture.boundingBox();
  await page.mouse.dblclick(600, 380, { delay: 30 });
  await page.waitForFunction(([element, least]) => element.getBoundingClientRect().width > least, [picture, 2 * width]);

  await press(page, 'Hide');
  await fill(page, 'Reason', 'Shows a tenant');
  await press(page, 'Hide photo');
  await see(page, 'Olivia Owner hid it: Shows a tenant');
  assert.equal((await contact.get(`/visits/${visit.id}`)).photos.length, 2);
});

test('a client downloads a photo, and anyone can check it and the report without sending them', async (t) => {
  const { visit, contact } = await completedVisit(2);
  const portal = await stage.open(t, { as: contact, path: `/app/visits/${visit.id}` });
  const thumbnails = [];
  portal.on(
    'response',
    (answer) => answer.url().includes('/photos/') && thumbnails.push(answer.headers()['cache-control']),
  );
  await portal.getByRole('button', { name: /^After photo at/ }).click();
  await press(portal, 'Details');
  await see(portal, 'Taken by');
  await gone(portal, 'Taken with');
  await gone(portal, 'Hide');
  await screenshot(portal, 'photo-facts');
  const [download] = await Promise.all([portal.waitForEvent('download'), press(portal, 'Download')]);
  const jpeg = await readFile(await download.path());
  await press(portal, 'Check a photo or report');
  await see(portal, 'Choose a file');
  assert.ok(thumbnails.length > 0 && thumbnails.every((policy) => policy.includes('no-store')));

  const page = await stage.open(t, { path: '/app/verify' });
  const bodies = [];
  page.on('request', (request) => request.postDataBuffer() && bodies.push(request.url()));
  const check = (name, mimeType, buffer) => chooseFile(page, 'Choose a file', { name, mimeType, buffer });

  await check('after.jpg', 'image/jpeg', jpeg);
  await see(page, 'This is the very photo that the server received');
  await see(page, 'Brightside Cleaning');
  await screenshot(page, 'verify');

  jpeg[jpeg.length - 20] ^= 1;
  await check('edited.jpg', 'image/jpeg', jpeg);
  await see(page, 'The server has no record of this file');

  await stage.server.runJobs();
  await check('report.pdf', 'application/pdf', await contact.get(`/visits/${visit.id}/report`));
  await see(page, 'This is the very report that the server holds');
  assert.deepEqual(bodies, []);
});
