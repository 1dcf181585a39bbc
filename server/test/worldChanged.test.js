import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seenOf } from '@proof/domain/visit/seen';
import { at, firmsOnOneServer, fix, leaving, northOfPlaza, put, read, tryPut, wholeJob } from './support/fieldDay.js';
import { addClient, addTemplate } from './support/records.js';
import { refused } from './support/refused.js';

const openFirm = firmsOnOneServer();

test('a check-in recorded in time overturns a miss, whenever it arrives', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const visit = await plan();
  goTo(2000);
  assert.equal((await read(owner, visit)).state, 'missed');
  const synced = await put(ana, visit, wholeJob(visit, 230, 260), { headers: { 'x-device-time': at(2000) } });
  assert.deepEqual([synced.state, synced.flags, synced.checkIn.receivedAt], ['completed', ['synced_late'], at(2000)]);
});

for (const [change, edit] of Object.entries({ moved: northOfPlaza(5000), shrunk: { radiusM: 50 } })) {
  test(`a site that ${change} flags a stale phone's work instead of refusing it`, async () => {
    const { owner, ana, site, plan, goTo } = await openFirm();
    const [recordedEarlier, staleCopy, live] = [await plan(), await plan(), await plan()];
    const job = (visit, from) => ({
      ...wholeJob(visit, from, from + 9),
      checkIn: fix(from, 100),
      checkOut: leaving(from + 9, 100),
    });
    goTo(5);
    await owner.patch(`/sites/${site.id}`, edit);
    goTo(60);
    const flags = ['check_in_unverified', 'check_out_unverified'];
    assert.deepEqual((await put(ana, recordedEarlier, job(recordedEarlier, 0))).flags, flags);
    assert.deepEqual((await put(ana, staleCopy, { ...job(staleCopy, 30), seen: seenOf(staleCopy) })).flags, flags);
    await refused(tryPut(ana, live, { checkIn: fix(60, 100) }), 400, 'reason_required');
    await refused(
      tryPut(ana, live, { checkIn: fix(60, 100), seen: seenOf(await read(ana, live)) }),
      400,
      'reason_required',
    );
  });
}

test('work done before a site changed hands stays with the former client', async () => {
  const { owner, ana, site, plan, goTo } = await openFirm();
  const [earlier, later] = [await plan(), await plan()];
  const buyer = await addClient(owner, { name: 'Buyer' });
  goTo(30);
  await owner.patch(`/sites/${site.id}`, { clientId: buyer.id });
  goTo(90);
  assert.equal((await put(ana, earlier, wholeJob(earlier, 0, 20))).clientId, site.clientId);
  assert.equal((await put(ana, later, { ...wholeJob(later, 40, 50), seen: seenOf(later) })).clientId, buyer.id);
});

test('an edited, swapped or deleted template leaves a phone the list that it had', async () => {
  const { owner, ana, template, plan, goTo } = await openFirm();
  const [recordedEarlier, staleCopy, swapped, fresh] = [await plan(), await plan(), await plan(), await plan()];
  goTo(5);
  await put(owner, swapped, {
    templateId: (await addTemplate(owner, { items: [{ label: 'Other', required: true }] })).id,
  });
  await owner.patch(`/templates/${template.id}`, { items: [{ label: 'Wash the windows', required: true }] });
  goTo(90);
  await refused(tryPut(ana, fresh, wholeJob(fresh, 80, 90)), 400, 'check_out_incomplete');
  await owner.delete(`/templates/${template.id}`);
  const results = [
    await put(ana, recordedEarlier, wholeJob(recordedEarlier, 0, 10)),
    await put(ana, staleCopy, { ...wholeJob(staleCopy, 20, 30), seen: seenOf(staleCopy) }),
    await put(ana, swapped, { ...wholeJob(swapped, 40, 50), seen: seenOf(swapped) }),
  ];
  for (const { state, checklist } of results) {
    assert.deepEqual(
      [state, ...checklist.map(({ label, done }) => `${label} ${done}`)],
      ['completed', 'Empty the bins true', 'Mop the lobby false'],
    );
  }
});

test('two phones with different versions of a template both keep their ticks', async () => {
  const { owner, ana, template, hire, plan, goTo } = await openFirm();
  const ben = await hire();
  const stale = await plan({ crewIds: [ana.id, ben.id] });
  await owner.patch(`/templates/${template.id}`, { items: [{ label: 'Wash the windows', required: true }] });
  goTo(60);
  await put(ben, stale, { checkIn: fix(10) });
  const { state, checklist } = await put(ana, stale, { ...wholeJob(stale, 12, 30), seen: seenOf(stale) });
  assert.deepEqual(
    [state, ...checklist.map(({ label, done }) => `${label} ${done}`)],
    ['completed', 'Wash the windows false', 'Empty the bins true'],
  );
});

test('phones that write at once overwrite nothing, and a colleague who checks out first shuts nobody out', async () => {
  const { ana, hire, plan, goTo } = await openFirm();
  const ben = await hire({ name: 'Ben' });
  const visit = await plan({ crewIds: [ana.id, ben.id] });
  const [bins, lobby] = visit.checklist.map(({ itemId }) => ({ itemId, done: true }));
  goTo(60);
  await Promise.all([
    put(ana, visit, { checkIn: fix(2), checklist: [{ ...bins, at: at(5) }] }),
    put(ben, visit, { checkIn: fix(1), checklist: [{ ...lobby, at: at(6), done: false, note: 'Wet' }] }),
  ]);
  await put(ben, visit, { checkOut: leaving(20) });
  const merged = await put(ana, visit, { checklist: [{ ...lobby, at: at(30) }], checkOut: leaving(40) });
  assert.deepEqual([merged.checkIn.at, merged.checkOut.at, merged.photoProgress.expected], [at(1), at(20), 4]);
  assert.deepEqual(
    merged.checklist.map(({ done, note }) => [done, note]),
    [
      [true, null],
      [true, 'Wet'],
    ],
  );
  assert.deepEqual(merged.attendance.map(({ name, checkOut }) => `${name} ${checkOut.at}`).sort(), [
    `Ana ${at(40)}`,
    `Ben ${at(20)}`,
  ]);
});

test('a wrong clock is flagged and refuses nothing', async () => {
  const { hire, plan } = await openFirm();
  const flagsAfter = async (body, deviceTime) => {
    const person = await hire();
    const visit = await plan({ crewIds: [person.id] });
    const done = await put(person, visit, body(visit), { headers: deviceTime && { 'x-device-time': deviceTime } });
    return [done.state, ...done.flags];
  };
  const flagged = ['completed', 'clock_mismatch'];
  assert.deepEqual(await flagsAfter((visit) => wholeJob(visit, -50, -40), at(-9)), ['completed']);
  assert.deepEqual(await flagsAfter((visit) => wholeJob(visit, -50, -40), 'nonsense'), ['completed']);
  assert.deepEqual(await flagsAfter((visit) => wholeJob(visit, -50, -40), at(-11)), flagged);
  assert.deepEqual(await flagsAfter((visit) => wholeJob(visit, 600, 620)), flagged);
  assert.deepEqual(await flagsAfter((visit) => wholeJob(visit, -10, -50)), flagged);
  assert.deepEqual(await flagsAfter((visit) => ({ ...wholeJob(visit, -50, -40), clockRanBackwards: true })), flagged);
});
