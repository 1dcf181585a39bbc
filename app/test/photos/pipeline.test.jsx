// From the camera's file to the server's, through the real outbox, with no screens.
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio } from 'react-native';
import sharp from 'sharp';
import {
  detailKept,
  firstQuantiser,
  isUpright,
  LEAST_DETAIL,
  stampContrast,
  testCard,
} from '../../../e2e/support/testCard';
import { http } from '../../src/services/api/http';
import { runWorkshop } from '../../src/services/capture/runWorkshop';
import { shotFacts } from '../../src/services/capture/shotFacts';
import { filePart } from '../../src/services/device/filePart';
import { openFiles } from '../../src/services/device/files';
import { newId } from '../../src/services/device/ids';
import { keyValue } from '../../src/services/device/keyValue';
import { sha256OfBytes } from '../../src/services/device/sha256';
import StampEasel from '../../src/services/device/views/StampEasel';
import { createLocks } from '../../src/services/storage/locks';
import { openWorkspace } from '../../src/services/workspace/openWorkspace';
import { fakeDisk } from '../fakes/expo-file-system';
import { fakeManipulator, resetFake as freeNativeMemory } from '../fakes/expo-image-manipulator';
import { fakeViewShot } from '../fakes/react-native-view-shot';
import { createFirm } from '../support/company';
import { imagingCache, nativeCalls, writeToCache } from '../support/imaging';
import { serverForTests } from '../support/server';

const RATIOS = [1, 2, 2.625, 3];
const NEVER = new Promise(() => {});
const server = serverForTests();
const running = new Set();
let firm, crew, visit, large, small;

beforeAll(async () => {
  large = await testCard({ width: 2400, height: 3200 });
  small = await testCard({ width: 400, height: 300 });
});

beforeEach(async () => {
  jest.spyOn(globalThis, 'setTimeout');
  firm = await createFirm(server);
  crew = await firm.hire('Casey Crew');
  visit = await firm.checkIn(crew, await firm.plan({ crew }));
});

afterEach(() => {
  running.forEach((app) => app.kill());
  // The timers of a killed app die with it.
  setTimeout.mock.results.forEach(({ value }) => clearTimeout(value));
  jest.restoreAllMocks();
});

/** One run of the app. Once `diesAt(step)` is true of a native call, that call and all later ones never happen. */
async function startApp() {
  const app = { dead: false, diesAt: () => false };
  const death = new Promise((resolve) => {
    app.kill = () => {
      app.dead = true;
      running.delete(app);
      app.stopWorkshop();
      app.workspace.close();
      resolve();
    };
  });
  function step(name, work) {
    if (!app.dead && app.diesAt(name)) app.kill();
    return app.dead ? NEVER : work();
  }
  const mortal = (module) =>
    Object.fromEntries(
      Object.entries(module).map(([name, call]) => [name, (...args) => step(name, () => call(...args))]),
    );

  freeNativeMemory();
  nativeCalls.around = step;
  const clock = {
    now: Date.now,
    setTimeout: (work, ms) => setTimeout(work, ms),
    clearTimeout: (id) => clearTimeout(id),
  };
  const siblings = { exclusive: createLocks(), announce() {}, leave() {} };
  app.workspace = await openWorkspace({
    serverUrl: server.url,
    user: crew.user,
    company: crew.company,
    token: crew.token,
    device: {
      ...{ source: 'phone', clock, http, filePart, newId, sha256: sha256OfBytes, joinSiblings: () => siblings },
      keyValue: mortal(keyValue),
      openFiles: (root) => mortal(openFiles(root)),
    },
  });
  const { fieldWork, files, outbox, sync, idle } = app.workspace;
  if (!fieldWork.visit(visit.id)) await sync();

  const easel = createRef();
  render(<StampEasel ref={easel} />);
  app.stopWorkshop = runWorkshop({ fieldWork, files, easel: easel.current });
  running.add(app);

  app.shoot = (picture) => {
    const position = { lat: visit.site.lat, lng: visit.site.lng, accuracyM: 8, at: Date.now() };
    const facts = shotFacts({ shot: { phase: 'before' }, visit, company: crew.company, position });
    return Promise.race([death, fieldWork.addPhoto(visit.id, facts, writeToCache(picture, 'jpg'))]);
  };
  const developed = () =>
    new Promise((resolve) => {
      const check = () => fieldWork.drafts('photo').length === 0 && resolve();
      fieldWork.subscribe(check);
      check();
    });
  app.finish = () => Promise.race([death, developed().then(outbox.sendNow).then(idle)]);
  return app;
}

async function restart(app) {
  if (!app.dead) app.kill();
  await screen.unmountAsync();
  return startApp();
}

const received = async () => (await firm.owner.get(`/visits/${visit.id}`)).photos;

async function develop(picture) {
  const app = await startApp();
  const id = await app.shoot(picture);
  await app.finish();
  const photo = (await received()).find((one) => one.id === id);
  return { app, photo, jpeg: await firm.owner.get(`/photos/${id}/file`) };
}

describe.each(RATIOS)('at a pixel ratio of %d', (ratio) => {
  beforeEach(() => jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio));

  test('a photo that the sensor stored sideways is drawn upright, pixel for pixel, and encoded at 0.8', async () => {
    const sideways = await sharp(large).rotate(270).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }).toBuffer();
    const { app, photo, jpeg } = await develop(sideways);

    expect(fakeViewShot.captures()).toMatchObject([{ width: 1536, height: 2048 }]);
    expect(photo).toMatchObject({ width: 1536, height: 2048, stamped: true, source: 'phone' });
    expect(photo.sha256).toBe(createHash('sha256').update(jpeg).digest('hex'));
    expect(firstQuantiser(jpeg)).toBe(6);
    expect(await isUpright(jpeg)).toBe(true);
    expect(await stampContrast(jpeg)).toBeGreaterThan(4.5);
    expect(await detailKept(jpeg, large)).toBeGreaterThan(LEAST_DETAIL);

    const [{ local }] = app.workspace.fieldWork.visit(visit.id).photos;
    const thumbnail = await sharp(await app.workspace.files.bytes(local.thumbnailPath)).metadata();
    expect(thumbnail).toMatchObject({ width: 360, height: 480 });
    expect(fakeManipulator.heldCount()).toBe(0);
    expect(readdirSync(imagingCache())).toEqual([]);
    expect(fakeDisk.documents().filter((name) => name.endsWith('original.jpg'))).toEqual([]);
  });

  test('a kill at any step, and a purge of the cache, lose no photo that was shown as saved', async () => {
    let app = await startApp();
    const saved = [];
    const killedAt = [];
    for (let survived = false; !survived;) {
      let stepsLeft = killedAt.length;
      app.diesAt = (name) => stepsLeft-- === 0 && killedAt.push(name);
      const id = await app.shoot(small);
      await app.finish();
      survived = !app.dead;
      if (id) {
        saved.push(id);
        fakeDisk.purgeCache();
      }
      app = await restart(app);
      await app.finish();
      expect(app.workspace.fieldWork.visit(visit.id).unsent).toBe(0);
    }

    const photos = await received();
    expect(killedAt).toEqual(expect.arrayContaining(['keep', 'render', 'save', 'capture', 'bytes', 'remove']));
    expect(photos.map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
    expect(photos.length).toBeLessThanOrEqual(killedAt.length + 1);
    for (const photo of photos) expect(photo).toMatchObject({ stamped: true, width: 400, height: 300, accuracyM: 8 });
    expect(new Set(fakeViewShot.captures().map(({ width, height }) => `${width}x${height}`))).toEqual(
      new Set(['400x300']),
    );
  });
});

test.each([
  ['blank', 0],
  ['no picture', 0],
  ['no picture', 255],
  ['no text', 255],
  ['error', 255],
])('a capture that comes out as "%s" over a ground of %d is drawn again', async (fault, ground) => {
  const scene = sharp({
    create: { width: 800, height: 600, channels: 3, background: { r: ground, g: ground, b: ground } },
  });
  fakeViewShot.misbehave(fault);
  const { photo, jpeg } = await develop(await scene.jpeg().toBuffer());
  expect(photo.stamped).toBe(true);
  expect(await stampContrast(jpeg)).toBeGreaterThan(4.5);
  expect((await sharp(jpeg).raw().toBuffer())[2]).toBeCloseTo(ground, -1);
});

test('after two blank captures the photo goes unstamped, and the server stamps the copy that it shows', async () => {
  fakeViewShot.misbehave('blank', 'blank');
  const { photo, jpeg } = await develop(large);
  expect(photo).toMatchObject({ stamped: false, width: 1536, height: 2048 });
  expect(await isUpright(jpeg)).toBe(true);
  expect(await stampContrast(jpeg)).toBeLessThan(1.1);
  expect(await stampContrast(await firm.owner.get(`/photos/${photo.id}/display`))).toBeGreaterThan(4.5);
});

test('a picture that crashes the app each time it is opened is sent as the camera gave it', async () => {
  let app = await startApp();
  const crash = (name) => name === 'render';
  app.diesAt = crash;
  const id = await app.shoot(small);
  let crashes = 0;
  for (await app.finish(); app.dead; await app.finish()) {
    crashes += 1;
    app = await restart(app);
    app.diesAt = crash;
  }
  expect(crashes).toBe(4);
  expect(await received()).toMatchObject([{ id, stamped: false }]);
  expect(small.equals(await firm.owner.get(`/photos/${id}/file`))).toBe(true);
});

test('a burst of large photos is developed one at a time, within the memory of a small phone', async () => {
  const app = await startApp();
  for (let count = 0; count < 3; count += 1) await app.shoot(large);
  await app.finish();
  expect((await received()).map(({ stamped }) => stamped)).toEqual([true, true, true]);
  expect(fakeViewShot.captures()).toHaveLength(3);
});
