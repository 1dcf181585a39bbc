import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { caller } from './support/caller.js';
import { eventually } from './support/eventually.js';
import { everyVisit, follower } from './support/fieldDay.js';
import { addMember, freshEmail, lastCodeFor } from './support/people.js';
import { emptySettings } from './support/scratch.js';
import { startServerProcess } from './support/serverProcess.js';
import { startSmtpListener } from './support/smtpListener.js';
import { firmWithSite, visitUnderway } from './support/underway.js';

let smtp, settings, servers;
const starts = [];
function start() {
  starts.push(startServerProcess(settings, { smtp }));
  return starts.at(-1);
}

const reports = () =>
  smtp.messages.filter(({ attachments }) => attachments.some((file) => file.contentType === 'application/pdf'));

before(async () => {
  [smtp, settings] = [await startSmtpListener(), await emptySettings()];
  servers = await Promise.all([start(), start(), start()]);
});
afterEach(() => servers.forEach((server) => assert.doesNotMatch(server.output(), /"level":"error"/)));
// Whichever start or test failed, a process or a listener left over would keep this file running for ever.
after(async () => {
  await Promise.allSettled(starts.map(async (starting) => (await starting).stop('SIGKILL')));
  await smtp.close();
});

/** Like a load balancer, gives each request to the next process. */
function balancer() {
  let turn = 0;
  return {
    clock: servers[0].clock,
    get mail() {
      return servers[0].mail;
    },
    get url() {
      return servers[turn++ % servers.length].url;
    },
  };
}

test('three processes share the five tries of a sign-in code', async () => {
  const [email, visitor] = [freshEmail(), caller(balancer())];
  await visitor.post('/auth/start', { email });
  const code = lastCodeFor(servers[0], email);
  const wrong = code === '000000' ? '000001' : '000000';
  await Promise.all([1, 2, 3, 4, 5].map(() => visitor.send('POST', '/auth/verify', { email, code: wrong })));
  assert.equal((await visitor.send('POST', '/auth/verify', { email, code })).status, 400);
});

test('a change of access on one process holds on the others from the next request', async () => {
  const { owner, crew } = await firmWithSite(balancer());
  const statuses = () =>
    Promise.all(servers.map(async (server) => (await caller(server, crew.token).send('GET', '/visits')).status));
  assert.deepEqual(await statuses(), [200, 200, 200]);
  await owner.patch(`/users/${crew.id}`, { active: false });
  assert.deepEqual(await statuses(), [403, 403, 403]);
});

test('under concurrent commits `since` misses nothing, and each report is sent by one process', async () => {
  const front = balancer();
  const firm = await firmWithSite(front);
  const device = follower(firm.owner, 3);
  const crews = [1, 2, 3, 4].map(async () => {
    const crew = await addMember(front, firm.owner);
    for (let round = 0; round < 3; round += 1) await (await visitUnderway(front, { ...firm, crew })).finish();
  });
  const allSent = eventually(async () => {
    await device.sync();
    return [...device.copy.values()].filter(({ reportStatus }) => reportStatus === 'sent').length === 12;
  });
  await Promise.all([...crews, allSent]);

  await device.sync();
  assert.deepEqual(device.copy, new Map((await everyVisit(firm.owner)).map((visit) => [visit.id, visit])));
  assert.equal(reports().length, 12);
  assert.equal(new Set(reports().map(({ messageId }) => messageId)).size, 12);
});

test('when a process is killed in the middle of a report, another sends it, once', async () => {
  const [doomed, ...others] = servers;
  await Promise.all(others.map((server) => server.stop()));
  const firm = await firmWithSite(doomed);
  const visit = await visitUnderway(doomed, firm);
  const sentBefore = reports().length;
  smtp.hangs = true;
  await visit.finish();
  await eventually(async () => (await firm.owner.get(visit.path)).reportStatus === 'generated');

  servers = [doomed, ...(await Promise.all([start(), start()]))];
  assert.equal(await doomed.stop('SIGKILL'), 'SIGKILL');
  smtp.hangs = false;
  const owner = caller(servers[1], firm.owner.token);
  await eventually(async () => (await owner.get(visit.path)).reportStatus === 'sent');
  assert.equal(reports().length, sentBefore + 1);
});
