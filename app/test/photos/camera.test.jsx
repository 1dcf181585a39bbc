import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { fakeCamera } from '../fakes/expo-camera';
import { fakeDisk } from '../fakes/expo-file-system';
import { fakeLocation } from '../fakes/expo-location';
import { fakeViewShot } from '../fakes/react-native-view-shot';
import { control, fill, gone, openApp, press, see, until } from '../support/app';
import { createFirm } from '../support/company';
import { nativeCalls } from '../support/imaging';
import { serverForTests } from '../support/server';

const server = serverForTests();

async function atWork({ items, timeZone, prepare } = {}) {
  const firm = await createFirm(server, { timeZone });
  const crew = await firm.hire('Casey Crew');
  const template = items ? await firm.owner.post('/templates', { name: 'With photos', items }) : firm.template;
  const visit = await firm.checkIn(crew, await firm.plan({ crew, templateId: template.id }));
  await prepare?.({ firm, crew, visit });
  await openApp(server, crew);
  await press('North Plaza');

  const current = () => firm.owner.get(`/visits/${visit.id}`);
  const received = (count) =>
    until(async () => {
      const { photos } = await current();
      expect(photos).toHaveLength(count);
      return photos.sort((one, other) => one.takenAt.localeCompare(other.takenAt));
    });
  return { crew, current, received, here: { lat: visit.site.lat + 0.0003, lng: visit.site.lng, accuracyM: 12 } };
}

async function shoot(number) {
  await press('Take photo');
  await see(`${number} of 60`);
}

async function appGoes(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const isLive = (index) => results[index].value.remove.mock.calls.length === 0;
  const listeners = calls.filter(([event], index) => event === 'change' && isLive(index));
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

const expectDisabled = (name) => until(() => expect(control(name)).toBeDisabled());
const lastStamp = () => fakeViewShot.captures().at(-1).texts;

test('acceptance 6: a before photo stores its time, position and phase, and its overlay shows the date and time', async () => {
  const { received, here } = await atWork({ timeZone: 'Asia/Kolkata' });
  fakeLocation.moveTo(here);
  await press('Take before photos');
  await see('GPS ±12 m');
  const earliest = Date.now();
  await shoot(1);
  const latest = Date.now();

  const [photo] = await received(1);
  expect(photo).toMatchObject({ ...here, phase: 'before', stamped: true, source: 'phone' });
  expect(Date.parse(photo.takenAt)).toBeGreaterThanOrEqual(earliest);
  expect(Date.parse(photo.takenAt)).toBeLessThanOrEqual(latest);
  expect(lastStamp()).toEqual([
    `BEFORE · ${new Date(photo.takenAt).toLocaleString('sv', { timeZone: 'Asia/Kolkata' })} UTC+05:30`,
    `${here.lat.toFixed(5)}, ${here.lng.toFixed(5)} ±12 m`,
    'North Plaza',
  ]);

  await press('Torch');
  await until(() => expect(screen.getByTestId('camera-preview').props.torch).toBe(true));
});

test('the shutter never waits for a fix: the stamp says that there is none, or how old it is, or takes a late one', async () => {
  const { current, received, here } = await atWork();
  await press('Take before photos');
  await shoot(1);
  await press('Done');
  expect((await received(1))[0]).toMatchObject({ lat: null, lng: null });
  expect(lastStamp()[1]).toBe('No GPS');

  fakeLocation.remember({ ...here, ageS: 600 });
  await press('Take during photos');
  // The remembered position shows nowhere on screen, so it is given time to arrive once the watch has begun.
  await until(() => expect(fakeLocation.watchCount()).toBe(1));
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await shoot(2);
  await press('Done');
  expect((await received(2))[1].fixAgeS).toBeGreaterThanOrEqual(600);
  expect(lastStamp()[1]).toMatch(/±12 m · fix 1\d min old$/);

  await press('Take after photos');
  await shoot(3);
  fakeLocation.moveTo({ ...here, accuracyM: 5, mocked: true });
  expect((await received(3))[2]).toMatchObject({ accuracyM: 5, fixAgeS: 0 });
  // Only Android says whether a position is simulated.
  const android = Platform.OS === 'android';
  expect(lastStamp()[1].endsWith('simulated position')).toBe(android);
  expect((await current()).flags.includes('mock_location')).toBe(android);
});

test('camera and location run only while the camera is on screen and the app is in front', async () => {
  await atWork();
  const expectRunning = (count) =>
    until(() => expect([fakeCamera.previewCount(), fakeLocation.watchCount()]).toEqual([count, count]));
  await see('Optional');
  await expectRunning(0);
  await press('Take before photos');
  await expectRunning(1);
  await appGoes('background');
  await expectRunning(0);
  await appGoes('active');
  await shoot(1);
  await press('Open the last photo');
  await expectRunning(0);
  await press('Close');
  await expectRunning(1);

  // Done, pressed while a shot is still on its way to the disk, waits for it.
  await press('Take photo');
  await press('Done');
  await see('2 photos');
  await expectRunning(0);
  expect(fakeLocation.timesAsked()).toBe(1);
});

test('a camera that does not start, or hangs, says so and comes back', async () => {
  await atWork();
  fakeCamera.breakDown();
  await press('Take before photos');
  await see(/^The camera did not start/);
  await expectDisabled('Take photo');
  fakeCamera.breakDown(false);
  await press('Try again');
  await shoot(1);

  fakeCamera.hangOnce();
  await press('Take photo');
  await see('The camera gave no picture. Take it again.');
  await shoot(2);
  await gone('The camera gave no picture. Take it again.');
});

test('Done, pressed while a shot is being taken, waits for the photo to be saved', async () => {
  const { received, here } = await atWork();
  fakeLocation.moveTo(here);
  await press('Take before photos');
  await see('GPS ±12 m');
  const { around } = nativeCalls;
  let finishShot;
  const held = new Promise((resolve) => (finishShot = resolve));
  nativeCalls.around = (_name, work) => held.then(work);
  await press('Take photo');
  await press('Done');
  nativeCalls.around = around;
  expect(fakeCamera.previewCount()).toBe(1);

  finishShot();
  await see('Before · 1');
  expect(await received(1)).toMatchObject([{ phase: 'before' }]);
});

test('a permission that was given for one time is asked for again', async () => {
  fakeCamera.lapse();
  await atWork();
  await press('Take before photos');
  await shoot(1);
});

test('a denied camera, approximate location and a full phone are each explained', async () => {
  const { here } = await atWork();
  fakeCamera.permit(false);
  await press('Take before photos');
  await see('The camera is blocked');
  await press('Done');
  await gone('0 of 60');
  await expectDisabled('Take before photos');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await appGoes('background');
  fakeCamera.permit(true);
  fakeLocation.permit('approximate');
  fakeLocation.moveTo(here);
  await appGoes('active');
  await press('Take before photos');
  await see(/only your approximate location/);
  await see('GPS ±2.0 km');

  fakeDisk.leaveFree(20_000_000);
  await shoot(1);
  await see(/almost full/);
  fakeDisk.leaveFree(0);
  await press('Take photo');
  await see(/^That photo was not saved/);
  await see('1 of 60');
  fakeDisk.leaveFree(8e9);
});

test('the last of the 60 places is kept for the after photo, and thumbnails never reach the disk', async () => {
  const { crew } = await atWork({
    async prepare({ firm, crew: person, visit }) {
      for (let count = 0; count < 58; count += 1) await firm.uploadPhoto(person, visit, { phase: 'before' });
    },
  });
  await until(() => expect(screen.getAllByTestId('picture')).toHaveLength(58));
  for (const { props } of screen.getAllByTestId('picture')) {
    expect(props).toMatchObject({ cachePolicy: 'memory', source: { uri: expect.stringMatching(/\/thumbnail$/) } });
    expect(props.source.headers.Authorization).toMatch(/^Bearer /);
    expect(props.source.uri).not.toContain(crew.token);
  }

  await press('Take during photos');
  await shoot(59);
  await see(/kept for photos that check-out still needs/);
  await expectDisabled('Take photo');
  await press('After');
  await shoot(60);
  await see(/has its 60 photos/);
  await expectDisabled('Take photo');
});

test('a photo shot from a task is linked to it, and discarding the photo unticks the task', async () => {
  const { current, received, here } = await atWork({
    items: [{ label: 'Empty the bins', required: true, needsPhoto: true }],
  });
  const expectTask = (state) => until(async () => expect((await current()).checklist[0]).toMatchObject(state));
  fakeLocation.moveTo(here);
  await press('Checklist');
  await press(/photo.*Empty the bins/i);
  await see('For: Empty the bins');
  await shoot(1);
  await press('Done');
  await gone('For: Empty the bins');
  const [photo] = await received(1);
  await press('Empty the bins');
  await expectTask({ done: true, photoIds: [photo.id] });

  await press('Photos');
  await press(/^\w+ photo at/);
  await press('Caption');
  await fill('Caption', 'Bin store');
  await press('Save');
  await gone('Describe this photo');
  await press('Discard');
  await press('Discard photo');
  await expectTask({ done: false, photoIds: [] });
  await until(async () => expect((await current()).photos).toMatchObject([{ hidden: true, caption: 'Bin store' }]));
});

test('a before photo is laid over the viewfinder, and the gallery pairs it with the after that matched it', async () => {
  const { received, here } = await atWork();
  fakeLocation.moveTo(here);
  await press('Take before photos');
  await shoot(1);
  await shoot(2);
  await press('After');
  await press('Match');
  await press('Match before photo 2');
  await until(() => expect(screen.getByTestId('framing-guide')).toHaveStyle({ opacity: 0.4 }));
  await shoot(3);
  await press('Done');

  await see(/^Before and after/);
  const [, second, after] = await received(3);
  expect(after).toMatchObject({ phase: 'after', pairedWith: second.id });
});
