import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@proof/domain/time/localTime';
import { fieldWorkApi } from '../app/src/services/api/fieldWork.js';
import { signIn } from '../server/test/support/people.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishVisit, shoot, wholeVisit } from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';
import { simulatedPhone } from './support/phone/simulatedPhone.js';
import { virtualClock } from './support/phone/virtualClock.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

const isWrite = ({ method }) => method !== 'get';
const isPhoto = ({ url }) => url.endsWith('/photos');
const writesOf = (phone) => phone.requests.filter(isWrite);
const itemsOf = (phone) => phone.outbox.groups().flatMap(({ items }) => items);
const fileOf = ({ disk }, photoId) => [...disk.files.keys()].find((path) => path.includes(`work/${photoId}/`));

async function onSite() {
  const day = await fieldDay(server);
  const own = await day.phoneWithVisit();
  await own.phone.work.checkIn(own.visitId, AT_THE_SITE);
  await own.phone.settle();
  own.phone.requests.length = 0;
  return { ...day, ...own };
}

async function wait(phone, ms) {
  server.clock.advance(ms);
  await phone.settle();
}

test('a new site goes before its visit, events before photos, and the report last', async () => {
  const { phone, visitId } = await (await fieldDay(server)).phoneWithVisit();
  await phone.setOffline(true);
  await wholeVisit(phone, visitId);
  const site = await phone.work.addSiteHere({ name: 'Back yard', ...AT_THE_SITE });
  const quickId = await phone.work.startQuickVisit({ siteId: site.id, fix: AT_THE_SITE });
  await phone.setOffline(false);

  const names = { [visitId]: 'planned', [quickId]: 'quick' };
  const [first, second, ...rest] = writesOf(phone).map(({ url }) => url.replace(/[\w-]{36}/, (id) => names[id]));
  assert.deepEqual([first, second].sort(), ['/sites', '/visits/planned']);
  assert.deepEqual(rest, [
    '/visits/quick',
    '/visits/planned/photos',
    '/visits/planned/photos',
    '/visits/planned/report',
  ]);
});

test('photos go several at a time', async () => {
  const { phone, visitId } = await onSite();
  for (let count = 0; count < 6; count++) await shoot(phone, visitId);
  let release;
  const fourUnderWay = new Promise((resolve) => (release = resolve));
  phone.faultFor = (request) => {
    if (phone.requests.filter(isPhoto).length === 4) release();
    return isPhoto(request) && fourUnderWay;
  };
  await phone.settle();
  assert.deepEqual(itemsOf(phone), []);
});

test('retries come after 30 s, 2 min, 10 min and then hourly', async () => {
  const { phone, visitId, template } = await onSite();
  phone.faultFor = (request) => isWrite(request) && 'bad_gateway';
  await phone.work.tick(visitId, { itemId: template.items[0].id, done: true });
  await phone.settle();
  for (const [index, pause] of [30_000, 2 * MINUTE, 10 * MINUTE, HOUR, HOUR].entries()) {
    await wait(phone, pause - 1);
    assert.equal(writesOf(phone).length, index + 1);
    await wait(phone, 1);
    assert.equal(writesOf(phone).length, index + 2);
  }
});

test('a 429 is tried again no sooner than the server asks', async () => {
  const { phone, visitId } = await onSite();
  phone.faultFor = (request) => isWrite(request) && 'rate_limited';
  await shoot(phone, visitId);
  await phone.settle();
  assert.equal(itemsOf(phone)[0].nextTryAt, phone.now() + 45_000);
});

for (const [trigger, act] of Object.entries({
  reconnecting: (phone) => phone.workspace.hintConnected(true),
  'returning to the app': (phone) => phone.workspace.setInFront(true),
  '"Send now"': (phone) => phone.outbox.sendNow(),
})) {
  test(`${trigger} sends at once`, async () => {
    const { phone, visitId } = await onSite();
    phone.faultFor = () => 'bad_gateway';
    await shoot(phone, visitId);
    await phone.settle();
    phone.faultFor = () => {};
    act(phone);
    await phone.settle();
    assert.deepEqual(itemsOf(phone), []);
  });
}

test('the network hint never stops a try', async () => {
  const { phone, visitId } = await onSite();
  phone.workspace.hintConnected(false);
  await shoot(phone, visitId);
  await phone.settle();
  assert.deepEqual(itemsOf(phone), []);
  assert.equal(phone.outbox.summary().online, true);
});

test('an upload that was cut or damaged gets an early try when another gets through', async () => {
  const { phone, visitId, read } = await onSite();
  const faults = ['cut', 'damage'];
  phone.faultFor = (request) => isPhoto(request) && faults.shift();
  for (let count = 0; count < 3; count++) await shoot(phone, visitId);
  await phone.settle();
  assert.equal(phone.requests.filter(isPhoto).length, 5);
  assert.equal((await read(visitId)).photos.length, 3);
});

test('an upload that is always cut falls back to the schedule', async () => {
  const { phone, visitId } = await onSite();
  phone.faultFor = (request) => isPhoto(request) && 'cut';
  await shoot(phone, visitId);
  await phone.settle();
  assert.equal(phone.requests.filter(isPhoto).length, 5);
  assert.equal(itemsOf(phone)[0].nextTryAt, phone.now() + 30_000);
});

for (const page of ['sign_in_page', 'sign_in_json', 'blocked_page']) {
  test(`a Wi-Fi ${page} is not an answer`, async () => {
    const { phone, visitId } = await onSite();
    phone.faultFor = () => page;
    await finishVisit(phone, visitId);
    await phone.settle();
    const { pendingCount, failedCount, online } = phone.outbox.summary();
    assert.deepEqual({ pendingCount, failedCount, online }, { pendingCount: 5, failedCount: 0, online: false });
    assert.equal(phone.work.visit(visitId).state, 'completed');
  });
}

test('a refused, a lost and a damaged item keep their place and hold up nothing else', async () => {
  const { phone, person, visitId, plan, read, template } = await onSite();
  const nextId = await plan([person]);
  await phone.sync();
  await phone.work.tick(visitId, { itemId: template.items[1].id, done: true, note: 'Refuse me' });
  const [lost, damaged] = [await shoot(phone, visitId), await shoot(phone, visitId)];
  phone.disk.files.delete(fileOf(phone, lost));
  phone.disk.files.set(fileOf(phone, damaged), Buffer.from('Not what was hashed'));
  await finishVisit(phone, visitId);
  await wholeVisit(phone, nextId);
  phone.faultFor = ({ data }) => String(data).includes('Refuse me') && 'forbidden';
  await phone.settle();

  const failures = itemsOf(phone).map(({ status, error }) => `${status} ${error.code}`);
  assert.deepEqual(failures, ['failed forbidden', 'failed file_missing', 'failed file_damaged']);
  assert.deepEqual([(await read(visitId)).state, (await read(nextId)).photos.length], ['completed', 2]);

  phone.faultFor = () => {};
  await phone.outbox.retry([itemsOf(phone)[0].id]);
  await phone.outbox.discard([lost, damaged]);
  assert.deepEqual(itemsOf(phone), []);
  assert.equal((await read(visitId)).checklist[1].note, 'Refuse me');
});

test("a visit that the server keeps failing on does not hold up the next one's check-in", async () => {
  const { phone, person, visitId, plan, read } = await onSite();
  const nextId = await plan([person]);
  await phone.sync();
  await finishVisit(phone, visitId);
  server.clock.advance(MINUTE);
  await phone.work.checkIn(nextId, AT_THE_SITE);
  phone.faultFor = ({ url }) => url.includes(visitId) && 'bad_gateway';
  await wait(phone, 5 * MINUTE);
  assert.equal((await read(nextId)).state, 'in_progress');

  phone.faultFor = () => {};
  await wait(phone, HOUR);
  assert.deepEqual((await read(nextId)).flags, []);
});

test('a refused new site holds up only its own visit', async () => {
  const { phone, visitId } = await (await fieldDay(server)).phoneWithVisit();
  const site = await phone.work.addSiteHere({ name: 'Back yard', ...AT_THE_SITE });
  const quickId = await phone.work.startQuickVisit({ siteId: site.id, fix: AT_THE_SITE });
  // A change of clock keeps the departure out of the arrival's request.
  phone.skew = -5 * MINUTE;
  await phone.work.endUnfinished(quickId, 'The gate was locked');
  await wholeVisit(phone, visitId);
  phone.faultFor = ({ url }) => url === '/sites' && 'forbidden';
  await phone.settle();
  assert.deepEqual(
    phone.outbox.groups().map(({ id }) => id),
    [site.id, quickId],
  );
});

test('pending work cannot be discarded', async () => {
  const { phone, visitId } = await onSite();
  await phone.setOffline(true);
  await phone.outbox.discard([await shoot(phone, visitId)]);
  assert.equal(itemsOf(phone).length, 1);
});

test('a 401 pauses the queue until the same person signs in', async () => {
  const { phone, person, visitId, reportEmails } = await onSite();
  await person.post('/auth/sign-out');
  await finishVisit(phone, visitId);
  await wait(phone, 2 * HOUR);
  await wait(phone, 2 * HOUR);
  const { paused, pendingCount, failedCount } = phone.outbox.summary();
  assert.deepEqual({ paused, pendingCount, failedCount }, { paused: true, pendingCount: 5, failedCount: 0 });
  assert.equal(writesOf(phone).length, 1);

  phone.person = await signIn(server, person.email);
  await phone.restart();
  await phone.settle();
  assert.equal((await reportEmails()).length, 1);
});

test("a shared phone never shows or sends another person's work", async () => {
  const { phone, visitId, hire, read } = await onSite();
  await phone.setOffline(true);
  await finishVisit(phone, visitId);
  await phone.workspace.leave();
  await phone.workspace.close();

  const next = await simulatedPhone(server, await hire(), { disk: phone.disk });
  assert.deepEqual([next.work.visits(), itemsOf(next), writesOf(next)], [[], [], []]);

  phone.offline = false;
  await phone.restart();
  await phone.settle();
  assert.equal((await read(visitId)).photos.length, 2);
});

test('sent photos stay until the report has gone, and the visit never flickers meanwhile', async () => {
  const { phone, visitId, reportEmails } = await onSite();
  const photoIds = await finishVisit(phone, visitId);
  const shown = new Set();
  phone.workspace.subscribe(() => {
    const { state, photos, checklist } = phone.work.visit(visitId);
    shown.add([state, photos.length, checklist[0].done].join());
  });
  phone.faultFor = ({ url }) => url.endsWith('/report') && 'bad_gateway';
  await phone.settle();
  assert.ok(photoIds.every((id) => fileOf(phone, id)));

  phone.faultFor = () => {};
  await phone.outbox.sendNow();
  await phone.settle();
  assert.equal((await reportEmails()).length, 1);
  await wait(phone, MINUTE);
  assert.ok(!photoIds.some((id) => fileOf(phone, id)));
  assert.deepEqual([...shown], ['completed,2,true']);
});

test('a discarded photo is never sent, and one that may have arrived ends up hidden', async () => {
  const { phone, visitId, read, reportEmails } = await onSite();
  phone.faultFor = (request) => (isPhoto(request) ? 'drop_answer' : 'drop_request');
  const arrived = await shoot(phone, visitId);
  await phone.settle();
  const unsent = await shoot(phone, visitId);
  await phone.work.discardPhoto(visitId, arrived);
  await phone.work.discardPhoto(visitId, unsent);
  assert.deepEqual(phone.work.visit(visitId).photos, []);

  const kept = await finishVisit(phone, visitId);
  phone.faultFor = () => {};
  await phone.setOffline(false);
  const hiddenById = Object.fromEntries((await read(visitId)).photos.map(({ id, hidden }) => [id, hidden]));
  assert.deepEqual(hiddenById, { [arrived]: true, [kept[0]]: false, [kept[1]]: false });
  assert.equal((await reportEmails()).length, 1);
});

test('a slow upload that is still moving is not timed out, and a stalled one is', async () => {
  let now = 0;
  let request;
  const clock = virtualClock(() => now);
  const http = { request: (config) => new Promise(() => (request = config)) };
  const transfer = { signal: new AbortController().signal, onProgress() {} };
  fieldWorkApi({ http, clock }, {}).sendPhoto('visit', {}, [new Blob(['picture'])], transfer);

  for (let loaded = 1000; loaded < 100_000; loaded += 1000) {
    now += 50_000;
    clock.fireDue();
    request.onUploadProgress({ loaded, total: 100_000 });
  }
  assert.equal(request.signal.aborted, false);
  now += 3 * MINUTE;
  clock.fireDue();
  assert.equal(request.signal.aborted, true);
});
