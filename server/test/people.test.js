import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@proof/domain/time/localTime';
import { memoryMailer } from '../src/external/mail/memoryMailer.js';
import { addMember, freshEmail, signIn, signUpOwner } from './support/people.js';
import { addClient, addSite, addTeam, PLAZA } from './support/records.js';
import { namesIn, refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer({ now: '2030-03-04T08:00:00Z' })));
after(() => server.close());

const accept = (person, invite) => person.send('POST', `/invites/${invite.id}/accept`, { name: 'New Starter' });

test('an invite is mailed with a link, in the company language, with its name kept as text', async () => {
  const owner = await signUpOwner(server, { companyName: 'Brillo <b> & "Hijos"', language: 'es' });
  const [staff, contact] = [freshEmail(), freshEmail()];
  await owner.post('/invites', { email: staff, role: 'crew' });
  await addClient(owner, { portalEmail: contact });
  await server.runJobs();

  const [toStaff, toContact] = [staff, contact].map((email) => server.mail.filter(({ to }) => to === email));
  assert.deepEqual([toStaff.length, toContact.length], [1, 1]);
  assert.equal(toStaff[0].subject, 'Únete a Brillo <b> & "Hijos" en Proof Service');
  assert.ok(toStaff[0].html.includes('Brillo &lt;b&gt; &amp; &quot;Hijos&quot;'));
  assert.match(toStaff[0].text, /acepta la invitación[^]*accept the invite/);
  assert.ok(toContact[0].text.includes(`${server.url}/app/portal`));
});

test('an invite is mailed later when the mail server was down', async (t) => {
  let isDown = false;
  const flaky = await startTestServer({ mailer: memoryMailer({ onSend: () => assert.ok(!isDown) }) });
  t.after(flaky.close);
  const owner = await signUpOwner(flaky);
  isDown = true;
  const { email } = await owner.post('/invites', { email: freshEmail(), role: 'crew' });
  await flaky.runJobs();
  isDown = false;
  flaky.clock.advance(6 * MINUTE);
  await flaky.runJobs();
  assert.equal(flaky.mail.filter(({ to }) => to === email).length, 1);
});

test('only its addressee accepts an invite, and only until it is revoked or replaced', async () => {
  const owner = await signUpOwner(server);
  const invitee = await signIn(server);
  const invite = (role) => owner.post('/invites', { email: invitee.email.toUpperCase(), role });
  const [replaced, revoked] = [await invite('manager'), await invite('manager')];
  assert.equal((await owner.delete(`/invites/${revoked.id}`)).status, 'revoked');
  const open = await invite('crew');

  for (const closed of [replaced, revoked]) await refused(accept(invitee, closed), 404, 'not_found');
  await refused(accept(await signIn(server), open), 404, 'not_found');
  await refused(invitee.send('GET', '/sites'), 403, 'no_company');
  const [first, repeat] = [await accept(invitee, open), await accept(invitee, open)];
  assert.deepEqual([first.body.role, repeat.body], ['crew', first.body]);
  await refused(owner.send('POST', '/invites', { email: invitee.email, role: 'crew' }), 409, 'already_member');

  await owner.patch(`/users/${first.body.id}`, { active: false });
  await refused(accept(invitee, open), 409, 'invite_closed');
  assert.equal((await accept(invitee, await invite('crew'))).body.id, first.body.id);
});

test("a stranger's company runs out of invites for the day", async () => {
  const owner = await signUpOwner(server);
  const invite = () => owner.send('POST', '/invites', { email: freshEmail(), role: 'crew' });
  for (let round = 0; round < 15; round += 1) await Promise.all(Array.from({ length: 20 }, invite));
  await refused(invite(), 429, 'mail_quota');
  await refused(owner.send('POST', '/clients', { name: 'A', portalEmail: freshEmail() }), 429, 'mail_quota');
  server.clock.advance(DAY);
  assert.equal((await invite()).status, 201);
  await server.runJobs();
});

test('a manager never changes an owner or makes one, and the last owner stays', async () => {
  const owner = await signUpOwner(server);
  const manager = await addMember(server, owner, { role: 'manager' });
  await refused(manager.send('PATCH', `/users/${owner.id}`, { name: 'Renamed' }), 403, 'forbidden');
  await refused(manager.send('PATCH', `/users/${manager.id}`, { role: 'owner' }), 403, 'forbidden');
  await refused(manager.send('POST', '/invites', { email: freshEmail(), role: 'owner' }), 403, 'forbidden');
  for (const change of [{ role: 'manager' }, { active: false }]) {
    await refused(owner.send('PATCH', `/users/${owner.id}`, change), 409, 'last_owner');
  }
  await refused(owner.send('DELETE', '/me'), 409, 'last_owner');

  await owner.patch(`/users/${manager.id}`, { role: 'owner' });
  const stepDown = (person) => person.send('PATCH', `/users/${person.id}`, { role: 'crew' });
  const together = await Promise.all([owner, manager].map(stepDown));
  assert.deepEqual(together.map(({ status }) => status).sort(), [200, 409]);
});

test("a deactivated manager's open invites to manage go with them, and those for crew stay", async () => {
  const owner = await signUpOwner(server);
  const manager = await addMember(server, owner, { role: 'manager' });
  for (const role of ['manager', 'crew']) await manager.post('/invites', { email: freshEmail(), role });
  await owner.patch(`/users/${manager.id}`, { active: false });
  assert.deepEqual(
    (await owner.get('/invites?status=pending')).items.map(({ role }) => role),
    ['crew'],
  );
});

test('a deactivated person reads nothing, hands in for seven days, and can be reactivated', async () => {
  const owner = await signUpOwner(server);
  const crew = await addMember(server, owner);
  await owner.patch(`/users/${crew.id}`, { active: false });
  const siteHere = () => crew.send('POST', '/sites', { id: randomUUID(), name: 'Back lot', ...PLAZA });

  server.clock.advance(7 * DAY - HOUR);
  const again = await signIn(server, crew.email);
  for (const person of [crew, again]) await refused(person.send('GET', '/sites'), 403, 'account_deactivated');
  assert.equal((await again.send('GET', '/me')).body.error.details.user.id, crew.id);
  const receipt = await siteHere();
  assert.deepEqual([receipt.status, Object.keys(receipt.body)], [202, ['id', 'held']]);

  await owner.patch(`/users/${crew.id}`, { active: false });
  server.clock.advance(2 * HOUR);
  await refused(siteHere(), 403, 'account_deactivated');
  await owner.patch(`/users/${crew.id}`, { active: true });
  assert.deepEqual(namesIn(await crew.get('/sites')), ['Back lot']);
});

test('deleting an account ends its tokens and frees its address, and its visits keep the name', async () => {
  const owner = await signUpOwner(server);
  const crew = await addMember(server, owner, { name: 'Leaving Soon' });
  const team = await addTeam(owner, { memberIds: [crew.id] });
  const checkIn = { at: server.clock.now().toISOString(), ...PLAZA, accuracyM: 10 };
  const visit = await crew.put(`/visits/${randomUUID()}`, { adHoc: true, siteId: (await addSite(owner)).id, checkIn });
  const otherPhone = await signIn(server, crew.email);

  await crew.delete('/me');
  for (const phone of [crew, otherPhone]) await refused(phone.send('GET', '/me'), 401, 'unauthenticated');
  assert.equal((await owner.get(`/visits/${visit.id}`)).attendance[0].name, 'Leaving Soon');
  assert.deepEqual((await owner.get(`/teams/${team.id}`)).memberIds, []);
  assert.ok(!JSON.stringify([await owner.get('/users'), await owner.get('/invites')]).includes(crew.email));
  await refused(owner.send('PATCH', `/users/${crew.id}`, { active: true }), 404, 'not_found');
  assert.equal((await signIn(server, crew.email)).user, null);
});

test('an owner who works alone can leave, which closes the company to its contacts and invitees', async () => {
  const owner = await signUpOwner(server);
  const contact = await addMember(server, owner, { role: 'client', clientId: (await addClient(owner)).id });
  const invite = await owner.post('/invites', { email: freshEmail(), role: 'manager' });
  await owner.delete('/me');
  await refused(contact.send('GET', '/sites'), 403, 'account_deactivated');
  await refused(accept(await signIn(server, invite.email), invite), 404, 'not_found');
});

test('a change of role drops the limits and teams that the new role has no use for', async () => {
  const owner = await signUpOwner(server);
  const [team, client] = [await addTeam(owner), await addClient(owner)];
  const person = await addMember(server, owner, { role: 'manager', teamIds: [team.id], managesTeamIds: [team.id] });
  const change = (changes) => owner.send('PATCH', `/users/${person.id}`, changes);
  assert.deepEqual(await refused(change({ role: 'client' }), 400, 'invalid'), { clientId: 'required' });
  assert.deepEqual(await refused(change({ clientId: client.id }), 400, 'invalid'), { clientId: 'not_for_role' });
  const { body } = await change({ role: 'client', clientId: client.id });
  assert.deepEqual([body.managesTeamIds, body.teamIds, body.clientId], [null, [], client.id]);
});
