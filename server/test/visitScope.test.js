import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  at,
  everyVisit,
  firmsOnOneServer,
  fix,
  follower,
  idsOf,
  put,
  read,
  sortedIds,
  tryPut,
  wholeJob,
} from './support/fieldDay.js';
import { addClient, addSite, addTeam } from './support/records.js';
import { refused } from './support/refused.js';

const openFirm = firmsOnOneServer();
const NOTHING = { items: [], removed: [] };
const assertUnseen = (person, visit) => refused(person.send('GET', `/visits/${visit.id}`), 404, 'not_found');

test("acceptance 11: a contact sees their own client's visit live, and nothing of another client", async () => {
  const { ana, owner, site, hire, plan } = await openFirm();
  const contact = await hire({ role: 'client', clientId: site.clientId });
  const otherSite = await addSite(owner);
  const [own, other] = [await plan(), await plan({ siteId: otherSite.id })];
  const portal = follower(contact);
  assert.deepEqual(await portal.sync(), NOTHING);
  await assertUnseen(contact, own);

  await put(owner, other, { checkIn: fix(0) });
  const note = { itemId: own.checklist[0].itemId, done: true, at: at(0), note: 'Private note' };
  await put(ana, own, { checkIn: fix(0, 600, { reason: 'Private reason' }), checklist: [note] });
  const { items, removed } = await portal.sync();
  assert.deepEqual([items.map(({ id, state }) => [id, state]), removed], [[[own.id, 'in_progress']], []]);
  assert.deepEqual(await read(contact, own), items[0]);
  assert.doesNotMatch(JSON.stringify(items), /Private|Gate 4711/);
  await assertUnseen(contact, other);
  assert.deepEqual(idsOf(await contact.get('/sites')), [site.id]);
  assert.deepEqual(await everyVisit(contact, `clientId=${otherSite.clientId}`), []);
  await refused(tryPut(contact, own, { checkIn: fix(0) }), 403, 'forbidden');

  await put(ana, own, { unfinished: { at: at(1), reason: 'Locked gate' } });
  assert.deepEqual(await portal.sync(), { items: [], removed: [own.id] });
});

test('a site that moves to another client takes its future visits, and none of its past', async () => {
  const { owner, ana, site, hire, plan, goTo } = await openFirm();
  const buyer = await addClient(owner, { name: 'Buyer' });
  const [former, present] = [
    await hire({ role: 'client', clientId: site.clientId }),
    await hire({ role: 'client', clientId: buyer.id }),
  ];
  const [past, future] = [await plan(), await plan({ scheduledAt: at(100) })];
  goTo(30);
  await put(ana, past, wholeJob(past, 0, 30));
  await owner.patch(`/sites/${site.id}`, { clientId: buyer.id });
  goTo(100);
  await put(ana, future, { checkIn: fix(100) });
  assert.deepEqual([idsOf(await former.get('/visits')), idsOf(await present.get('/visits'))], [[past.id], [future.id]]);
});

test("a Quick Check-In does not unlock a site's notes, and joining its team does", async () => {
  const { owner, ana, site } = await openFirm();
  const phone = follower(ana);
  const visit = await put(ana, { id: randomUUID() }, { adHoc: true, siteId: site.id, checkIn: fix(0) });
  assert.doesNotMatch(
    JSON.stringify([visit, await read(ana, visit), await phone.sync(), await ana.get(`/sites/${site.id}`)]),
    /4711/,
  );
  await addTeam(owner, { memberIds: [ana.id], siteIds: [site.id] });
  assert.equal((await phone.sync()).items[0].site.notes, 'Gate 4711');
});

test("a limited manager reaches only their teams' visits, schedules and figures, also by ids in a body", async () => {
  const { owner, ana, site, hire, plan, schedule } = await openFirm();
  const [ben, farSite] = [await hire(), await addSite(owner)];
  const team = await addTeam(owner, { memberIds: [ana.id], siteIds: [site.id] });
  const farTeam = await addTeam(owner, { memberIds: [ben.id], siteIds: [farSite.id] });
  const manager = await hire({ role: 'manager', managesTeamIds: [team.id] });
  const far = { siteId: farSite.id, crewIds: [ben.id], teamIds: [farTeam.id] };
  const [own, foreign, lent] = [await plan(), await plan(far), await plan({ ...far, teamIds: [team.id] })];
  const farSchedule = await schedule({ ...far, repeat: 'none' });

  assert.deepEqual(idsOf(await manager.get('/visits')), sortedIds(own, lent));
  assert.deepEqual([(await manager.get('/dashboard')).scheduled, (await manager.get('/schedules')).items], [2, []]);
  const attempts = [
    ...Object.entries(far).map(([field, value]) => ['PUT', `/visits/${own.id}`, { [field]: value }]),
    ['PUT', `/visits/${foreign.id}`, { state: 'cancelled' }],
    ['PUT', `/visits/${foreign.id}`, { checkIn: fix(0) }],
    ['POST', '/visits/bulk', { ids: [own.id, foreign.id], action: 'cancel' }],
    ['POST', '/visits/bulk', { ids: [own.id], action: 'reassign', crewIds: [ben.id] }],
    ['PATCH', `/schedules/${farSchedule.id}`, { startTime: '10:00' }],
    ['POST', '/schedules', { ...farSchedule, id: undefined }],
  ];
  for (const attempt of attempts) await refused(manager.send(...attempt), 404, 'not_found');
});

test('a change of access removes what was seen, and names nothing that came after it', async () => {
  const { owner, ana, hire, plan } = await openFirm();
  const manager = await hire({ role: 'manager' });
  const [seen, kept] = [await plan(), await plan({ crewIds: [manager.id, ana.id] })];
  const device = follower(manager);
  await device.sync();
  await owner.patch(`/users/${manager.id}`, { role: 'crew' });
  await plan();
  const { items, removed } = await device.sync();
  assert.deepEqual([idsOf({ items }), removed], [[kept.id], [seen.id]]);
  assert.deepEqual(await device.sync(), NOTHING);
});

test('access that is lost between two pages is lost for the second', async () => {
  const { owner, ana, site, hire } = await openFirm();
  const manager = await hire({ role: 'manager' });
  for (const start of [-50, -40, -30]) {
    await put(
      ana,
      { id: randomUUID() },
      { adHoc: true, siteId: site.id, ...wholeJob({ checklist: [] }, start, start + 5) },
    );
  }
  assert.equal((await everyVisit(ana)).length, 3);
  const device = follower(manager, 1);
  const { items } = await device.sync('', () => owner.patch(`/users/${manager.id}`, { role: 'crew' }));
  assert.deepEqual([items.length, device.copy.size], [1, 0]);
});

test('a visit that comes and goes between pages does not stay on the device', async () => {
  const { owner, ana, plan } = await openFirm();
  const kept = [
    await plan({ scheduledAt: at(20) }),
    await plan({ scheduledAt: at(10) }),
    await plan({ scheduledAt: at(5) }),
  ];
  const passing = await plan({ crewIds: [] });
  const assignments = [[ana.id], []];
  const device = follower(ana, 2);
  await device.sync('', () => put(owner, passing, { crewIds: assignments.shift() ?? [] }));
  assert.deepEqual([...device.copy.keys()].sort(), sortedIds(...kept));
});

test('since follows filters, also when they change between calls', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const [monday, tuesday, open] = [await plan(), await plan({ scheduledAt: at(1440) }), await plan()];
  await put(ana, open, { checkIn: fix(0) });
  const [byDay, byState] = [follower(ana), follower(owner)];
  assert.deepEqual(idsOf(await byDay.sync('from=2030-03-04&to=2030-03-04&open=true')), sortedIds(monday, open));
  assert.deepEqual(idsOf(await byState.sync('state=scheduled')), sortedIds(monday, tuesday));
  goTo(1000);
  assert.deepEqual(await byState.sync('state=scheduled'), { items: [], removed: [monday.id] });
  await byDay.sync('from=2030-03-05&to=2030-03-05&open=true');
  assert.deepEqual([...byDay.copy.keys()].sort(), sortedIds(tuesday, open));
});

test('since pages through one large change, and misses none of many made at once', async () => {
  const { owner, plan, schedule } = await openFirm();
  const device = follower(owner, 7);
  await device.sync();
  await schedule();
  let writing = true;
  const writes = Promise.all(Array.from({ length: 40 }, () => plan())).finally(() => (writing = false));
  while (writing) await device.sync();
  await writes;
  await device.sync();
  assert.equal(device.copy.size, 100);
});

test('a cursor outlives a restart, and is of no use to anyone else', async () => {
  const { server, owner, ana, plan } = await openFirm();
  await plan({ crewIds: [] });
  const { items, since } = await owner.get('/visits?since=latest');
  await server.restart();
  const added = await plan({ crewIds: [] });
  assert.deepEqual([items, idsOf(await owner.get(`/visits?since=${since}`))], [[], [added.id]]);
  const borrowed = await ana.get(`/visits?since=${since}`);
  assert.deepEqual([borrowed.items, borrowed.removed, borrowed.reset], [[], [], true]);
  for (const query of ['since=yesterday', 'cursor=yesterday', 'state=done']) {
    await refused(ana.send('GET', `/visits?${query}`), 400, 'invalid');
  }
});
