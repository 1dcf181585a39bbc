import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '@proof/domain/time/localTime';
import fc from 'fast-check';
import { freshEmail } from '../../../server/test/support/people.js';
import { crewMember } from './crewMember.js';
import { PASSING_FAULTS } from './faultyLink.js';
import { simulatedPhone } from './simulatedPhone.js';

const weighted = (entries) => fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const named = (weights) => weighted(Object.entries(weights).map(([name, weight]) => [weight, fc.constant(name)]));
const upTo = (max) => fc.noBias(fc.nat(max));

const step = fc.record({
  name: named({
    ...{ towardsCheckOut: 90, photo: 20, tick: 24, caption: 10, discard: 10, giveUp: 3, develop: 30 },
    ...{ send: 40, wait: 14, toggleNetwork: 10, kill: 22, wipeKeys: 3 },
  }),
  who: upTo(5),
  pick: upTo(99),
});
const faults = fc.array(
  weighted([
    [2, fc.constant(null)],
    [1, fc.constantFrom(...PASSING_FAULTS)],
  ]),
  { maxLength: 30, size: 'max' },
);

/** What two or three phones do, what goes wrong with each one's requests in turn, and when the server restarts. */
export const schedules = fc.record({
  phones: fc.array(fc.record({ faults, source: named({ phone: 4, browser: 1 }) }), { minLength: 2, maxLength: 3 }),
  steps: fc.array(step, { minLength: 10, maxLength: 45, size: 'max' }),
  restartServerAt: upTo(400),
});

const WAITS = [1000, 30_000, 2 * MINUTE, 11 * MINUTE];

// These leave requests under way, so that the next steps overlap them.
const happenings = {
  develop: (member) => member.develop(),
  kill: ({ phone }, pick) => phone.killAfterWrites(pick % 12),

  async send({ phone }, pick) {
    if (pick % 2) return phone.settle();
    phone.fireTimers();
    for (let turn = 0; turn < pick; turn++) await nextTurn();
  },
  wait({ phone }, pick, server) {
    server.clock.advance(WAITS[pick % WAITS.length]);
    phone.fireTimers();
  },
  toggleNetwork({ phone }) {
    phone.offline = !phone.offline;
    phone.workspace.hintConnected(!phone.offline);
  },
  wipeKeys({ phone }) {
    phone.disk.values.clear();
    return phone.restart();
  },
};

/** With the faults gone, everyone finishes. Only the outbox's own timers send, or a new sign-in after a 401. */
async function recover(server, members) {
  for (const member of members) {
    const { phone } = member;
    Object.assign(phone, { offline: false, faultFor: () => {} });
    phone.killAfterWrites(Infinity);
    await phone.settle();
    if (phone.outbox.summary().paused) await phone.restart();
    while (member.isOnSite()) await member.act('towardsCheckOut');
    await member.develop();
  }
  for (let round = 0; round < 2; round++) {
    await Promise.all(members.map(({ phone }) => phone.settle()));
    if (members.some(({ phone }) => phone.outbox.summary().unsentCount)) server.clock.advance(HOUR);
  }
  await Promise.all(members.map(({ phone }) => phone.settle()));
  for (const { phone } of members) assert.deepEqual(phone.outbox.groups(), [], 'Work is stuck on a phone');
}

const shownOn = ({ state, checkIn, checkOut, checklist, photos, reportStatus }) => ({
  ...{ state, checkIn, checkOut, checklist, reportStatus },
  photos: photos.filter(({ hidden }) => !hidden).map(({ id, sha256 }) => [id, sha256]),
});

async function assertAgreement(server, day, members, { firstMail, reportEmail }) {
  const visitIds = [...new Set(members.flatMap(({ ledger }) => [...ledger.keys()]))];
  const newSites = new Set(
    members.flatMap(({ phone, ledger }) => [...ledger.keys()].map((id) => phone.work.visit(id).siteId)),
  );
  newSites.delete(day.site.id);
  for (const siteId of newSites) await day.owner.patch(`/sites/${siteId}`, { clientId: day.client.id });
  server.clock.advance(11 * MINUTE);
  await server.runJobs();
  await Promise.all(members.map(({ phone }) => phone.settle()));

  const visits = await Promise.all(visitIds.map(day.read));
  for (const visit of visits) {
    assert.ok(!visit.flags.includes('held') && !visit.flags.includes('overlap'), `Flagged ${visit.flags}`);
    assert.equal(visit.reportStatus, visit.checkOut ? 'sent' : 'none');
    for (const { phone, ledger, hashes, workOn } of members.filter((member) => member.ledger.has(visit.id))) {
      assert.deepEqual(workOn(visit), ledger.get(visit.id), 'The server lost or doubled something');
      const taken = visit.photos.filter(({ takenBy }) => takenBy === phone.person.id);
      assert.ok(
        taken.every(({ sha256 }) => hashes.delete(sha256)),
        'A photo was altered or stored twice',
      );
      assert.deepEqual(shownOn(phone.work.visit(visit.id)), shownOn(visit), 'Phone and server disagree');
      if (visit.checkOut)
        assert.ok(!phone.work.visit(visit.id).photos.some(({ local }) => local), 'Sent photos stayed');
    }
  }
  const emails = server.mail.splice(firstMail).filter(({ to }) => [to].flat().includes(reportEmail));
  const mailedIds = emails.map(({ text }) => visitIds.find((id) => text.includes(id)));
  assert.deepEqual(
    mailedIds.sort(),
    visits.flatMap(({ id, checkOut }) => (checkOut ? id : [])).sort(),
    'Not one email each',
  );
  return visits;
}

/** Runs one schedule for `crew` of the company `day`, and throws if any promise of the outbox is broken. */
export async function runSchedule(server, day, crew, { phones, steps, restartServerAt }) {
  // Far enough on for the visits of the last schedule to have left the phones' window.
  server.clock.advance(3 * DAY);
  const run = { firstMail: server.mail.length, reportEmail: freshEmail('client') };
  await day.owner.patch(`/clients/${day.client.id}`, { reportEmails: [run.reportEmail] });
  const people = crew.slice(0, phones.length);
  const plannedIds = await Promise.all(
    [people.slice(0, 2), ...people.map((person) => [person])].map((who) => day.plan(who)),
  );

  const members = await Promise.all(
    phones.map(async ({ faults: planned, source }, index) => {
      const phone = await simulatedPhone(server, people[index], { source });
      const coming = [...planned];
      phone.faultFor = () => coming.shift();
      return crewMember(phone, { siteId: day.site.id, templateId: day.template.id, ownItems: [index + 2] });
    }),
  );

  try {
    for (const [index, { name, who, pick }] of steps.entries()) {
      const member = members[who % members.length];
      server.clock.advance(1000);
      if (index === restartServerAt) await server.restart();
      if (member.phone.isDead()) await member.phone.restart();
      await (name in happenings ? happenings[name](member, pick, server) : member.act(name, pick, plannedIds));
    }
    await recover(server, members);
    return await assertAgreement(server, day, members, run);
  } finally {
    await Promise.all(members.map(({ phone }) => phone.workspace.close()));
  }
}
