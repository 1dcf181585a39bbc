import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { HOUR, millis, MINUTE } from '@proof/domain/time/localTime';
import { signUpOwner } from './support/people.js';
import { addClient, addSite } from './support/records.js';
import { namesIn, refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';

let server, owner;
before(async () => (server = await startTestServer()));
beforeEach(async () => {
  server.clock.advance(MINUTE);
  owner = await signUpOwner(server);
});
after(() => server.close());

const send = (csv, query = '', person = owner) =>
  person.send('POST', `/sites/import${query}`, csv, { headers: { 'content-type': 'text/csv' } });
const lines = (...rows) => `${rows.join('\n')}\n`;
const HEADER = 'name,address,client,latitude,longitude,radius,notes,team,time zone';
const CLEAN = lines(
  HEADER,
  'Café Peñón,"5 High St, Unit 2",Acme,41.5,-87.25,200,"Gate ""B""\nCode 44",Nights,America/Chicago',
  'Depot,4 Mill Lane,Borealis,-33.75,151.125,,,,',
);

async function counts(...request) {
  const { created, updated, unchanged, errors } = (await send(...request)).body;
  return [created, updated, unchanged, errors.map(({ row, column, problem }) => [row, column, problem.code])];
}

test('a preview stores nothing, an import creates what is missing, and a repeat changes nothing', async () => {
  const preview = await send(CLEAN, '?dryRun=true');
  assert.deepEqual(preview.body, {
    created: 2,
    updated: 0,
    unchanged: 0,
    errors: [],
    newClients: ['Acme', 'Borealis'],
    newTeams: ['Nights'],
  });
  await send(CLEAN, '?dryRun');
  for (const path of ['/sites', '/clients', '/teams']) assert.deepEqual(namesIn(await owner.get(path)), []);

  const together = await Promise.all([send(CLEAN), send(CLEAN)]);
  assert.deepEqual(together.map(({ body }) => body.created).sort(), [0, 2]);
  const [cafe, depot] = (await owner.get('/sites')).items;
  const { address, clientName, lat, lng, radiusM, notes, timeZone } = cafe;
  assert.deepEqual(
    [address, clientName, lat, lng, radiusM, notes, timeZone, depot.radiusM],
    ['5 High St, Unit 2', 'Acme', 41.5, -87.25, 200, 'Gate "B"\nCode 44', 'America/Chicago', 150],
  );
  assert.deepEqual((await owner.get('/teams')).items[0].siteIds, [cafe.id]);
  assert.deepEqual(await counts(CLEAN), [0, 0, 2, []]);
});

test('a file as people really save it reads the same as a clean one', async () => {
  await send(CLEAN);
  const spellings = {
    'semicolons, decimal commas, a BOM and CRLF':
      '\ufeffName;Address;Client;Latitude;Longitude;Radius;Notes\r\nCafé Peñón;5 High St, Unit 2;Acme;41,5;-87,25;200;"Gate ""B""\r\nCode 44"\r\nDepot;4 Mill Lane;Borealis;-33,75;151,125;;\r\n',
    'tabs, other headings and another order': lines(
      'LON\tExtra\tCustomer\t Site \tLat',
      '-87.25\t\tACME\tcafé  peñón\t41.5',
      '151.125\tx\tBorealis\tDepot\t-33.75',
    ),
    'a title, blank rows and spaces': lines(
      'Site list; March, 2030',
      '',
      'Site, Customer, Address, Radius (m)',
      ',,,',
      ' Cafe\u0301 Peñón , Acme , "5 High St, Unit 2" , 200 m',
      '',
      'Depot,Borealis',
    ),
    'a sep line, Spanish headings and compass points':
      'sep=;\rSitio;Cliente;Latitud;Longitud\rCafé Peñón;Acme;41.5° N;87,25 W\rDepot;Borealis;\u221233.75;151.125E',
  };
  for (const [name, csv] of Object.entries(spellings)) assert.deepEqual(await counts(csv), [0, 0, 2, []], name);
});

test('a curly apostrophe does not make a second site, though an accent does', async () => {
  const fileOf = (name) => lines('name,client,address,Latitude (WGS 84),lng', `${name},Acme,1 Road,1,2`);
  await send(fileOf("O'Hare Peña"));
  assert.deepEqual(await counts(fileOf('O’Hare Peña')), [0, 0, 1, []]);
  assert.deepEqual(await counts(fileOf("O'Hare Pena")), [1, 0, 0, []]);
});

test('an update keeps what a blank cell does not say, and reaches future visits', async () => {
  await send(CLEAN);
  const [{ id: siteId }] = (await owner.get('/sites')).items;
  const scheduledAt = new Date(millis(server.clock.now()) + HOUR).toISOString();
  const visit = await owner.put(`/visits/${randomUUID()}`, { siteId, scheduledAt });

  assert.deepEqual(await counts(lines(HEADER, 'CAFÉ PEÑÓN,,acme,,,300,,Days | Weekends,')), [0, 1, 0, []]);
  const { name, lat, radiusM, notes } = await owner.get(`/sites/${siteId}`);
  assert.deepEqual([name, lat, radiusM, notes], ['Café Peñón', 41.5, 300, 'Gate "B"\nCode 44']);
  assert.deepEqual(
    (await owner.get('/teams')).items.map((team) => `${team.name} ${team.siteIds.length}`),
    ['Days 1', 'Nights 0', 'Weekends 1'],
  );
  assert.equal((await owner.get(`/visits/${visit.id}`)).site.radiusM, 300);
});

test('errors carry the row that a spreadsheet shows, and the other rows go in', async () => {
  const { id: clientId } = await addClient(owner, { name: 'Twins' });
  for (const address of ['1 Left St', '2 Right St']) await addSite(owner, { clientId, name: 'Kiosk', address });
  const csv = lines(
    'Our sites',
    'name,address,client,lat,lng,radius',
    'Good,"1 Road\nRear door",Acme,1,2',
    '',
    ',2 Road,Unused,1,2',
    'North,3 Road,Unused,95,2',
    'Half,4 Road,Unused,1,',
    'Wide,5 Road,Unused,1,2,1.500',
    'Commas,6 Road,Unused,41,5,-87,25',
    'GOOD,7 Road,acme,1,2',
    'Kiosk,9 Other St,Twins,1,2',
    'Unknown,No such street,Unused',
    'Geocoded,4 Oak Lane,Acme',
  );
  assert.deepEqual(await counts(csv), [
    2,
    0,
    0,
    [
      [5, 'name', 'required'],
      [6, 'latitude', 'too_large'],
      [7, 'longitude', 'required'],
      [8, 'radius', 'too_small'],
      [9, undefined, 'too_many_cells'],
      [10, undefined, 'repeats_row'],
      [11, undefined, 'ambiguous_site'],
      [12, 'address', 'no_such_address'],
    ],
  ]);
  assert.equal((await owner.get('/sites?q=geocoded')).items[0].lat, 41.8917);
  assert.deepEqual(namesIn(await owner.get('/clients')), ['Acme', 'Twins']);
});

test('a position with a lost minus sign or swapped columns is reported, and a far site needs only its zone', async () => {
  await owner.patch('/company', { timeZone: 'America/Chicago' });
  const sheet = lines(
    'name,address,client,lat,lon,tz',
    'Right,1 Road,Acme,41.88,-87.63,',
    'No minus,2 Road,Acme,41.88,87.63,',
    'Swapped,3 Road,Acme,-87.63,41.88,',
    'Kolkata,4 Road,Acme,22.57,88.36,Asia/Kolkata',
    'Extra minus,5 Road,Acme,22.57,-88.36,Asia/Kolkata',
    'London,6 Road,Acme,51.5,-0.12,',
  );
  const errors = [
    [3, 'longitude', 'wrong_sign'],
    [4, 'longitude', 'swapped'],
    [6, 'longitude', 'wrong_sign'],
  ];
  assert.deepEqual(await counts(sheet), [3, 0, 0, errors]);

  const moves = lines('name,client,lat,lon', 'Right,Acme,41.88,87.63', 'Kolkata,Acme,22.58,88.37');
  assert.deepEqual(await counts(moves), [0, 1, 0, [[2, 'longitude', 'wrong_sign']]]);
});

test('a failing geocoder is not asked for every row', async (t) => {
  const locate = t.mock.fn(() => Promise.reject(new Error('Away')));
  const cutOff = await startTestServer({ geocoder: { locate } });
  t.after(cutOff.close);
  const csv = lines('name,client,address', ...Array.from({ length: 40 }, (_, n) => `Site ${n},Acme,${n} Road`));
  const [created, , , errors] = await counts(csv, '', await signUpOwner(cutOff));
  assert.deepEqual([created, errors.length, errors[39]], [0, 40, [41, 'address', 'not_looked_up']]);
  assert.ok(locate.mock.callCount() < 10);
});

test('a file that cannot be read is refused whole, with what to do', async () => {
  for (const encoding of ['latin1', 'utf16le']) await refused(send(Buffer.from(CLEAN, encoding)), 400, 'not_utf8');
  await refused(send(Buffer.from('name,client\n', 'utf16le')), 400, 'not_utf8');
  await refused(send('Depot,4 Mill Lane,Acme,1,2\n'), 400, 'csv_no_header');
  await refused(send('name,client,lat,Lat\n'), 400, 'csv_repeated_column');
  const unclosed = await send(`${CLEAN}"Yard,1 Road,Acme,1,2\n`);
  await refused(unclosed, 400, 'csv_unreadable');
  assert.match(unclosed.body.error.message, /^Row 4 /);
  assert.deepEqual(namesIn(await owner.get('/sites')), []);
});

test('10,000 rows go in, and 10,001 are refused', async () => {
  const rows = Array.from(
    { length: 10_001 },
    (_, n) => `Site ${n},${n} Road,Client ${n % 700},${n / 1000},2,,,Team ${n % 14},`,
  );
  await refused(send(lines(HEADER, ...rows)), 413, 'too_many_rows');
  const { created, newClients, newTeams } = (await send(lines(HEADER, ...rows.slice(1)))).body;
  assert.deepEqual([created, newClients.length, newTeams.length], [10_000, 700, 14]);
  const { body, headers } = await owner.send('GET', '/offline-copy', undefined, {
    headers: { 'accept-encoding': 'gzip' },
  });
  assert.deepEqual([body.sites.length, headers.get('content-encoding')], [10_000, 'gzip']);
});
