import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { loadRoutes } from '../src/http/routeTable.js';
import { formWith } from './support/jpeg.js';
import { isRuleFor, requestFor, ROUTE_RULES } from './support/routeRules.js';
import { startTestServer } from './support/testServer.js';
import { buildWholeCompany } from './support/wholeCompany.js';

const RUNS = { seed: Number(process.env.SEED ?? 7), numRuns: Number(process.env.RUNS ?? 40), endOnFailure: true };
const routes = await loadRoutes();

let server, company;
before(async () => {
  server = await startTestServer({ now: '2030-03-04T08:00:00Z' });
  company = await buildWholeCompany(server, 'one');
});
after(() => server.close());

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const AWKWARD = [
  ...[null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, [], [[]], [null], {}, [{}]],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', "'", '\\', '../..', 'NaN', 'Infinity', '1e999', 'x'.repeat(5000), '\u0301'],
  ...['constructor', '__proto__', { constructor: 1 }, { toString: 1, valueOf: 1 }, { length: 1e9 }],
  ...[
    '1970-01-01',
    '2999-12-31',
    '2030-02-30',
    '1970-01-01T00:00+23:59',
    '2999-12-31T23:59-23:59',
    '0000-01-01T00:00Z',
  ],
  ...['00000000-0000-0000-0000-000000000000', ['00000000-0000-0000-0000-000000000000'], '0,0', 'Etc/GMT+12', '23:59'],
  ...[['a', 'b'], [1, 'b'], [1e30, '\0'], [{}, {}], [1, 2, 3, 4], null].map(cursorOf),
];
const anyValue = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
);
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** Every place in a schema where a value can stand, as a list of keys. */
const placesIn = ({ fields = {}, innerType }) =>
  Object.entries(innerType ? { 0: innerType } : fields).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((place) => [key, ...place]),
  ]);

function withValueAt(holder, [key, ...rest], value) {
  const copy = key === '0' ? [] : { ...holder };
  return Object.assign(copy, { [key]: rest.length > 0 ? withValueAt(holder?.[key], rest, value) : value });
}

/** Ways to spoil one part of a route's request. Each is a function from the request and a value to another request. */
function spoilersFor({ method, url, body, query, form }) {
  const inQuery = (name) => (request, value) => {
    const [path, search] = request.path.split('?');
    const params = new URLSearchParams(search);
    params.set(name, asText(value));
    if (Array.isArray(value)) params.append(name, 'again');
    return { ...request, path: `${path}?${params}` };
  };
  const inPath = (request, value) => ({
    ...request,
    path: url.replace(/:\w+/, () => `x${encodeURIComponent(asText(value))}`),
  });
  const inHeader = (name) => (request, value) => ({
    ...request,
    headers: { [name]: asText(value).replace(/[^ -~]/g, '?') },
  });
  const asWholeBody = (type) => (request, value) => ({
    path: request.path,
    body: asText(value),
    headers: { 'content-type': type },
  });
  const inBody = (place) => (request, value) => ({ ...request, body: withValueAt(request.body, place, value) });
  const inForm = (name) => (request, value) => ({ ...request, form: { ...request.form, [name]: asText(value) } });
  return [
    ...Object.keys(query?.fields ?? {}).map(inQuery),
    ...(url.includes(':') ? [inPath] : []),
    ...['x-device-time', 'authorization', 'content-type'].map(inHeader),
    ...(method === 'GET'
      ? []
      : ['application/json', 'multipart/form-data; boundary=x', 'multipart/form-data'].map(asWholeBody)),
    ...(body ? placesIn(body).map(inBody) : []),
    ...(form ? [...Object.keys(form.fields), 'file', 'constructor'].map(inForm) : []),
  ];
}

function assertHandled({ status, body }, request) {
  const label = `${status} ${JSON.stringify(body).slice(0, 200)} for ${JSON.stringify(request).slice(0, 600)}`;
  assert.ok(status < 500, label);
  if (status >= 400) assert.ok(body.error?.code && body.error.message, label);
}

async function sendSpoiled(rule, spoil, value, kind) {
  // Slow enough to stay under the limits on sign-in.
  server.clock.advance(250);
  const area = company.near;
  const context = { server, company, area, person: company.people[kind] };
  const record = rule.usesUp && rule.on !== 'invite' ? await area.make[rule.on]() : undefined;
  const request = spoil(await requestFor(rule, { ...context, record }), value);
  const { file, ...fields } = request.form ?? {};
  const sender = rule.as ? await rule.as(context) : context.person;
  const body = request.form ? formWith(fields, file) : request.body;
  assertHandled(await sender.send(rule.method, request.path, body, { headers: request.headers }), {
    ...request,
    form: fields,
  });
}

test('no file, however mangled, fails the site import', async () => {
  const cell = fc.oneof(
    anyValue.map(asText),
    fc.constantFrom('Depot', 'Acme', '41.5', '150', 'UTC', '"', '""', '"a"b', ';', '\t', '\r'),
  );
  const rows = fc.array(fc.array(cell, { maxLength: 10 }), { maxLength: 6 });
  const header = 'name,client,address,lat,lng,radius,notes,team,time zone\n';
  const nearlyRight = fc
    .tuple(fc.nat(8), cell)
    .map(([at, text]) => [['Depot', 'Acme', '1 Road', 1, 2, 99, '', '', 'UTC'].with(at, text)]);
  const sheet = fc.oneof(rows, nearlyRight).map((lines) => header + lines.map((cells) => cells.join()).join('\n'));
  const file = fc.oneof(
    { weight: 5, arbitrary: sheet },
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
  const property = fc.asyncProperty(file, async (csv) => {
    assertHandled(
      await company.people.owner.send('POST', '/sites/import', csv, { headers: { 'content-type': 'text/csv' } }),
      csv,
    );
  });
  await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns * 8 });
});

for (const rule of ROUTE_RULES) {
  const spoilers = spoilersFor(routes.find((route) => isRuleFor(route)(rule)));
  test(`no malformed value fails ${rule.title}`, async () => {
    const kinds = ['owner', 'teamManager', 'crew', 'contact'].filter((kind) => rule.who.includes(kind));
    const property = fc.asyncProperty(fc.constantFrom(...spoilers), anyValue, fc.constantFrom(...kinds), (...choice) =>
      sendSpoiled(rule, ...choice),
    );
    await fc.assert(property, { ...RUNS, numRuns: Math.ceil((RUNS.numRuns * spoilers.length) / 10) });
  });
}
