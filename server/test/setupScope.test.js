import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createServer } from '../src/createServer.js';
import { caller } from './support/caller.js';
import { addMember, freshEmail, signUpOwner } from './support/people.js';
import { addSite, addTeam, addTemplate, PLAZA } from './support/records.js';
import { namesIn, refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

/** Sites East and West, each with its own client and team, and East's crew member and manager. */
async function twoTeams() {
  const owner = await signUpOwner(server);
  const east = await addSite(owner, { name: 'East', notes: 'East gate' });
  const west = await addSite(owner, { name: 'West', notes: 'West gate' });
  const eastTeam = await addTeam(owner, { name: 'East team', siteIds: [east.id] });
  const westTeam = await addTeam(owner, { name: 'West team', siteIds: [west.id] });
  const crew = await addMember(server, owner, { name: 'East crew', teamIds: [eastTeam.id] });
  const manager = await addMember(server, owner, {
    role: 'manager',
    name: 'East manager',
    managesTeamIds: [eastTeam.id],
  });
  return { owner, east, west, eastTeam, westTeam, crew, manager };
}

const notesSeenBy = async (person) => (await person.get('/sites')).items.flatMap(({ notes }) => notes ?? []);
const assign = (owner, site, crew) =>
  owner.put(`/visits/${randomUUID()}`, {
    siteId: site.id,
    scheduledAt: server.clock.now().toISOString(),
    crewIds: [crew.id],
  });

test('a limited manager sees the "New site here" of their own crew, and the visit there', async () => {
  const { owner, westTeam, crew, manager } = await twoTeams();
  const westManager = await addMember(server, owner, { role: 'manager', managesTeamIds: [westTeam.id] });
  const site = await crew.post('/sites', { id: randomUUID(), name: 'Back lot', ...PLAZA });
  const checkIn = { at: server.clock.now().toISOString(), ...PLAZA, accuracyM: 10 };
  const visit = await crew.put(`/visits/${randomUUID()}`, { adHoc: true, siteId: site.id, checkIn });
  assert.equal((await manager.get('/attention')).items[0].site.id, site.id);
  assert.equal((await manager.get(`/visits/${visit.id}`)).state, 'in_progress');
  await refused(westManager.send('GET', `/visits/${visit.id}`), 404, 'not_found');
});

test("crew read a site's notes through their team or an assigned visit, never through a Quick Check-In", async () => {
  const { owner, west, crew } = await twoTeams();
  const checkIn = { at: server.clock.now().toISOString(), ...PLAZA, accuracyM: 10 };
  await crew.put(`/visits/${randomUUID()}`, { adHoc: true, siteId: west.id, checkIn });
  assert.deepEqual(await notesSeenBy(crew), ['East gate']);
  assert.deepEqual(Object.keys(await crew.get(`/sites/${west.id}`)), [
    'id',
    'name',
    'address',
    'lat',
    'lng',
    'radiusM',
    'timeZone',
    'version',
  ]);
  assert.deepEqual(namesIn(await crew.get(`/sites?clientId=${west.clientId}`)), []);

  const visit = await assign(owner, west, crew);
  assert.deepEqual(await notesSeenBy(crew), ['East gate', 'West gate']);
  await owner.put(`/visits/${visit.id}`, { crewIds: [] });
  assert.deepEqual(await notesSeenBy(crew), ['East gate']);
});

test("the picker setting narrows crew to their teams' sites, their visits' sites and the sites they made", async () => {
  const { owner, west, crew } = await twoTeams();
  await owner.patch('/company', { crewSeeAllSites: false });
  await crew.post('/sites', { id: randomUUID(), name: 'Lay-by', ...PLAZA });
  assert.deepEqual(namesIn(await crew.get('/sites')), ['East', 'Lay-by']);
  await refused(crew.send('GET', `/sites/${west.id}`), 404, 'not_found');
  await assign(owner, west, crew);
  assert.deepEqual(namesIn(await crew.get('/sites')), ['East', 'Lay-by', 'West']);
});

test("a limited manager sees their teams' people, sites and clients, and filters reveal no more", async () => {
  const { owner, east, west, eastTeam, westTeam, crew, manager } = await twoTeams();
  await owner.patch(`/users/${crew.id}`, { teamIds: [eastTeam.id, westTeam.id] });
  assert.deepEqual(namesIn(await manager.get('/users')), ['East crew', 'East manager']);
  assert.deepEqual((await manager.get(`/users/${crew.id}`)).teamIds, [eastTeam.id]);
  assert.deepEqual(namesIn(await manager.get('/teams')), ['East team']);
  assert.deepEqual(
    (await manager.get('/clients')).items.map(({ id }) => id),
    [east.clientId],
  );
  for (const path of [
    '/sites?q=West',
    `/sites?clientId=${west.clientId}`,
    `/sites?teamId=${westTeam.id}`,
    `/users?teamId=${westTeam.id}`,
  ]) {
    assert.deepEqual(namesIn(await manager.get(path)), [], path);
    assert.equal((await owner.get(path)).items.length, 1, path);
  }
});

test("a limited manager's sites stay in their teams, and keep the teams that they cannot see", async () => {
  const { owner, east, west, eastTeam, westTeam, manager } = await twoTeams();
  assert.deepEqual((await addSite(manager, { clientId: east.clientId })).teamIds, [eastTeam.id]);
  const change = (changes) => manager.send('PATCH', `/sites/${east.id}`, changes);
  await refused(change({ clientId: west.clientId }), 404, 'not_found');
  await refused(change({ teamIds: [eastTeam.id, westTeam.id] }), 404, 'not_found');
  await refused(change({ teamIds: [] }), 403, 'forbidden');

  await owner.patch(`/sites/${east.id}`, { teamIds: [eastTeam.id, westTeam.id] });
  assert.deepEqual((await change({ teamIds: [eastTeam.id] })).body.teamIds, [eastTeam.id]);
  assert.equal((await owner.get(`/sites/${east.id}`)).teamIds.length, 2);
});

test('a limited manager gives no invite wider than their limit', async () => {
  const { owner, east, west, eastTeam, westTeam, crew, manager } = await twoTeams();
  const invite = (body) => manager.send('POST', '/invites', { email: freshEmail(), ...body });
  const statuses = [
    [201, { role: 'crew', teamIds: [eastTeam.id] }],
    [201, { role: 'manager', managesTeamIds: [eastTeam.id] }],
    [201, { role: 'client', clientId: east.clientId, siteIds: [east.id] }],
    [403, { role: 'manager' }],
    [403, { role: 'client', clientId: east.clientId }],
    [404, { role: 'crew', teamIds: [westTeam.id] }],
    [404, { role: 'manager', managesTeamIds: [eastTeam.id, westTeam.id] }],
    [404, { role: 'client', clientId: west.clientId, siteIds: [west.id] }],
  ];
  for (const [status, body] of statuses) assert.equal((await invite(body)).status, status, JSON.stringify(body));

  const { body: narrow } = await invite({ role: 'manager', managesTeamIds: [] });
  await refused(manager.send('PATCH', `/invites/${narrow.id}`, { managesTeamIds: null }), 403, 'forbidden');
  await refused(manager.send('PATCH', `/users/${manager.id}`, { managesTeamIds: null }), 403, 'forbidden');
  await owner.patch(`/users/${crew.id}`, { active: false });
  await refused(invite({ email: crew.email, role: 'crew' }), 403, 'forbidden');
});

test("removing a team or a site never widens anyone's view", async () => {
  const { owner, east, eastTeam, crew, manager } = await twoTeams();
  await addSite(owner, { name: 'East annex', clientId: east.clientId });
  const contact = await addMember(server, owner, { role: 'client', clientId: east.clientId, siteIds: [east.id] });
  const invite = await owner.post('/invites', { email: freshEmail(), role: 'manager', managesTeamIds: [eastTeam.id] });
  assert.deepEqual([namesIn(await contact.get('/sites')), await notesSeenBy(contact)], [['East'], []]);

  await owner.delete(`/teams/${eastTeam.id}`);
  assert.deepEqual([namesIn(await manager.get('/sites')), await notesSeenBy(crew)], [[], []]);
  assert.deepEqual((await owner.get(`/invites/${invite.id}`)).managesTeamIds, []);
  await owner.delete(`/sites/${east.id}`);
  assert.deepEqual(namesIn(await contact.get('/sites')), []);
});

test("a contact's chosen sites must be their client's, and a site that moves away leaves their view", async () => {
  const { owner, east, west } = await twoTeams();
  const contact = await addMember(server, owner, { role: 'client', clientId: east.clientId, siteIds: [east.id] });
  await refused(owner.send('PATCH', `/users/${contact.id}`, { siteIds: [west.id] }), 404, 'not_found');
  await owner.patch(`/sites/${east.id}`, { clientId: west.clientId });
  assert.deepEqual(namesIn(await contact.get('/sites')), []);
});

test('a change of access made in one process holds in another from the next request', async (t) => {
  const { owner, westTeam, manager } = await twoTeams();
  const second = await createServer({ config: { ...server.deps.config, port: 0 } });
  t.after(second.close);
  const elsewhere = caller({ url: await second.listen() }, manager.token);
  assert.deepEqual(namesIn(await elsewhere.get('/sites')), ['East']);
  await owner.patch(`/users/${manager.id}`, { managesTeamIds: [westTeam.id] });
  assert.deepEqual(namesIn(await elsewhere.get('/sites')), ['West']);
  await owner.patch(`/users/${manager.id}`, { active: false });
  await refused(elsewhere.send('GET', '/sites'), 403, 'account_deactivated');
});

test("a phone's offline copy follows changes, and starts again when its scope changes", async () => {
  const { owner, east, west, eastTeam, crew } = await twoTeams();
  let since = '';
  async function sync() {
    const copy = await crew.get(`/offline-copy?since=${since}`);
    since = copy.since;
    const sites = copy.sites.map(({ name, notes }) => notes ?? name).sort();
    return [copy.full, sites, copy.removedSiteIds, copy.templates?.length];
  }
  assert.deepEqual(await sync(), [true, ['East gate', 'West'], [], 0]);
  await assign(owner, east, crew);
  assert.deepEqual(await sync(), [false, [], [], undefined]);
  await owner.patch(`/sites/${east.id}`, { notes: 'New code' });
  await owner.delete(`/sites/${west.id}`);
  assert.deepEqual(await sync(), [false, ['New code'], [west.id], undefined]);
  await addTemplate(owner);
  assert.deepEqual(await sync(), [false, [], [], 1]);
  await owner.patch(`/teams/${eastTeam.id}`, { memberIds: [] });
  assert.deepEqual(await sync(), [true, ['East'], [], 1]);
});
