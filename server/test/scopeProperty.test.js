// Random companies and changes, against a statement of who sees what that shares no code with the server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { everyVisit, firmsOnOneServer, follower, idsOf, sortedIds } from './support/fieldDay.js';
import { CHANGES, randomCompany } from './support/randomCompany.js';

const openFirm = firmsOnOneServer();
const RUNS = Number(process.env.SCOPE_RUNS ?? 8);
const SEED = Number(process.env.SCOPE_SEED ?? 2030);

const isOffice = ({ role }) => role === 'owner' || role === 'manager';
const seesAll = (person) => isOffice(person) && (person.role === 'owner' || !person.limit);
const teamsOf = (world, person) =>
  world.teams.filter((team) => (isOffice(person) ? person.limit?.includes(team) : team.members.includes(person)));
const isChosen = (person, site) => !person.sites || person.sites.includes(site);
const hasTeamAt = (world, person, site) => teamsOf(world, person).some((team) => team.sites.includes(site));

const manages = (world, person, plan) =>
  seesAll(person) ||
  (isOffice(person) && (hasTeamAt(world, person, plan.site) || plan.teams.some((team) => person.limit.includes(team))));

function seesVisit(world, person, visit) {
  if (person.role !== 'client') return manages(world, person, visit) || world.crewOf(visit).includes(person);
  const begun = visit.state === 'in_progress' || visit.state === 'completed';
  return begun && world.clientOf(visit) === person.client && isChosen(person, visit.site);
}

const isGiven = (world, person, visit) =>
  ['scheduled', 'in_progress'].includes(visit.state) &&
  visit.quickBy !== person &&
  world.crewOf(visit).includes(person);

function seesSite(world, person, site) {
  if (site.deleted) return false;
  if (person.role === 'client') return site.client === person.client && isChosen(person, site);
  if (isOffice(person)) return seesAll(person) || hasTeamAt(world, person, site);
  return (
    world.crewSeeAllSites ||
    hasTeamAt(world, person, site) ||
    world.visits.some((visit) => visit.site === site && isGiven(world, person, visit))
  );
}

const mayReadNotes = (world, person, visit) =>
  person.role !== 'client' &&
  (manages(world, person, visit) || isGiven(world, person, visit) || hasTeamAt(world, person, visit.site));

async function compareReads(world, person) {
  const { api } = person;
  const expected = world.visits.filter((visit) => seesVisit(world, person, visit));
  const listed = await everyVisit(api);
  assert.deepEqual(sortedIds(...listed), sortedIds(...expected), 'visits');
  for (const { id, site } of listed.filter((visit) => visit.site.notes)) {
    assert.ok(
      mayReadNotes(
        world,
        person,
        expected.find((visit) => visit.id === id),
      ),
      `notes of ${site.name}`,
    );
  }
  for (const visit of world.visits.slice(-4)) {
    assert.equal((await api.send('GET', `/visits/${visit.id}`)).status, expected.includes(visit) ? 200 : 404);
  }
  assert.deepEqual(
    idsOf(await api.get('/sites')),
    sortedIds(...world.sites.filter((site) => seesSite(world, person, site))),
    'sites',
  );
  if (isOffice(person)) {
    const planned = expected.filter((visit) => !visit.quickBy && visit.state !== 'cancelled');
    assert.equal((await api.get('/dashboard')).scheduled, planned.length, 'figures');
    const schedules = world.schedules.filter((schedule) => !schedule.site.deleted && manages(world, person, schedule));
    assert.deepEqual(idsOf(await api.get('/schedules')), sortedIds(...schedules), 'schedules');
    const teams = seesAll(person) ? world.teams : teamsOf(world, person);
    assert.deepEqual(idsOf(await api.get('/teams')), sortedIds(...teams), 'teams');
    const known = world.people.filter(
      (other) => seesAll(person) || other === person || teams.some(({ members }) => members.includes(other)),
    );
    assert.deepEqual(idsOf(await api.get('/users')), sortedIds(...known), 'people');
  }
  return listed;
}

async function playOut(numbers) {
  const draws = numbers[Symbol.iterator]();
  const world = await randomCompany(await openFirm(), () => draws.next().value);
  const devices = world.people.map((person) => ({ person, ...follower(person.api, 2), couldSee: new Set() }));
  const noteWhatShows = () => {
    for (const { person, couldSee } of devices) {
      for (const visit of world.visits) if (seesVisit(world, person, visit)) couldSee.add(visit.id);
    }
  };
  async function change() {
    await world.pick(CHANGES)(world, randomUUID());
    noteWhatShows();
  }
  async function check(device) {
    let interruptions = 2;
    // The world also changes between the pages of one sync.
    const { removed } = await device.sync('', () => interruptions-- > 0 && change());
    removed.push(...(await device.sync()).removed);
    assert.deepEqual(
      removed.filter((id) => !device.couldSee.has(id)),
      [],
      'removed ids that were never visible',
    );
    const listed = await compareReads(world, device.person);
    assert.deepEqual(device.copy, new Map(listed.map((visit) => [visit.id, visit])));
  }

  for (let round = 0; round < 18; round += 1) {
    for (let count = 0; count < 3; count += 1) await change();
    await check(world.pick(devices));
  }
  for (const device of devices) await check(device);
}

test('each person reads exactly their own, directly and through since', () => {
  const numbers = fc.noBias(fc.infiniteStream(fc.nat({ max: 1_000_000 })));
  return fc.assert(fc.asyncProperty(numbers, playOut), { seed: SEED, numRuns: RUNS, endOnFailure: true });
});
