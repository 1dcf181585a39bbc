import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@proof/domain/time/localTime';
import { sha256Of } from '../server/test/support/jpeg.js';
import { addTemplate } from '../server/test/support/records.js';
import { startTestServer } from '../server/test/support/testServer.js';
import {
  AT_THE_SITE,
  finishDrafts,
  finishVisit,
  pressShutter,
  shoot,
  uniqueJpeg,
  wholeVisit,
} from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';
import { onDisk } from './support/phone/memoryDisk.js';
import { Killed, simulatedPhone } from './support/phone/simulatedPhone.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

const MEGABYTE = 1024 * 1024;
const keyBytes = ({ disk }) => [...disk.values].map((entry) => Buffer.byteLength(entry.join('')));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test('a cold start with no network has the next 7 days, with sites, notes and checklists', async () => {
  const day = await fieldDay(server);
  const person = await day.hire();
  const inDays = (days) =>
    day.plan([person], { scheduledAt: new Date(server.clock.now().getTime() + days * DAY).toISOString() });
  const [today, nextWeek, later] = [await inDays(0), await inDays(7), await inDays(12)];
  const phone = await simulatedPhone(server, person);
  phone.offline = true;
  await phone.restart();
  await phone.workspace.loadSetup();

  assert.deepEqual(
    phone.work
      .visits()
      .map(({ id }) => id)
      .sort(),
    [today, nextWeek].sort(),
  );
  assert.equal(phone.work.visit(nextWeek).site.notes, 'Gate code 4471');
  assert.equal(phone.work.visit(nextWeek).checklist.length, 2);
  assert.deepEqual([phone.work.sites().length, phone.work.templates().length], [1, 1]);

  server.clock.advance(6 * DAY);
  await phone.setOffline(false);
  assert.deepEqual(
    phone.work
      .visits()
      .map(({ id }) => id)
      .sort(),
    [nextWeek, later].sort(),
  );
});

test("a week offline fits Android's AsyncStorage beside 10,000 sites, and a tick costs the same at its end", async () => {
  const day = await fieldDay(server);
  const rows = Array.from(
    { length: 9999 },
    (_, n) => `Site ${n},${n} Long Avenue of the Americas,Big Client,41.8,-87.6`,
  );
  const csv = ['name,address,client,latitude,longitude', ...rows].join('\n');
  await day.owner.post('/sites/import', csv, { headers: { 'content-type': 'text/csv' } });
  const items = Array.from({ length: 20 }, (_, n) => ({
    label: `Task ${n} of the round`,
    required: true,
    needsPhoto: false,
  }));
  const template = await addTemplate(day.owner, { items });
  const phone = await simulatedPhone(server, await day.hire());
  await phone.setOffline(true);
  for (let n = 0; n < 30; n++) await phone.workspace.screenCache.write(`screen ${n}`, 'ñ'.repeat(100_000));
  assert.equal(phone.work.sites().length, 10_000);

  const tickCosts = [];
  for (let n = 0; n < 50; n++) {
    server.clock.advance((7 * DAY) / 50);
    const visitId = await phone.work.startQuickVisit({
      siteId: day.site.id,
      templateId: template.id,
      fix: AT_THE_SITE,
    });
    const others = phone.work.visits().filter(({ id }) => id !== visitId);
    phone.writes.length = 0;
    await phone.work.tick(visitId, { itemId: template.items[0].id, done: true });
    tickCosts.push(phone.writes.map(([operation, , text]) => `${operation} ${text.length}`).join());
    assert.ok(
      others.every((visit) => phone.work.visit(visit.id) === visit),
      'A tick worked out another visit again',
    );
    for (let shot = 0; shot < 18; shot++) await shoot(phone, visitId, { caption: 'The lobby, from the lifts' });
    await finishVisit(phone, visitId);
    await phone.settle();
  }

  assert.equal(phone.outbox.summary().pendingCount, 50 * (20 + 20 + 3));
  assert.equal(new Set(tickCosts).size, 1);
  assert.ok(sum(keyBytes(phone)) < 3 * MEGABYTE, `${sum(keyBytes(phone))} bytes leave the database too little slack`);
  assert.ok(Math.max(...keyBytes(phone)) < MEGABYTE / 2);
});

test('the cache gives way when the outbox finds the storage full', async () => {
  const { phone, visitId } = await (await fieldDay(server)).phoneWithVisit();
  await phone.workspace.screenCache.write('history', 'x'.repeat(5000));
  const { values } = phone.disk;
  values.set = (key, text) => {
    if (sum(keyBytes(phone)) > 5000) throw new Error('database or disk is full');
    return Map.prototype.set.call(values, key, text);
  };
  await phone.work.checkIn(visitId, AT_THE_SITE);
  assert.equal(phone.workspace.screenCache.read('history'), undefined);
  assert.equal(phone.outbox.summary().pendingCount, 1);
});

test('an action that could not be saved says so, and does not come back', async () => {
  const { phone, visitId } = await (await fieldDay(server)).phoneWithVisit();
  phone.disk.files.set = () => assert.fail('The disk is full');
  await assert.rejects(phone.work.checkIn(visitId, AT_THE_SITE), /full/);
  await phone.restart();
  assert.equal(phone.work.visit(visitId).state, 'scheduled');
});

test('the queue is rebuilt after AsyncStorage is wiped', async () => {
  const day = await fieldDay(server);
  const { phone, visitId } = await day.phoneWithVisit();
  await phone.setOffline(true);
  await wholeVisit(phone, visitId);
  const before = phone.work.visit(visitId);
  phone.disk.values.clear();
  await phone.restart();
  assert.deepEqual(
    phone.work.visit(visitId).photos.map(({ id }) => id),
    before.photos.map(({ id }) => id),
  );
  await phone.setOffline(false);
  assert.equal((await day.reportEmails()).length, 1);
});

test('an edit that a kill interrupted does not change later, when AsyncStorage is wiped', async () => {
  const { phone, visitId } = await (await fieldDay(server)).phoneWithVisit();
  await phone.setOffline(true);
  await phone.work.checkIn(visitId, AT_THE_SITE);
  const photoId = await pressShutter(phone, visitId);
  phone.killAfterWrites(1);
  await phone.work.captionPhoto(visitId, photoId, 'The lobby');
  for (const mishap of [() => {}, () => phone.disk.values.clear()]) {
    mishap();
    await phone.restart();
    assert.equal(phone.work.visit(visitId).photos[0].caption, 'The lobby');
  }
});

test('a record that cannot be read is shown and kept, with its file, while the rest is sent', async () => {
  const day = await fieldDay(server);
  const { phone, visitId } = await day.phoneWithVisit();
  await phone.work.checkIn(visitId, AT_THE_SITE);
  const [newer, torn] = [await shoot(phone, visitId), await shoot(phone, visitId)];
  const { values, files } = phone.disk;
  const keyIn = (store, id) => [...store.keys()].find((key) => key.endsWith(id));
  for (const store of [values, files]) store.set(keyIn(store, newer), '{"v":99}');
  files.set(keyIn(files, torn), '{"v":1,"id":');
  await phone.restart();
  await phone.settle();

  assert.deepEqual(
    (await day.read(visitId)).photos.map(({ id }) => id),
    [torn],
  );
  assert.deepEqual(
    phone.outbox.groups().map(({ items }) => items[0].kind),
    ['unreadable'],
  );
  assert.ok(onDisk(phone).includes(`work/${newer}/photo.jpg`));
  await phone.outbox.discard([newer]);
  assert.ok(!onDisk(phone).includes(newer));
});

test("a visit's damaged copy is fetched again", async () => {
  const { phone, visitId } = await (await fieldDay(server)).phoneWithVisit();
  phone.disk.files.set(
    [...phone.disk.files.keys()].find((path) => path.endsWith(visitId)),
    '',
  );
  await phone.restart();
  await phone.settle();
  assert.equal(phone.work.visit(visitId).state, 'scheduled');
});

test('a kill between any two steps of saving a photo loses nothing', async () => {
  const day = await fieldDay(server);
  const { phone, visitId } = await day.phoneWithVisit();
  await phone.work.checkIn(visitId, AT_THE_SITE);
  const hashes = [];
  for (let writes = 1, killed = true; killed; writes++) {
    await phone.settle();
    const bytes = uniqueJpeg();
    hashes.push(sha256Of(bytes));
    phone.killAfterWrites(writes);
    await shoot(phone, visitId, {}, bytes).catch((error) => assert.ok(error instanceof Killed));
    killed = phone.isDead();
    await phone.restart();
    await finishDrafts(phone);
  }
  await phone.settle();
  assert.ok(hashes.length > 6);
  assert.deepEqual((await day.read(visitId)).photos.map((photo) => photo.sha256).sort(), hashes.sort());
});

test('a photo counts for check-out before it is stamped, and discarding it unticks its item', async () => {
  const day = await fieldDay(server);
  const template = await addTemplate(day.owner, { items: [{ label: 'Glass', required: true, needsPhoto: true }] });
  const itemId = template.items[0].id;
  const { phone, visitId } = await day.phoneWithVisit({ templateId: template.id });
  await phone.work.checkIn(visitId, AT_THE_SITE);
  await assert.rejects(phone.work.tick(visitId, { itemId, done: true }), { code: 'photo_required' });
  const photoId = await pressShutter(phone, visitId, { itemId });
  await phone.work.tick(visitId, { itemId, done: true });
  await phone.settle();
  await phone.work.discardPhoto(visitId, photoId);
  await phone.settle();

  for (const { checklist } of [phone.work.visit(visitId), await day.read(visitId)]) {
    assert.deepEqual([checklist[0].done, checklist[0].photoIds], [false, []]);
  }
  await assert.rejects(phone.work.checkOut(visitId, AT_THE_SITE), { code: 'check_out_incomplete' });
});

test('a double tap checks in once, and a second visit waits for the first', async () => {
  const day = await fieldDay(server);
  const { phone, visitId } = await day.phoneWithVisit();
  await Promise.all([phone.work.checkIn(visitId, AT_THE_SITE), phone.work.checkIn(visitId, AT_THE_SITE)]);
  await assert.rejects(phone.work.startQuickVisit({ siteId: day.site.id, fix: AT_THE_SITE }), {
    code: 'visit_in_progress',
  });
  assert.deepEqual([phone.outbox.summary().pendingCount, phone.work.visits().length], [1, 1]);
});
