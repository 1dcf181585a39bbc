import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sha256Of } from '../server/test/support/jpeg.js';
import { launchBrowser } from './support/browser.js';
import { atWork, receivedPhotos, shoot } from './support/cameraSteps.js';
import { readStamp } from './support/readStamp.js';
import { stageForTests } from './support/stage.js';
import { press, see } from './support/steps.js';
import { detailKept, firstQuantiser, isUpright, LEAST_DETAIL, stampContrast, testCard } from './support/testCard.js';

const snow = await testCard({ width: 2560, height: 1920 });
const stage = stageForTests({ camera: snow });

async function takeOne(t, { camera, gps = 'GPS ±15 m', ...options } = {}) {
  const browser = camera && (await launchBrowser({ camera }));
  const work = await atWork(stage, t, { browser, ...options }).finally(() => t.after(() => browser?.close()));
  await press(work.page, 'Take before photos');
  await see(work.page, gps);
  const earliest = Date.now();
  await shoot(work.page, 1);
  const latest = Date.now();
  await press(work.page, 'Done');
  const [photo] = await receivedPhotos(work.firm.owner, work.visit);
  return { ...work, earliest, latest, photo, jpeg: await work.firm.owner.get(`/photos/${photo.id}/file`) };
}

async function sizeOf(jpeg) {
  const { format, width, height } = await sharp(jpeg).metadata();
  return `${format} ${width}x${height}`;
}

test('acceptance 6: a before photo stores its time, position and phase, and shows them in its pixels', async (t) => {
  const { photo, jpeg, position, earliest, latest } = await takeOne(t, {
    firm: { timeZone: 'Asia/Kolkata' },
    timeZone: 'America/Denver',
  });

  assert.equal(photo.phase, 'before');
  assert.ok(earliest <= Date.parse(photo.takenAt) && Date.parse(photo.takenAt) <= latest);
  assert.deepEqual([photo.lat, photo.lng, photo.accuracyM], [position.lat, position.lng, 15]);
  assert.deepEqual([photo.source, photo.stamped], ['browser', true]);
  assert.equal(photo.sha256, sha256Of(jpeg));

  const atTheSite = new Date(photo.takenAt).toLocaleString('sv', { timeZone: 'Asia/Kolkata' });
  const text = await readStamp(jpeg);
  for (const words of [
    'BEFORE',
    atTheSite,
    'UTC+05:30',
    position.lat.toFixed(5),
    position.lng.toFixed(5),
    '15 m',
    'North Plaza',
  ]) {
    assert.ok(text.includes(words), `"${words}" is not in: ${text}`);
  }

  assert.equal(await sizeOf(jpeg), 'jpeg 2048x1536');
  assert.equal(firstQuantiser(jpeg), 6);
  assert.ok(await isUpright(jpeg));
  assert.ok((await stampContrast(jpeg)) >= 4.5);
  const detail = await detailKept(jpeg, snow);
  assert.ok(detail >= LEAST_DETAIL, `Only ${detail} of the detail is left`);
});

test('the measure of detail fails a capture at the size of a screen that was scaled up', async () => {
  for (const screenWidth of [360, 1080, 1290]) {
    const capture = await sharp(snow).resize(screenWidth).png().toBuffer();
    const scaledUp = await sharp(capture).resize(2048, 1536).jpeg({ quality: 80 }).toBuffer();
    const detail = await detailKept(scaledUp, snow);
    assert.ok(detail < LEAST_DETAIL, `${screenWidth} px keeps ${detail}`);
  }
});

test('a portrait photo at night, on a dense screen, is sharp and shows a long site name whole', async (t) => {
  const camera = await testCard({ width: 1920, height: 2560, ground: 0 });
  const name = 'Riverside Business Park, Building Seven, Lower Ground Floor, Loading Dock East';
  const { jpeg } = await takeOne(t, { camera, site: { name }, context: { deviceScaleFactor: 2.625 } });

  assert.equal(await sizeOf(jpeg), 'jpeg 1536x2048');
  assert.ok(await isUpright(jpeg));
  assert.ok((await stampContrast(jpeg)) >= 4.5);
  assert.ok((await detailKept(jpeg, camera)) >= LEAST_DETAIL);
  assert.match((await readStamp(jpeg)).replace(/\s+/g, ' '), new RegExp(name));
});

test('with no position the stamp says so, and a small picture is not enlarged', async (t) => {
  const camera = await testCard({ width: 1280, height: 960 });
  const { photo, jpeg } = await takeOne(t, {
    camera,
    position: undefined,
    context: { permissions: ['camera'] },
    gps: 'Location is blocked, so photos will say “No GPS”.',
  });

  assert.equal(await sizeOf(jpeg), 'jpeg 1280x960');
  assert.deepEqual([photo.lat, photo.lng, photo.distanceM], [null, null, null]);
  const text = await readStamp(jpeg);
  assert.match(text, /No GPS/);
  assert.doesNotMatch(text, /\d\.\d{5}/);
});

test('a browser that cannot paint still sends the photo, and the server stamps the copy that it shows', async (t) => {
  const { page, firm, visit } = await atWork(stage, t);
  await page.evaluate(() => {
    const { createImageBitmap: decode } = globalThis;
    globalThis.createImageBitmap = (source) =>
      source instanceof Blob ? Promise.reject(new Error('Out of memory')) : decode(source);
  });
  await press(page, 'Take before photos');
  await shoot(page, 1);
  await press(page, 'Done');

  const [photo] = await receivedPhotos(firm.owner, visit);
  assert.equal(photo.stamped, false);
  assert.match(await readStamp(await firm.owner.get(`/photos/${photo.id}/display`)), /BEFORE.*North Plaza/s);
});
