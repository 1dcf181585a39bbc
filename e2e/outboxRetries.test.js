import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@proof/domain/time/localTime';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishVisit, shoot, wholeVisit } from './support/phone/crewWork.js';
import { MORNING, fieldDay, onSite } from './support/phone/fieldDay.js';
import { fileOf, isPhoto, isWrite, itemsOf, writesOf } from './support/phone/observe.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

test('retries come after 30 s, 2 min, 10 min and then hourly', async () => {
  const { phone, visitId, template } = await onSite(server);
  phone.faultFor = (request) => isWrite(request) && 'bad_gateway';
  await phone.work.tick(visitId, { itemId: template.items[0].id, done: true });
  await phone.settle();
  for (const [index, pause] of [30_000, 2 * MINUTE, 10 * MINUTE, HOUR, HOUR].entries()) {
    await phone.wait(pause - 1);
    assert.equal(writesOf(phone).length, index + 1);
    await phone.wait(1);
    assert.equal(writesOf(phone).length, index + 2);
  }
});

test('a 429 is tried again no sooner than the server asks', async () => {
  const { phone, visitId } = await onSite(server);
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
    const { phone, visitId } = await onSite(server);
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
  const { phone, visitId } = await onSite(server);
  phone.workspace.hintConnected(false);
  await shoot(phone, visitId);
  await phone.settle();
  assert.deepEqual(itemsOf(phone), []);
  assert.equal(phone.outbox.summary().online, true);
});

test('an upload that was cut or damaged gets an early try when another gets through', async () => {
  const { phone, visitId, read } = await onSite(server);
  const faults = ['cut', 'damage'];
  phone.faultFor = (request) => isPhoto(request) && faults.shift();
  for (let count = 0; count < 3; count++) await shoot(phone, visitId);
  await phone.settle();
  assert.equal(phone.requests.filter(isPhoto).length, 5);
  assert.equal((await read(visitId)).photos.length, 3);
});

test('an upload that is always cut falls back to the schedule', async () => {
  const { phone, visitId } = await onSite(server);
  phone.faultFor = (request) => isPhoto(request) && 'cut';
  await shoot(phone, visitId);
  await phone.settle();
  assert.equal(phone.requests.filter(isPhoto).length, 5);
  assert.equal(itemsOf(phone)[0].nextTryAt, phone.now() + 30_000);
});

for (const page of ['sign_in_page', 'sign_in_json', 'blocked_page']) {
  test(`a Wi-Fi ${page} is not an answer`, async () => {
    const { phone, visitId } = await onSite(server);
    phone.faultFor = () => page;
    await finishVisit(phone, visitId);
    await phone.settle();
    const { pendingCount, failedCount, online } = phone.outbox.summary();
    assert.deepEqual({ pendingCount, failedCount, online }, { pendingCount: 5, failedCount: 0, online: false });
    assert.equal(phone.work.visit(visitId).state, 'completed');
  });
}

test('a refused, a lost and a damaged item keep their place and hold up nothing else', async () => {
  const { phone, person, visitId, plan, read, template } = await onSite(server);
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
  const { phone, person, visitId, plan, read } = await onSite(server);
  const nextId = await plan([person]);
  await phone.sync();
  await finishVisit(phone, visitId);
  server.clock.advance(MINUTE);
  await phone.work.checkIn(nextId, AT_THE_SITE);
  phone.faultFor = ({ url }) => url.includes(visitId) && 'bad_gateway';
  await phone.wait(5 * MINUTE);
  assert.equal((await read(nextId)).state, 'in_progress');

  phone.faultFor = () => {};
  await phone.wait(HOUR);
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
