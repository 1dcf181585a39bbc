import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadRoutes, requireAccessRules } from '../src/http/routeTable.js';
import { formWith } from './support/jpeg.js';
import { EVERYONE, isRuleFor, requestFor, ROUTE_RULES, WHOLE_COMPANY } from './support/routeRules.js';
import { startTestServer } from './support/testServer.js';
import { buildWholeCompany } from './support/wholeCompany.js';

const routes = await loadRoutes();
let server, pairs;
before(async () => {
  server = await startTestServer({ now: '2030-03-04T08:00:00Z' });
  const [first, second] = await Promise.all(['one', 'two'].map((name) => buildWholeCompany(server, name)));
  pairs = [
    [first, second],
    [second, first],
  ];
});
after(() => server.close());

const OK = 'ok';

/** The statuses that a kind of person may get from a rule, on their own area, the other one, or another company's. */
function expected(rule, kind, where) {
  const reaches = { near: kind !== 'annexContact', far: [...WHOLE_COMPANY, ...(rule.anyArea ?? [])].includes(kind) };
  const inScope = !rule.on || reaches[where];
  if (!rule.who.includes(kind)) return kind === 'anonymous' ? [401] : inScope && kind !== 'leaver' ? [403] : [403, 404];
  return [inScope ? (rule.refuses?.[kind] ?? OK) : 404];
}

/** Text that must not occur in any answer to this person. */
function secretsFrom(kind, own, foreign) {
  const notes = ({ name }) => [`gate-of-${name}`, `note-of-${name}`];
  const people = ({ crew, manager }) => [crew.email, manager.email];
  const ofArea = (area) => [...notes(area), ...people(area), `inbox-of-${area.name}`, area.openVisit.id, area.team.id];
  const forContacts = [...ofArea(own.far), ...notes(own.near), ...people(own.near)];
  const secrets =
    {
      teamManager: [...ofArea(own.far), own.far.site.id, own.far.client.id],
      crew: [...ofArea(own.far), `inbox-of-${own.near.name}`, own.far.client.id],
      contact: [...forContacts, own.far.site.id, own.near.plannedVisit.id],
      annexContact: [...forContacts, own.far.site.id, own.near.site.id],
    }[kind] ?? (WHOLE_COMPANY.includes(kind) ? [] : [`-of-${own.name}`, ` of ${own.name}`]);
  return [...secrets, foreign.id, `-of-${foreign.name}`, ` of ${foreign.name}`];
}

function* attempts(rule) {
  for (const [own, foreign] of pairs) {
    const areas = rule.on ? { near: own.near, far: own.far, foreign: foreign.near } : { near: own.near };
    for (const [where, area] of Object.entries(areas)) {
      for (const kind of EVERYONE) yield { own, foreign, area, where, kind, statuses: expected(rule, kind, where) };
    }
  }
}

async function attempt(rule, { own, foreign, area, where, kind, statuses }, changeBody = (body) => body) {
  const succeeds = statuses[0] === OK;
  const context = { server, area, company: own, person: own.people[kind] };
  const record = succeeds && rule.usesUp ? await area.make[rule.on]() : undefined;
  const { path, body, form } = await requestFor(rule, { ...context, record });
  const sender = succeeds && rule.as ? await rule.as(context) : context.person;
  const { file, ...fields } = form ?? {};
  const answer = await sender.send(rule.method, path, form ? formWith(fields, file) : changeBody(body));

  const text = JSON.stringify(Buffer.isBuffer(answer.body) ? '' : answer.body);
  const label = `${rule.title} as ${kind} on ${where}: ${answer.status} ${text.slice(0, 200)}`;
  assert.ok(statuses.includes(answer.status < 300 ? OK : answer.status), `${label}; expected ${statuses}`);
  assert.deepEqual(
    secretsFrom(kind, own, foreign).filter((secret) => text.includes(secret)),
    [],
    label,
  );
}

const LISTS = ['/users', '/invites', '/clients', '/sites', '/templates', '/teams', '/schedules', '/visits'];
const everythingStored = () =>
  Promise.all(pairs.flatMap(([{ people }]) => LISTS.map((path) => people.owner.get(`${path}?limit=500`))));

test('every route declares who may call it, and has a rule here to check that against', () => {
  const unchecked = routes.filter((route) => !ROUTE_RULES.some(isRuleFor(route)));
  assert.deepEqual(
    unchecked.map(({ method, url }) => `${method} ${url}`),
    [],
  );
  assert.throws(() => requireAccessRules([{ method: 'GET', url: '/open' }]), /GET \/open declares no access rule/);
});

test('everyone is refused what is not theirs, and the refusals change nothing', async () => {
  const stored = await everythingStored();
  for (const rule of ROUTE_RULES) {
    const refusals = [...attempts(rule)].filter(({ statuses }) => statuses[0] !== OK);
    await Promise.all(refusals.map((refusal) => attempt(rule, refusal)));
  }
  assert.deepEqual(await everythingStored(), stored);
});

// For each field that holds ids: the record that it names, and what else a body needs for the field to count.
const ID_FIELDS = {
  companyId: ['company'],
  siteId: ['site'],
  templateId: ['template'],
  clientId: ['client', () => ({ role: 'client' })],
  siteIds: ['site', (area) => ({ role: 'client', clientId: area.client.id })],
  teamIds: ['team'],
  managesTeamIds: ['team', () => ({ role: 'manager' })],
  memberIds: ['crew'],
  crewIds: ['crew'],
  absentId: ['crew'],
  standInId: ['crew'],
  ids: ['plannedVisit'],
};
const SHARED_BY_AREAS = ['company', 'template'];
const FIELDS_IN_USE = { '(tick)': [], '(cancel)': [], '(here)': [], '(quick)': ['siteId', 'templateId'] };

test("an id inside a body is refused when it is outside the caller's scope", async () => {
  const stored = await everythingStored();
  const [[own, foreign]] = pairs;
  let tried = 0;
  for (const route of routes.filter(({ body }) => body)) {
    for (const rule of ROUTE_RULES.filter(isRuleFor(route))) {
      const fields = FIELDS_IN_USE[rule.title.split(' ')[2]] ?? Object.keys(route.body.fields);
      for (const field of fields.filter((name) => /Ids?$|^ids$/.test(name))) {
        const [recordName, restOfBody] = ID_FIELDS[field];
        const cases = [
          ['owner', foreign.near],
          ['teamManager', foreign.near],
        ];
        if (!SHARED_BY_AREAS.includes(recordName)) cases.push(['teamManager', own.far]);
        for (const [kind, outside] of cases.filter(([kind]) => rule.who.includes(kind))) {
          const { id } = outside[recordName];
          const given = { own, foreign, area: own.near, where: `${field} of ${outside.name}`, kind, statuses: [404] };
          const rest = restOfBody?.(own.near);
          const withId = (body) => ({
            ...(rest?.role && 'role' in route.body.fields ? { ...body, teamIds: [], ...rest } : body),
            [field]: field.endsWith('s') ? [id] : id,
          });
          await attempt(rule, given, withId);
          tried += 1;
        }
      }
    }
  }
  assert.ok(tried > 80, `only ${tried} were tried`);
  assert.deepEqual(await everythingStored(), stored);
});

for (const rule of ROUTE_RULES.filter(({ who, refuses }) => who.some((kind) => !refuses?.[kind]))) {
  test(`${rule.title} works for those who may, and shows them nothing more`, async () => {
    const allowed = [...attempts(rule)].filter(({ statuses }) => statuses[0] === OK);
    for (const given of allowed) await attempt(rule, given);
  });
}
