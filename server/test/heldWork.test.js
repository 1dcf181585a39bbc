import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  assertHeld,
  at,
  everyVisit,
  firmsOnOneServer,
  fix,
  leaving,
  put,
  read,
  ticksFor,
  tryPut,
  wholeJob,
} from './support/fieldDay.js';
import { photoForm } from './support/jpeg.js';
import { addTeam } from './support/records.js';
import { refused } from './support/refused.js';

const openFirm = firmsOnOneServer();
const release = (manager, visit) => manager.post(`/visits/${visit.id}/release`);
const heldOf = async (manager, visit) =>
  (await manager.get(`/visits/${visit.id}/held`)).items.map(({ kind, status, cause }) => `${kind} ${status} ${cause}`);

test('a check-in recorded after the miss is held with all that follows, until a manager releases it', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const visit = await plan();
  goTo(300);
  const { checkIn, checklist, checkOut } = wholeJob(visit, 250, 290);
  for (const body of [{ checkIn }, { checklist }, { checkOut }, { checkIn }])
    await assertHeld(tryPut(ana, visit, body), visit);
  const held = await read(owner, visit);
  assert.deepEqual([held.state, held.flags, held.heldCount, held.checkIn], ['missed', ['held'], 3, null]);
  assert.deepEqual([(await read(ana, visit)).flags, await everyVisit(ana, 'flag=held')], [[], []]);

  const released = await release(owner, visit);
  assert.deepEqual([released.state, released.flags, released.reportStatus], ['completed', [], 'pending']);
  assert.deepEqual(await release(owner, visit), released);
  assert.equal((await put(ana, visit, { checkOut })).version, released.version);
});

test('work on a cancelled visit is held, and stays stored when it is dismissed', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const visit = await plan();
  await put(owner, visit, { state: 'cancelled' });
  goTo(60);
  const job = wholeJob(visit, 0, 30);
  await assertHeld(tryPut(ana, visit, job), visit);
  const dismissed = await owner.post(`/visits/${visit.id}/dismiss`);
  assert.deepEqual([dismissed.state, dismissed.flags, dismissed.attendance], ['cancelled', [], []]);
  await assertHeld(tryPut(ana, visit, job), visit);
  assert.deepEqual(await read(owner, visit), dismissed);
  assert.deepEqual(
    await heldOf(owner, visit),
    ['checkIn', 'tick', 'checkOut'].map((kind) => `${kind} dismissed cancelled`),
  );
});

test('releasing work takes a cancellation back, but does not bend the gate', async () => {
  const { owner, ana, plan } = await openFirm();
  const visit = await put(ana, await plan(), { checkIn: fix(0) });
  await put(owner, visit, { state: 'cancelled' });
  await assertHeld(tryPut(ana, visit, { checkOut: leaving(1) }), visit);
  assert.equal((await release(owner, visit)).state, 'cancelled');
  await assertHeld(tryPut(ana, visit, { checklist: ticksFor(visit, 2), checkOut: leaving(3) }), visit);
  assert.equal((await release(owner, visit)).state, 'completed');
});

test('a deleted site cancels its future visits, keeps the finished ones, and loses no work', async () => {
  const { owner, ana, site, plan, schedule, goTo } = await openFirm();
  const [done, offline] = [await plan(), await plan()];
  await schedule();
  goTo(30);
  await put(ana, done, wholeJob(done, 0, 10));
  await owner.delete(`/sites/${site.id}`);
  assert.deepEqual([await everyVisit(owner, 'state=scheduled'), (await owner.get('/schedules')).items], [[], []]);
  assert.equal((await read(owner, done)).state, 'completed');
  await assertHeld(tryPut(ana, offline, wholeJob(offline, 12, 20)), offline);
  assert.equal((await release(owner, offline)).state, 'completed');
  assert.equal(
    (await put(ana, { id: randomUUID() }, { adHoc: true, siteId: site.id, checkIn: fix(22) })).state,
    'in_progress',
  );
});

test("an unassigned person's work is held and blocks nobody; someone never assigned gets 404", async () => {
  const { owner, ana, hire, plan, goTo } = await openFirm();
  const [ben, stranger] = [await hire({ name: 'Ben' }), await hire()];
  const team = await addTeam(owner, { memberIds: [ana.id] });
  const visit = await plan({ crewIds: [], teamIds: [team.id] });
  await owner.patch(`/teams/${team.id}`, { memberIds: [ben.id] });
  goTo(60);
  await assertHeld(tryPut(ana, visit, wholeJob(visit, 0, 20)), visit);
  await refused(ana.send('GET', `/visits/${visit.id}`), 404, 'not_found');
  await refused(tryPut(stranger, visit, { checkIn: fix(60) }), 404, 'not_found');

  const done = await put(ben, visit, wholeJob(visit, 30, 50));
  assert.deepEqual(
    [done.state, done.flags, done.attendance.length, done.photoProgress.expected],
    ['completed', [], 1, 2],
  );
  const released = await release(owner, visit);
  assert.deepEqual(
    [released.checkIn.at, released.checkOut.at, released.attendance.map(({ name }) => name)],
    [at(0), at(50), ['Ben', 'Ana']],
  );
  assert.deepEqual(released.crewIds, [ben.id]);
});

test('held photos stay out of the visit, and their release sends the report', async () => {
  const { server, owner, ana, plan, goTo } = await openFirm();
  const visit = await plan();
  await put(owner, visit, { crewIds: [] });
  goTo(60);
  const job = wholeJob(visit, 0, 20);
  await put(ana, visit, job);
  for (const photo of job.checkOut.photos) {
    const form = await photoForm({ ...photo, takenAt: at(10) });
    for (const attempt of [form, form])
      assert.equal((await ana.post(`/visits/${visit.id}/photos`, attempt)).held, true);
  }
  const held = await read(owner, visit);
  assert.deepEqual([held.photos, held.heldCount], [[], 5]);
  await release(owner, visit);
  await server.runJobs();
  const { photoProgress, reportStatus } = await read(owner, visit);
  assert.deepEqual([photoProgress, reportStatus], [{ received: 2, expected: 2 }, 'sent']);
});

test('someone taken off a visit in progress can start another', async () => {
  const { owner, ana, plan } = await openFirm();
  const visit = await put(ana, await plan(), { checkIn: fix(0) });
  await put(owner, visit, { crewIds: [owner.id] });
  await assertHeld(tryPut(ana, visit, { checklist: ticksFor(visit, 1) }), visit);
  assert.equal((await put(ana, await plan(), { checkIn: fix(1) })).state, 'in_progress');
});

test('a deactivated person reads nothing, but hands in work for 7 days', async () => {
  const { owner, ana, site, plan, goTo } = await openFirm();
  const [visit, quick] = [await plan(), { id: randomUUID() }];
  goTo(60);
  await owner.patch(`/users/${ana.id}`, { active: false });
  await refused(ana.send('GET', '/visits'), 403, 'account_deactivated');
  await refused(tryPut(ana, visit, {}), 403, 'account_deactivated');
  await assertHeld(tryPut(ana, visit, wholeJob(visit, 0, 20)), visit);
  await assertHeld(tryPut(ana, quick, { adHoc: true, siteId: site.id, checkIn: fix(30) }), quick);
  await assertHeld(tryPut(ana, quick, { checkOut: leaving(40) }), quick);
  assert.deepEqual(await heldOf(owner, quick), ['checkIn held deactivated', 'checkOut held deactivated']);
  assert.equal((await release(owner, quick)).state, 'completed');
  goTo(61 + 7 * 24 * 60);
  await refused(tryPut(ana, visit, { checkIn: fix(1) }), 403, 'account_deactivated');
});

test('a Quick Check-In at a site that left the picker is held', async () => {
  const { owner, ana, site } = await openFirm();
  await owner.patch('/company', { crewSeeAllSites: false });
  const [quick, body] = [{ id: randomUUID() }, { adHoc: true, siteId: site.id, checkIn: fix(0) }];
  await refused(tryPut(ana, quick, body), 404, 'not_found');
  await assertHeld(tryPut(ana, quick, { ...body, seen: { siteId: site.id } }), quick);
  assert.deepEqual(await everyVisit(ana), []);
  await release(owner, quick);
  assert.equal((await read(ana, quick)).state, 'in_progress');
});

test('work for a day that its schedule dropped brings the visit back, held', async () => {
  const { owner, ana, schedule, goTo } = await openFirm();
  const { id } = await schedule({ startTime: '09:00' });
  const [visit] = await everyVisit(ana);
  await owner.delete(`/schedules/${id}`);
  assert.deepEqual(await everyVisit(owner), []);
  goTo(120);
  await assertHeld(tryPut(ana, visit, wholeJob(visit, 60, 90)), visit);
  assert.deepEqual(
    (await everyVisit(owner)).map(({ state, flags }) => [state, flags]),
    [['cancelled', ['held']]],
  );
});
