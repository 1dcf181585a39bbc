import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@proof/domain/time/localTime';
import { fieldWorkApi } from '../app/src/services/api/fieldWork.js';
import { signIn } from '../server/test/support/people.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishVisit, shoot, wholeVisit } from './support/phone/crewWork.js';
import { MORNING, fieldDay, onSite } from './support/phone/fieldDay.js';
import { fileOf, isPhoto, itemsOf, writesOf } from './support/phone/observe.js';
import { simulatedPhone } from './support/phone/simulatedPhone.js';
import { virtualClock } from './support/phone/virtualClock.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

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
  const { phone, visitId } = await onSite(server);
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

test('pending work cannot be discarded', async () => {
  const { phone, visitId } = await onSite(server);
  await phone.setOffline(true);
  await phone.outbox.discard([await shoot(phone, visitId)]);
  assert.equal(itemsOf(phone).length, 1);
});

test('a 401 pauses the queue until the same person signs in', async () => {
  const { phone, person, visitId, reportEmails } = await onSite(server);
  await person.post('/auth/sign-out');
  await finishVisit(phone, visitId);
  await phone.wait(2 * HOUR);
  await phone.wait(2 * HOUR);
  const { paused, pendingCount, failedCount } = phone.outbox.summary();
  assert.deepEqual({ paused, pendingCount, failedCount }, { paused: true, pendingCount: 5, failedCount: 0 });
  assert.equal(writesOf(phone).length, 1);

  phone.person = await signIn(server, person.email);
  await phone.restart();
  await phone.settle();
  assert.equal((await reportEmails()).length, 1);
});

test("a shared phone never shows or sends another person's work", async () => {
  const { phone, visitId, hire, read } = await onSite(server);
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
  const { phone, visitId, reportEmails } = await onSite(server);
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
  await phone.wait(MINUTE);
  assert.ok(!photoIds.some((id) => fileOf(phone, id)));
  assert.deepEqual([...shown], ['completed,2,true']);
});

test('a discarded photo is never sent, and one that may have arrived ends up hidden', async () => {
  const { phone, visitId, read, reportEmails } = await onSite(server);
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
