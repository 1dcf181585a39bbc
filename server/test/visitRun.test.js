import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  at,
  finishWithPhotos,
  firmsOnOneServer,
  fix,
  idsOf,
  leaving,
  northOfPlaza,
  put,
  read,
  ticksFor,
  tryPut,
  wholeJob,
} from './support/fieldDay.js';
import { addClient, addSite } from './support/records.js';
import { refused } from './support/refused.js';

const openFirm = firmsOnOneServer();
const TODAY = 'from=2030-03-04&to=2030-03-04';

test('acceptance 3: a check-in 40 m away with 15 m accuracy is verified', async () => {
  const { ana, plan } = await openFirm();
  const { state, checkIn, flags, attendance } = await put(ana, await plan(), {
    checkIn: fix(0, 40, { source: 'phone' }),
  });
  assert.deepEqual(
    [state, checkIn.verified, checkIn.distanceM, checkIn.source, flags],
    ['in_progress', true, 40, 'phone', []],
  );
  assert.deepEqual([attendance[0].userId, attendance[0].name, attendance[0].lastHeardAt], [ana.id, 'Ana', at(0)]);
});

test('acceptance 4: a check-in 600 m away needs a reason, and is flagged on the visit and the dashboard', async () => {
  const { owner, ana, plan } = await openFirm();
  const visit = await plan();
  const problems = await refused(
    tryPut(ana, visit, { checkIn: fix(0, 600, { verified: true }) }),
    400,
    'reason_required',
  );
  assert.deepEqual(problems, { 'checkIn.reason': 'not_a_reason' });
  assert.equal((await read(owner, visit)).state, 'scheduled');

  await put(ana, visit, { checkIn: fix(0, 600, { reason: 'Parked at the depot' }) });
  const { checkIn, flags } = await read(owner, visit);
  assert.deepEqual([checkIn.verified, checkIn.reason, flags], [false, 'Parked at the depot', ['check_in_unverified']]);
  assert.equal((await owner.get(`/dashboard?${TODAY}`)).flaggedCheckIns, 1);
});

test('acceptance 5: check-out is refused with a list of what is missing', async () => {
  const { ana, plan } = await openFirm();
  const visit = await put(ana, await plan(), { checkIn: fix(0) });
  const early = leaving(1, 40, { photos: [{ id: randomUUID(), phase: 'before' }] });
  const {
    status,
    body: { error },
  } = await tryPut(ana, visit, { checkOut: early });
  assert.deepEqual([status, error.code], [400, 'check_out_incomplete']);
  assert.deepEqual(
    error.details.missing.map(({ code }) => code),
    ['item', 'after_photo'],
  );
  assert.match(error.message, /"Empty the bins", an "after" photo/);
  const done = await put(ana, visit, { checklist: ticksFor(visit, 1), checkOut: leaving(2) });
  assert.deepEqual(
    [done.state, done.photoProgress, done.reportStatus],
    ['completed', { received: 0, expected: 2 }, 'pending'],
  );
});

test('acceptance 9: "New site here" makes a site and an ad-hoc visit in progress', async () => {
  const { server, owner, ana, goTo } = await openFirm();
  const site = await ana.post('/sites', { id: randomUUID(), name: 'Kiosk', ...northOfPlaza(40) });
  const visit = await put(ana, { id: randomUUID() }, { adHoc: true, siteId: site.id, checkIn: fix(0) });
  assert.deepEqual([visit.adHoc, visit.state, visit.crewIds, visit.clientId], [true, 'in_progress', [ana.id], null]);
  assert.deepEqual(visit.flags, ['self_located']);

  goTo(20);
  await finishWithPhotos(server, ana, visit, 20);
  assert.equal((await read(owner, visit)).reportStatus, 'failed');
  const client = await addClient(owner);
  await owner.patch(`/sites/${site.id}`, { clientId: client.id, address: '1 Park Gate' });
  await server.runJobs();
  const adopted = await read(owner, visit);
  assert.deepEqual([adopted.clientId, adopted.site.address, adopted.reportStatus], [client.id, '1 Park Gate', 'sent']);
});

test('a manager cancels an ad-hoc visit even if the request repeats that it is ad hoc', async () => {
  const { owner, ana } = await openFirm();
  const site = await ana.post('/sites', { id: randomUUID(), name: 'Kiosk', ...northOfPlaza(40) });
  const visit = await put(ana, { id: randomUUID() }, { adHoc: true, siteId: site.id, checkIn: fix(0) });
  assert.equal((await put(owner, visit, { adHoc: true, state: 'cancelled' })).state, 'cancelled');
});

test('acceptance 10: a visit at 08:00 with no check-in is missed at 12:01', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const visit = await plan();
  goTo(239);
  assert.equal((await read(ana, visit)).state, 'scheduled');
  goTo(241);
  assert.deepEqual(idsOf(await owner.get('/visits?state=scheduled')), []);
  assert.deepEqual(idsOf(await owner.get('/visits?state=missed')), [visit.id]);
  assert.equal((await read(ana, visit)).state, 'missed');
  assert.equal((await plan({ scheduledAt: at(-600) })).state, 'missed');
});

test('the job stores a miss that nobody has looked at', async () => {
  const { server, plan, goTo } = await openFirm();
  const { id } = await plan();
  goTo(241);
  await server.runJobs();
  assert.deepEqual(await server.deps.db.read.selectFrom('visits').select('state').where('id', '=', id).execute(), [
    { state: 'missed' },
  ]);
});

test('reopening makes a linked ad-hoc visit once, and the miss stays on record', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const visit = await plan();
  await refused(owner.send('POST', `/visits/${visit.id}/reopen`), 409, 'cannot_reopen');
  goTo(300);
  const reopened = await owner.post(`/visits/${visit.id}/reopen`);
  assert.deepEqual(
    [reopened.adHoc, reopened.state, reopened.reopenedFromId, reopened.crewIds],
    [true, 'scheduled', visit.id, [ana.id]],
  );
  assert.equal((await owner.post(`/visits/${visit.id}/reopen`)).id, reopened.id);
  goTo(600);
  assert.equal((await read(ana, reopened)).site.notes, 'Gate 4711');
  assert.equal((await put(ana, reopened, wholeJob(reopened, 590, 600))).state, 'completed');
  const { missed, completed, adHocCompleted } = await owner.get(`/dashboard?${TODAY}`);
  assert.deepEqual([missed, completed, adHocCompleted], [1, 0, 1]);
});

test('a repeat of any request changes nothing', async () => {
  const { owner, ana, plan, site, goTo } = await openFirm();
  const visit = await plan();
  const [{ itemId }] = visit.checklist;
  const requests = [
    [owner, { siteId: site.id, scheduledAt: at(0), crewIds: [ana.id] }],
    [ana, { checkIn: fix(0) }],
    [ana, { checklist: [{ itemId, done: true, at: at(1), note: 'First try' }] }],
    [ana, { checklist: [{ itemId, done: false, at: at(2) }] }],
    [ana, { checklist: [{ itemId, done: true, at: at(3), note: null }], checkOut: leaving(4) }],
  ];
  for (const [person, body] of requests) await put(person, visit, body);
  const settled = await read(owner, visit);
  goTo(60);
  for (const [person, body] of requests.toReversed())
    await put(person, visit, body, { headers: { 'x-device-time': at(900) } });
  assert.deepEqual(await read(owner, visit), settled);
  await refused(tryPut(ana, visit, { checklist: [{ itemId, done: false, at: at(50) }] }), 409, 'visit_closed');
  await refused(tryPut(owner, visit, { state: 'cancelled' }), 409, 'visit_closed');
});

test('a second check-in is refused live, and flagged when it arrives late', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const [first, second] = [await plan(), await plan()];
  await put(ana, first, { checkIn: fix(0) });
  goTo(10);
  await refused(tryPut(ana, second, { checkIn: fix(9) }), 409, 'visit_in_progress');
  goTo(30);
  assert.deepEqual((await put(ana, second, { checkIn: fix(9) })).flags, ['overlap']);
  await put(ana, first, { checklist: ticksFor(first, 1), checkOut: leaving(20) });
  assert.deepEqual((await read(owner, second)).flags, ['overlap']);
});

test('offline visits that only arrived out of order do not overlap', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const [first, second, third] = [await plan(), await plan(), await plan()];
  goTo(120);
  await put(ana, second, { checkIn: fix(30) });
  assert.deepEqual((await put(ana, first, wholeJob(first, 0, 20))).flags, []);
  await put(ana, third, { checkIn: fix(60) });
  await put(ana, second, { checklist: ticksFor(second, 31), checkOut: leaving(50) });
  assert.deepEqual((await read(owner, third)).flags, []);
});

test('ending without finishing frees the person, and counts as scheduled but not done', async () => {
  const { owner, ana, plan } = await openFirm();
  const visit = await put(ana, await plan(), { checkIn: fix(0) });
  const ended = await put(ana, visit, { unfinished: { at: at(1), reason: 'Locked gate' } });
  assert.deepEqual([ended.state, ended.flags, ended.reportStatus], ['cancelled', ['unfinished'], 'none']);
  assert.equal((await put(ana, await plan(), { checkIn: fix(1) })).state, 'in_progress');
  const { scheduled, completed } = await owner.get(`/dashboard?${TODAY}`);
  assert.deepEqual([scheduled, completed], [2, 0]);
});

test('a mocked position or a missing accuracy is never verified', async () => {
  const { owner, ana, plan } = await openFirm();
  const visit = await plan();
  await refused(tryPut(ana, visit, { checkIn: fix(0, 5, { accuracyM: null }) }), 400, 'reason_required');
  const mocked = await put(owner, visit, { checkIn: fix(0, 5, { mocked: true, reason: 'Test phone' }) });
  assert.deepEqual(mocked.flags, ['check_in_unverified', 'mock_location']);
  assert.deepEqual(mocked.crewIds, [ana.id, owner.id]);
});

test('history does not change: edits reach a visit only until its check-in', async () => {
  const { owner, ana, site, template, plan, goTo } = await openFirm();
  const [started, upcoming] = [await put(ana, await plan(), { checkIn: fix(0) }), await plan({ scheduledAt: at(600) })];
  goTo(5);
  await owner.patch(`/sites/${site.id}`, { name: 'South Plaza', radiusM: 60, notes: 'Gate 1234' });
  await owner.patch(`/templates/${template.id}`, { items: [{ label: 'Wash the windows', required: true }] });
  await owner.patch(`/users/${ana.id}`, { name: 'Ana María' });
  await owner.patch(`/clients/${site.clientId}`, { name: 'Renamed' });
  const summary = (visit) => [
    visit.site.name,
    visit.site.radiusM,
    visit.checklist[0].label,
    visit.crew[0].name,
    visit.clientName,
    visit.site.notes,
  ];
  assert.deepEqual(summary(await read(ana, started)), [
    'North Plaza',
    150,
    'Empty the bins',
    'Ana',
    'Plaza Holdings',
    'Gate 1234',
  ]);
  assert.deepEqual(summary(await read(ana, upcoming)), [
    'South Plaza',
    60,
    'Wash the windows',
    'Ana María',
    'Renamed',
    'Gate 1234',
  ]);
  const elsewhere = await addSite(owner);
  await refused(tryPut(owner, started, { siteId: elsewhere.id }), 409, 'visit_started');
});

test('a bad request names its field and stores nothing', async () => {
  const { owner, ana, site, hire, plan } = await openFirm();
  const contact = await hire({ role: 'client', clientId: site.clientId });
  const visit = await plan();
  const fieldsOf = async (person, target, body) => Object.keys((await tryPut(person, target, body)).body.error.fields);
  assert.deepEqual(await fieldsOf(owner, { id: randomUUID() }, { siteId: site.id }), ['scheduledAt']);
  assert.deepEqual(await fieldsOf(owner, visit, { crewIds: [contact.id] }), ['crewIds']);
  assert.deepEqual(await fieldsOf(owner, visit, { state: 'completed' }), ['state']);
  assert.deepEqual(await fieldsOf(ana, visit, { checkIn: fix(0, 40, { lat: 91 }) }), ['checkIn.lat']);
  const strayTick = { itemId: randomUUID(), done: true, at: at(0) };
  assert.deepEqual(await fieldsOf(ana, visit, { checkIn: fix(0), checklist: [strayTick] }), ['checklist.itemId']);
  await refused(tryPut(ana, visit, { checklist: ticksFor(visit, 0) }), 409, 'not_checked_in');
  await refused(tryPut(ana, visit, { state: 'cancelled' }), 403, 'forbidden');
  assert.deepEqual(await read(owner, visit), visit);
});
