// Work from a phone that has not heard what a manager or a colleague did meanwhile.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { seenOf } from '@proof/domain/visit/seen';
import {
  assertHeld,
  at,
  firmsOnOneServer,
  fix,
  leaving,
  northOfPlaza,
  put,
  read,
  ticksFor,
  tryPut,
  wholeJob,
} from './support/fieldDay.js';
import { uploadPhoto } from './support/jpeg.js';
import { PLAZA, addSite, addTeam } from './support/records.js';
import { refused } from './support/refused.js';

const openFirm = firmsOnOneServer();

test('a default radius that shrank behind an unsent "New site here" flags its check-out', async () => {
  const { owner, ana, goTo } = await openFirm();
  await owner.patch('/company', { defaultRadiusM: 50 });
  goTo(60);
  const site = await ana.post('/sites', { id: randomUUID(), name: 'Yard', ...PLAZA });
  const job = { adHoc: true, siteId: site.id, checkIn: fix(10, 0), checkOut: leaving(30, 100) };

  const knowing = { ...job, seen: { siteId: site.id, siteVersion: site.version } };
  await refused(tryPut(ana, { id: randomUUID() }, knowing), 400, 'reason_required');
  const { state, flags } = await put(ana, { id: randomUUID() }, { ...job, seen: { siteId: site.id } });
  assert.deepEqual([state, flags], ['completed', ['check_out_unverified', 'self_located']]);
});

test('the work of a manager who has since lost the visit is held, photos included', async () => {
  const { owner, site, hire, plan, goTo } = await openFirm();
  const team = await addTeam(owner, { siteIds: [site.id] });
  const [demoted, narrowed, stranger] = [
    await hire({ role: 'manager' }),
    await hire({ role: 'manager', managesTeamIds: [team.id] }),
    await hire(),
  ];
  const visit = await plan();
  await owner.patch(`/users/${demoted.id}`, { role: 'crew' });
  await owner.patch(`/teams/${team.id}`, { siteIds: [] });
  goTo(60);
  const job = { ...wholeJob(visit, 5, 30), seen: seenOf(visit) };

  await refused(tryPut(stranger, visit, job), 404, 'not_found');
  for (const person of [demoted, narrowed]) {
    await assertHeld(tryPut(person, visit, job), visit);
    assert.equal((await uploadPhoto(person, visit.id, { phase: 'before', takenAt: at(6) })).held, true);
    await refused(person.send('GET', `/visits/${visit.id}`), 404, 'not_found');
  }
  assert.equal((await owner.post(`/visits/${visit.id}/release`)).state, 'completed');
});

async function twoOnSite() {
  const firm = await openFirm();
  const ben = await firm.hire({ name: 'Ben' });
  const visit = await firm.plan({ crewIds: [firm.ana.id, ben.id] });
  firm.goTo(60);
  await put(firm.ana, visit, { checkIn: fix(1) });
  return { ...firm, ben, visit: await put(ben, visit, { checkIn: fix(2) }) };
}

test('a required item that a colleague unticked unseen flags the completed visit, until it is done', async () => {
  const { ana, ben, visit } = await twoOnSite();
  const [bins] = ticksFor(visit, 10);
  const seen = seenOf(await put(ana, visit, { checklist: [bins] }));
  await put(ben, visit, { checklist: [{ ...bins, done: false, at: at(15) }] });

  const { state, flags } = await put(ana, visit, { checkOut: leaving(20), seen });
  assert.deepEqual([state, flags], ['completed', ['required_undone']]);
  assert.deepEqual((await put(ben, visit, { checklist: [{ ...bins, at: at(25) }] })).flags, []);
});

test('a visit is flagged for overlapping one that has already ended', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const [ended, overlapping, earlier, later] = [await plan(), await plan(), await plan(), await plan()];
  goTo(120);
  await put(ana, ended, wholeJob(ended, 30, 60));
  await put(ana, overlapping, wholeJob(overlapping, 50, 70));
  await put(ana, later, wholeJob(later, 70, 80));
  await put(ana, earlier, { checkIn: fix(0), checklist: ticksFor(earlier, 1) });
  await put(ana, earlier, { checkOut: leaving(30) });

  const flagsOf = async (visit) => (await read(owner, visit)).flags;
  assert.deepEqual(await Promise.all([ended, overlapping, earlier, later].map(flagsOf)), [[], ['overlap'], [], []]);
});

test('released work is judged for overlaps as any other is', async () => {
  const { owner, ana, plan, goTo } = await openFirm();
  const [done, cancelled] = [await plan(), await plan()];
  await put(owner, cancelled, { state: 'cancelled' });
  goTo(60);
  await put(ana, done, wholeJob(done, 0, 30));
  await assertHeld(tryPut(ana, cancelled, wholeJob(cancelled, 20, 40)), cancelled);
  assert.deepEqual((await owner.post(`/visits/${cancelled.id}/release`)).flags, ['overlap']);
});

test("a visit that comes back to life has its site's notes again", async () => {
  const { owner, ana, ben, visit, plan } = await twoOnSite();
  await put(owner, visit, { state: 'cancelled' });
  await assertHeld(tryPut(ana, visit, { unfinished: { at: at(9), reason: 'Sent home' } }), visit);
  await owner.post(`/visits/${visit.id}/release`);
  assert.equal((await read(ben, visit)).site.notes, 'Gate 4711');
  await put(ben, visit, { unfinished: { at: at(10), reason: 'Sent home' } });

  const abandoned = await plan({ crewIds: [ana.id, ben.id] });
  const left = await put(ana, abandoned, { checkIn: fix(20), unfinished: { at: at(21), reason: 'Gate locked' } });
  assert.equal(left.site.notes, undefined);
  assert.equal((await put(ben, abandoned, { checkIn: fix(30) })).site.notes, 'Gate 4711');
});

test("a note leaves a colleague's unseen tick alone, whichever arrives first", async () => {
  for (const noteFirst of [true, false]) {
    const { ana, ben, visit } = await twoOnSite();
    const [bins] = ticksFor(visit, 10);
    const note = { ...bins, done: false, at: at(15), note: 'One lid is broken', noteOnly: true };
    const sendings = [
      [ana, bins],
      [ben, note],
    ];
    for (const [person, tick] of noteFirst ? sendings.reverse() : sendings) {
      await put(person, visit, { checklist: [tick], seen: seenOf(visit) });
    }
    const [item] = (await read(ana, visit)).checklist;
    assert.deepEqual([item.done, item.at, item.note], [true, at(10), 'One lid is broken']);
  }
});

/** Ana's phone hands in a whole job at North Plaza, for a visit that has since gone to another client's site. */
async function workedAtFormerSite(meanwhile = () => {}) {
  const firm = await openFirm();
  const { owner, ana, hire, plan, goTo } = firm;
  const ben = await hire({ name: 'Ben' });
  const visit = await plan({ crewIds: [ana.id, ben.id] });
  const depot = await addSite(owner, { name: 'Depot', ...northOfPlaza(5000) });
  await put(owner, visit, { siteId: depot.id });
  goTo(60);
  await meanwhile(ben, visit);
  await assertHeld(tryPut(ana, visit, { ...wholeJob(visit, 5, 30), seen: seenOf(visit) }), visit);
  const shoot = () => uploadPhoto(ana, visit.id, { phase: 'before', takenAt: at(6), ...northOfPlaza(40) });
  await shoot();
  return { ...firm, depot, shoot, released: await owner.post(`/visits/${visit.id}/release`) };
}

test('released work takes its visit back to the site and client where it was done', async () => {
  const { site, released } = await workedAtFormerSite();
  const { state, siteId, clientId, checkIn, photos } = released;
  assert.deepEqual(
    [state, siteId, clientId, checkIn.verified, photos.map(({ distanceM }) => distanceM)],
    ['completed', site.id, site.clientId, true, [40]],
  );
});

test("work at one site is never let into a visit that has started at another client's", async () => {
  const { depot, released, shoot } = await workedAtFormerSite((ben, visit) =>
    put(ben, visit, { checkIn: fix(1, 5000) }),
  );
  const { state, siteId, attendance, photos } = released;
  assert.deepEqual([state, siteId, attendance.length, photos], ['in_progress', depot.id, 1, []]);
  assert.equal((await shoot()).held, true);
});
