// The outbox over the phone's own storage, files, network hints and background task.
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';
import { openFiles } from '../../src/services/device/files';
import { sha256OfBytes } from '../../src/services/device/sha256';
import { loadSession } from '../../src/services/session/storedSession';
import '../../src/services/workspace/backgroundSending';
import { openOnDevice } from '../../src/services/workspace/openOnDevice';
import { fakeStorage } from '../fakes/@react-native-async-storage/async-storage';
import { probesOutsideHost } from '../fakes/@react-native-community/netinfo';
import { runBackgroundTasks } from '../fakes/expo-background-task';
import { fakeDisk } from '../fakes/expo-file-system';
import { goTo, gone, openApp, press, reopenApp, screenText, see, signIn, until } from '../support/app';
import { createFirm } from '../support/company';
import { network } from '../support/network';
import { serverForTests } from '../support/server';

const server = serverForTests();
let firm, crew, visit;

const stored = () => firm.owner.get(`/visits/${visit.id}`);

/** Records a check-in and a photo through a second copy of the open workspace, as the background task would hold. */
async function workOffline() {
  network.airplane(true);
  const { serverUrl, token, me } = await loadSession();
  const workspace = await openOnDevice({ serverUrl, token, ...me });
  const { fieldWork, files } = workspace;
  await fieldWork.checkIn(visit.id, { lat: visit.site.lat, lng: visit.site.lng, accuracyM: 10 });

  const canvas = { width: 64, height: 48, channels: 3, background: 'teal' };
  const bytes = new Uint8Array(await sharp({ create: canvas }).jpeg().toBuffer());
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write(bytes);
  const id = await fieldWork.addPhoto(visit.id, { phase: 'before', takenAt: new Date().toISOString() }, shot.uri);
  const { path } = fieldWork.drafts('photo')[0].payload;
  await fieldWork.finishPhoto(id, { path, thumbnailPath: path, sha256: await sha256OfBytes(bytes), stamped: false });
  const uri = await files.uri(path);
  await workspace.close();
  return uri;
}

beforeEach(async () => {
  firm = await createFirm(server);
  crew = await firm.hire('Casey Crew');
  visit = await firm.plan({ crew });
  await openApp(server, crew);
  await see('North Plaza');
  await screen.unmountAsync();
});

test('the queue outlives a purged cache and an update, and the background task sends it', async () => {
  await workOffline();
  fakeDisk.purgeCache();
  fakeDisk.moveContainer();
  network.airplane(false);
  await runBackgroundTasks();

  expect(await stored()).toMatchObject({ state: 'in_progress', photos: [{ phase: 'before', source: 'phone' }] });
  expect(probesOutsideHost()).toBe(false);
});

test('the queue is rebuilt, with no network, after AsyncStorage is wiped', async () => {
  await workOffline();
  fakeStorage.wipe();
  await openApp(server);
  await see('No connection · 2 items pending');
  network.airplane(false);
  await until(async () => expect((await stored()).photos).toHaveLength(1));
});

test('files that a power cut left unreadable stop neither the app nor the queue', async () => {
  await workOffline();
  for (const name of fakeDisk.documents().filter((path) => !path.endsWith('.jpg'))) {
    new File(Paths.document, name).write(Uint8Array.of(0x7b, 0xc3));
  }
  network.airplane(false);
  await openApp(server);
  await see('North Plaza');
  await until(async () => expect((await stored()).photos).toHaveLength(1));
});

test('moving a photo in again, as the start after a kill does, keeps it', async () => {
  const files = openFiles('workspace');
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write('picture');
  await files.keep(shot.uri, 'original.jpg');
  await expect(files.keep(shot.uri, 'original.jpg')).rejects.toThrow();
  expect(await files.readText('original.jpg')).toBe('picture');
});

test('a photo whose file is gone fails in plain words, and is discarded only after a question', async () => {
  new File(await workOffline()).delete();
  await openApp(server);
  await press('No connection · 2 items pending');
  await see('Send now');
  network.airplane(false);
  await see('Its file is no longer on this device.');
  expect(screenText()).not.toContain('All sent');

  await press('Discard: 1 photo');
  await see('Discard this work?');
  await press('Discard');
  await see('All sent');
  expect((await stored()).state).toBe('in_progress');
});

test("signing out warns, keeps the queue from the next person, and sends it at its owner's return", async () => {
  await workOffline();
  await openApp(server);
  await see('No connection · 2 items pending');
  await goTo('Sign out');
  await see('2 items have not been sent');
  await press('Sign out anyway');
  await see('Send code');
  network.airplane(false);

  await signIn(server, (await firm.hire('Robin Relief')).email);
  await see('No visits today');
  await gone(/pending/);
  await reopenApp();
  await see('No visits today');
  expect((await stored()).state).toBe('scheduled');

  await goTo('Sign out');
  await signIn(server, crew.email);
  await until(async () => expect((await stored()).photos).toHaveLength(1));
});
