// A company as plain objects, and random changes that are made both to those and through the API.
import { MORNING, at, fix, leaving, put } from './fieldDay.js';
import { addClient, addSite, addTeam } from './records.js';

const ids = (records) => records && records.map(({ id }) => id);
const isStaff = ({ role }) => role !== 'client';
const liveSites = (world) => world.sites.filter((site) => !site.deleted);
const inState = (world, ...states) => world.pick(world.visits.filter(({ state }) => states.includes(state)));
const assignment = (world) => ({ people: world.some(world.people.filter(isStaff)), teams: world.some(world.teams) });
const asBody = ({ people, teams }) => ({ crewIds: ids(people), teamIds: ids(teams) });

/** From here on the visit keeps its crew and its client. */
const settle = (world, visit, state) =>
  Object.assign(visit, { crew: world.crewOf(visit), client: world.clientOf(visit), state });

async function plan(world, id) {
  const visit = { id, state: 'scheduled', site: world.pick(liveSites(world)), ...assignment(world) };
  await put(world.owner, visit, { siteId: visit.site.id, scheduledAt: at(700), ...asBody(visit) });
  world.visits.push(visit);
}

async function schedule(world, id) {
  const made = { id, site: world.pick(liveSites(world)), ...assignment(world) };
  made.people = [...new Set([...made.people, world.people[0]])];
  await world.owner.post('/schedules', {
    id,
    siteId: made.site.id,
    startDate: MORNING.slice(0, 10),
    startTime: '20:00',
    ...asBody(made),
  });
  const { items } = await world.owner.get(`/visits?scheduleId=${id}`);
  world.schedules.push(made);
  world.visits.push({ ...made, id: items[0].id, state: 'scheduled' });
}

async function reassign(world) {
  const visit = inState(world, 'scheduled');
  if (visit) await put(world.owner, visit, asBody(Object.assign(visit, assignment(world))));
}

async function cancel(world) {
  const visit = inState(world, 'scheduled', 'in_progress');
  if (visit) await put(world.owner, settle(world, visit, 'cancelled'), { state: 'cancelled' });
}

async function start(world) {
  const visit = inState(world, 'scheduled');
  const worker = visit && world.pick(world.crewOf(visit));
  if (!worker) return;
  await put(worker.api, visit, { checkIn: fix(world.minute) });
  Object.assign(settle(world, visit, 'in_progress'), { worker });
}

async function finish(world) {
  const visit = inState(world, 'in_progress');
  if (visit) await put(visit.worker.api, settle(world, visit, 'completed'), { checkOut: leaving(world.minute) });
}

async function quickCheckIn(world, id) {
  const worker = world.pick(world.people.filter(isStaff));
  const offered = ids((await worker.api.get('/sites')).items);
  const site = world.pick(world.sites.filter((each) => offered.includes(each.id)));
  if (!site) return;
  const visit = { id, site, people: [worker], teams: [], quickBy: worker, worker };
  await put(worker.api, visit, { adHoc: true, siteId: site.id, checkIn: fix(world.minute) });
  world.visits.push(settle(world, visit, 'in_progress'));
}

async function regroup(world) {
  const team = world.pick(world.teams);
  const sites = world.some(liveSites(world));
  // A team keeps the history of a site that was deleted while it had it.
  team.sites = [...team.sites.filter(({ deleted }) => deleted), ...sites];
  team.members = world.some(world.people.filter(isStaff));
  await world.owner.patch(`/teams/${team.id}`, { memberIds: ids(team.members), siteIds: ids(sites) });
}

async function deleteTeam(world) {
  if (world.teams.length < 2) return;
  const team = world.teams.pop();
  await world.owner.delete(`/teams/${team.id}`);
  for (const each of [...world.schedules, ...world.visits.filter(({ state }) => state === 'scheduled')]) {
    each.teams = each.teams.filter((other) => other !== team);
  }
  for (const person of world.people) person.limit &&= person.limit.filter((other) => other !== team);
}

async function changeStanding(world) {
  const person = world.pick(world.people.slice(1));
  if (person.role === 'client') {
    person.sites = world.pick([null, world.some(liveSites(world).filter(({ client }) => client === person.client))]);
    return world.owner.patch(`/users/${person.id}`, { siteIds: ids(person.sites) });
  }
  person.role = world.pick(['crew', 'manager']);
  person.limit =
    person.role === 'manager' ? world.pick([null, world.some(world.teams), world.some(world.teams)]) : null;
  return world.owner.patch(`/users/${person.id}`, { role: person.role, managesTeamIds: ids(person.limit) });
}

async function moveSite(world) {
  const site = Object.assign(world.pick(liveSites(world)), { client: world.pick(world.clients) });
  await world.owner.patch(`/sites/${site.id}`, { clientId: site.client.id });
}

async function deleteSite(world) {
  if (liveSites(world).length < 4) return;
  const site = Object.assign(world.pick(liveSites(world)), { deleted: true });
  await world.owner.delete(`/sites/${site.id}`);
  for (const visit of world.visits)
    if (visit.site === site && visit.state === 'scheduled') settle(world, visit, 'cancelled');
}

async function togglePicker(world) {
  world.crewSeeAllSites = !world.crewSeeAllSites;
  await world.owner.patch('/company', { crewSeeAllSites: world.crewSeeAllSites });
}

// Work arrives three minutes after it was recorded, so a person may be on several visits at once.
const thenTimePasses = (change) => async (world, id) => {
  world.minute += 4;
  world.goTo(world.minute + 3);
  await change(world, id);
};

const OFTEN = [plan, plan, start, regroup, changeStanding];
export const CHANGES = [
  ...[...OFTEN, ...OFTEN, ...OFTEN],
  ...[schedule, reassign, reassign, cancel, finish, quickCheckIn, deleteTeam, moveSite, deleteSite, togglePicker],
].map(thenTimePasses);

/** `draw` gives the next random whole number. */
export async function randomCompany({ owner, ana, site, hire, goTo }, draw) {
  const pick = (choices) => choices[draw() % choices.length];
  const clients = [{ id: site.clientId }, await addClient(owner)];
  const world = {
    ...{ owner, goTo, clients, pick, minute: 0, crewSeeAllSites: true, teams: [], visits: [], schedules: [] },
    some: (choices) => choices.filter(() => draw() % 3 === 0),
    sites: [{ id: site.id, client: clients[0] }],
    people: [
      { id: owner.id, api: owner, role: 'owner' },
      { id: ana.id, api: ana, role: 'crew' },
    ],
    crewOf: (visit) => visit.crew ?? [...new Set([...visit.people, ...visit.teams.flatMap(({ members }) => members)])],
    clientOf: (visit) => visit.client ?? visit.site.client,
  };
  for (let count = 3 + (draw() % 3); count > 0; count -= 1) {
    const client = pick(clients);
    world.sites.push({ id: (await addSite(owner, { clientId: client.id, notes: 'Gate code' })).id, client });
  }
  for (let count = 2 + (draw() % 2); count > 0; count -= 1)
    world.teams.push({ id: (await addTeam(owner)).id, members: [], sites: [] });
  for (const [role, client] of [['crew'], ['manager'], ['manager'], ...clients.map((each) => ['client', each])]) {
    const api = await hire({ role, clientId: client?.id });
    world.people.push({ id: api.id, api, role, client });
  }
  return world;
}
