// A phone records a visit offline while something changes on the server. The evidence must survive each change.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@proof/domain/time/localTime';
import { PLAZA } from '../server/test/support/records.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishVisit, shoot, wholeVisit } from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';
import { onDisk } from './support/phone/memoryDisk.js';
import { simulatedPhone } from './support/phone/simulatedPhone.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

const idsOf = (photos) => photos.map(({ id }) => id).sort();

async function offlinePhone() {
  const day = await fieldDay(server);
  const { phone, person, visitId } = await day.phoneWithVisit();
  await phone.setOffline(true);
  return { ...day, phone, person, visitId };
}

async function twoOfflinePhones() {
  const day = await fieldDay(server);
  const crew = [await day.hire(), await day.hire()];
  const visitId = await day.plan(crew);
  const phones = await Promise.all(crew.map((person) => simulatedPhone(server, person)));
  for (const phone of phones) {
    await phone.setOffline(true);
    await phone.work.checkIn(visitId, AT_THE_SITE);
  }
  return { ...day, visitId, phones };
}

async function handIn(phone) {
  await phone.setOffline(false);
  assert.deepEqual(phone.outbox.groups(), []);
}

async function assertProved({ read, reportEmails, visitId }, photoIds) {
  assert.equal((await reportEmails()).length, 1);
  const visit = await read(visitId);
  assert.equal(visit.state, 'completed');
  assert.deepEqual(idsOf(visit.photos), [...photoIds].sort());
  return visit;
}

async function assertHeldUntilReleased(day, photoIds) {
  const held = await day.read(day.visitId);
  assert.ok(held.flags.includes('held'));
  assert.equal(held.checkIn, null);
  assert.deepEqual(await day.reportEmails(), []);
  await day.owner.post(`/visits/${day.visitId}/release`);
  await assertProved(day, photoIds);
}

test('the visit became missed: a check-in made in time overturns it', async () => {
  const day = await offlinePhone();
  const photoIds = await wholeVisit(day.phone, day.visitId);
  server.clock.advance(6 * HOUR);
  assert.equal((await day.read(day.visitId)).state, 'missed');
  await handIn(day.phone);
  assert.deepEqual((await assertProved(day, photoIds)).flags, ['synced_late']);
});

test("a note written offline does not undo a colleague's tick", async () => {
  const day = await twoOfflinePhones();
  const [ticker, writer] = day.phones;
  const [bins, lobby] = day.template.items.map(({ id }) => id);
  await ticker.work.tick(day.visitId, { itemId: bins, done: true });
  server.clock.advance(MINUTE);
  await writer.work.tick(day.visitId, { itemId: bins, note: 'One lid is broken' });
  await writer.work.tick(day.visitId, { itemId: lobby, done: true });
  await writer.work.tick(day.visitId, { itemId: lobby, note: 'Still wet' });
  for (const phone of day.phones) await handIn(phone);
  assert.deepEqual(
    (await day.read(day.visitId)).checklist.map(({ done, note }) => `${done} ${note}`),
    ['true One lid is broken', 'true Still wet'],
  );
});

test('the visit was cancelled', async () => {
  const day = await offlinePhone();
  const photoIds = await wholeVisit(day.phone, day.visitId);
  await day.owner.put(`/visits/${day.visitId}`, { state: 'cancelled' });
  await handIn(day.phone);
  await day.phone.restart();
  assert.equal(day.phone.work.visit(day.visitId).state, 'cancelled');
  assert.deepEqual(day.phone.outbox.summary().heldAt, ['North Plaza']);
  await day.phone.outbox.dismissHeld();
  await day.phone.restart();
  assert.deepEqual(day.phone.outbox.summary().heldAt, []);
  await assertHeldUntilReleased(day, photoIds);
});

test('the site was deleted', async () => {
  const day = await offlinePhone();
  const photoIds = await wholeVisit(day.phone, day.visitId);
  await day.owner.delete(`/sites/${day.site.id}`);
  await handIn(day.phone);
  await assertHeldUntilReleased(day, photoIds);
});

test('the site of a Quick Check-In was deleted', async () => {
  const day = await offlinePhone();
  await day.owner.delete(`/sites/${day.site.id}`);
  const visitId = await day.phone.work.startQuickVisit({ siteId: day.site.id, fix: AT_THE_SITE });
  const photoIds = await finishVisit(day.phone, visitId);
  await handIn(day.phone);
  await assertProved({ ...day, visitId }, photoIds);
});

for (const [change, fields] of [
  ['was moved', { lat: PLAZA.lat + 0.02, lng: PLAZA.lng }],
  ['was given a smaller radius', { radiusM: 50 }],
]) {
  test(`the site ${change}: no reason is demanded afterwards, and the check-in is flagged`, async () => {
    const day = await offlinePhone();
    const photoIds = await wholeVisit(day.phone, day.visitId, { ...AT_THE_SITE, lat: PLAZA.lat + 0.001 });
    await day.owner.patch(`/sites/${day.site.id}`, fields);
    await handIn(day.phone);
    assert.ok((await assertProved(day, photoIds)).flags.includes('check_in_unverified'));
  });
}

test('the template was edited', async () => {
  const day = await offlinePhone();
  await day.phone.work.checkIn(day.visitId, AT_THE_SITE);
  const linked = await shoot(day.phone, day.visitId, { itemId: day.template.items[1].id, pairedWith: randomUUID() });
  const photoIds = [linked, ...(await finishVisit(day.phone, day.visitId))];
  const items = [{ label: 'Polish the brass', required: true, needsPhoto: true }];
  await day.owner.patch(`/templates/${day.template.id}`, { items });
  await handIn(day.phone);
  const { checklist } = await assertProved(day, photoIds);
  assert.ok(checklist.find(({ label }) => label === 'Empty the bins').done);
});

test('the person was unassigned: the work is held, and then the visit leaves the phone', async () => {
  const day = await offlinePhone();
  const photoIds = await wholeVisit(day.phone, day.visitId);
  await day.owner.put(`/visits/${day.visitId}`, { crewIds: [(await day.hire()).id] });
  await handIn(day.phone);
  assert.deepEqual(day.phone.work.visits(), []);
  assert.ok(!onDisk(day.phone).includes(day.visitId));
  assert.ok(!onDisk(day.phone).includes('Gate code'));
  await assertHeldUntilReleased(day, photoIds);
});

test('the person was deactivated: the phone hands in its queue and keeps nothing', async () => {
  const day = await offlinePhone();
  await day.phone.workspace.screenCache.write('history', ['North Plaza']);
  const photoIds = await wholeVisit(day.phone, day.visitId);
  await day.owner.patch(`/users/${day.person.id}`, { active: false });
  server.clock.advance(6 * DAY);
  await handIn(day.phone);
  assert.equal(onDisk(day.phone), '[]');
  await assertHeldUntilReleased(day, photoIds);
});

test('the person was deactivated over 7 days ago: the unsent work stays on the phone', async () => {
  const day = await offlinePhone();
  await wholeVisit(day.phone, day.visitId);
  const { unsentCount } = day.phone.outbox.summary();
  await day.owner.patch(`/users/${day.person.id}`, { active: false });
  server.clock.advance(8 * DAY);
  await day.phone.setOffline(false);
  await day.phone.restart();
  await day.phone.settle();
  assert.equal(day.phone.outbox.summary().unsentCount, unsentCount);
  assert.ok(!onDisk(day.phone).includes('Gate code'));

  await day.owner.patch(`/users/${day.person.id}`, { active: true });
  await day.phone.outbox.retry(day.phone.outbox.groups().flatMap(({ items }) => items.map(({ id }) => id)));
  await day.phone.outbox.sendNow();
  await handIn(day.phone);
});

test("a colleague's phone ticked the same list: both ticks stand, and the later change of one item wins", async () => {
  const { phones, visitId, read, template } = await twoOfflinePhones();
  const [bins, lobby] = template.items.map(({ id }) => id);
  await phones[0].work.tick(visitId, { itemId: bins, done: true });
  await phones[0].work.tick(visitId, { itemId: lobby, done: false, note: 'Locked' });
  server.clock.advance(MINUTE);
  await phones[1].work.tick(visitId, { itemId: lobby, done: true, note: 'Got the key' });
  await handIn(phones[1]);
  await handIn(phones[0]);
  await phones[1].sync();

  const expected = [
    [true, null],
    [true, 'Got the key'],
  ];
  for (const visit of [await read(visitId), ...phones.map(({ work }) => work.visit(visitId))]) {
    assert.deepEqual(
      visit.checklist.map(({ done, note }) => [done, note]),
      expected,
    );
  }
});

test("a colleague's phone checked out first: both people's work is kept, under one email", async () => {
  const day = await twoOfflinePhones();
  const first = await finishVisit(day.phones[0], day.visitId);
  await handIn(day.phones[0]);
  assert.equal((await day.reportEmails()).length, 1);
  server.clock.advance(20 * MINUTE);
  const second = await finishVisit(day.phones[1], day.visitId);
  await handIn(day.phones[1]);
  const { attendance } = await assertProved(day, [...first, ...second]);
  assert.equal(attendance.filter(({ checkIn, checkOut }) => checkIn && checkOut).length, 2);
});

test('two phones together passed 60 photos', async () => {
  const day = await twoOfflinePhones();
  const photoIds = [];
  for (const phone of day.phones) {
    for (let count = 0; count < 33; count++) photoIds.push(await shoot(phone, day.visitId));
    photoIds.push(...(await finishVisit(phone, day.visitId)));
  }
  for (const phone of day.phones) await handIn(phone);
  assert.equal((await assertProved(day, photoIds)).photos.length, 70);
});

for (const [wrong, skew] of [
  ['an hour slow', -HOUR],
  ['an hour fast', HOUR],
]) {
  test(`the phone's clock was ${wrong}`, async () => {
    const day = await offlinePhone();
    day.phone.skew = skew;
    const photoIds = await wholeVisit(day.phone, day.visitId);
    await handIn(day.phone);
    assert.deepEqual((await assertProved(day, photoIds)).flags, ['clock_mismatch']);
  });
}

test("the phone's clock was put back mid-visit, and an answer was lost", async () => {
  const day = await offlinePhone();
  const { phone, visitId } = day;
  const itemId = day.template.items[1].id;
  phone.skew = HOUR;
  await phone.work.checkIn(visitId, AT_THE_SITE);
  await phone.work.tick(visitId, { itemId, done: true });
  const early = await shoot(phone, visitId);
  phone.skew = 0;
  await phone.work.tick(visitId, { itemId, done: false });
  const photoIds = [early, ...(await finishVisit(phone, visitId))];

  const lost = new Set();
  phone.faultFor = ({ method, data }) => method === 'put' && !lost.has(data) && lost.add(data) && 'drop_answer';
  await handIn(phone);
  const visit = await assertProved(day, photoIds);
  assert.deepEqual(visit.flags, ['clock_mismatch']);
  assert.equal(visit.checklist[1].done, false);
});
