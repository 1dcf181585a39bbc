import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { addMember, freshEmail, signIn, signUpOwner } from './support/people.js';
import { addClient, addSite, addTemplate, PLAZA } from './support/records.js';
import { namesIn, refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

test('acceptance 1: a new company has no sites and no sample data', async () => {
  await addSite(await signUpOwner(server));
  const owner = await signUpOwner(server);
  for (const path of ['/sites', '/clients', '/templates', '/teams', '/invites', '/schedules', '/visits']) {
    assert.deepEqual(await owner.get(path), { items: [], next: null }, path);
  }
});

test('acceptance 2: searching "Oak" finds only the site on Oak Lane', async () => {
  const owner = await signUpOwner(server);
  await addSite(owner, { name: 'North Plaza', address: '12 Elm Road' });
  await addSite(owner, { name: 'Depot', address: '4 Oak Lane' });
  assert.deepEqual(namesIn(await (await addMember(server, owner)).get('/sites?q=Oak')), ['Depot']);
});

test('search ignores case, accents and word order, and takes wildcards literally', async () => {
  const owner = await signUpOwner(server);
  await addSite(owner, { name: 'Café Peñón', address: 'Große Straße 5' });
  await addSite(owner, { name: '100% Clean_Co!', address: 'Улица Мира 1' });
  const expected = {
    'CAFE penon': 'Café Peñón',
    'strasse  café': 'Café Peñón',
    '%': '100% Clean_Co!',
    _: '100% Clean_Co!',
    '!': '100% Clean_Co!',
    МИРА: '100% Clean_Co!',
  };
  for (const [q, name] of Object.entries(expected)) {
    assert.deepEqual(namesIn(await owner.get(`/sites?${new URLSearchParams({ q })}`)), [name], q);
  }
});

test('pages hold every site once, by name or nearest first across the date line', async () => {
  const owner = await signUpOwner(server);
  const { id: clientId } = await addClient(owner);
  const longitudes = { e: 179.9995, d: -179.999, b: 179.99, B: 179.99, a: 170 };
  for (const [name, lng] of Object.entries(longitudes)) await addSite(owner, { clientId, name, lat: -17, lng });
  async function readAll(query, cursor = '') {
    const { items, next } = await owner.get(`/sites?limit=1&${query}&cursor=${cursor}`);
    return next ? [...items, ...(await readAll(query, next))] : items;
  }
  const spell = (sites) => sites.map(({ name }) => name.toLowerCase()).join('');
  assert.equal(spell(await readAll('')), 'abbde');
  const nearest = await readAll('near=-17,180');
  assert.deepEqual([spell(nearest), nearest[0].distanceM], ['edbba', 53]);
  assert.deepEqual(await refused(owner.send('GET', '/sites?cursor=x&limit=1'), 400, 'invalid'), {
    cursor: 'not_a_cursor',
  });
});

test('bad input names each field and its cause', async () => {
  const owner = await signUpOwner(server);
  const answer = await owner.send('POST', '/sites', {
    name: ' ',
    address: 12,
    lat: 91,
    lng: true,
    radiusM: 49,
    timeZone: 'Mars',
  });
  assert.deepEqual(await refused(answer, 400, 'invalid'), {
    name: 'required',
    address: 'not_string',
    clientId: 'required',
    lat: 'too_large',
    lng: 'not_number',
    radiusM: 'too_small',
    timeZone: 'not_a_time_zone',
  });
  assert.equal(answer.body.error.fields.radiusM, 'Must be at least 50');
});

test('a body that is not JSON, is too deep or is too large is refused', async () => {
  const owner = await signUpOwner(server);
  const post = (text, type = 'application/json') =>
    owner.send('POST', '/clients', text, { headers: { 'content-type': type } });
  await refused(post('{"name":'), 400, 'invalid');
  await refused(post('name=A', 'application/x-www-form-urlencoded'), 400, 'invalid');
  const deep = `{"name":"A","x":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  assert.deepEqual(await refused(post(deep), 400, 'invalid'), { body: 'too_deep' });
  await refused(post(JSON.stringify({ name: 'A'.repeat(1024 * 1024) })), 413, 'too_large');
  await refused(owner.send('GET', '/sites/%E0%A4%A'), 400, 'invalid');
  await refused(owner.send('GET', '/nothing'), 404, 'not_found');
});

test("repeating a POST with its own id changes nothing, and another company's id reveals nothing", async () => {
  const [owner, stranger] = [await signUpOwner(server), await signUpOwner(server)];
  const bodiesFor = async (person) => ({
    '/clients': { name: 'First' },
    '/sites': { name: 'First', address: '1 Road', ...PLAZA, clientId: (await addClient(person)).id },
    '/templates': { name: 'First', items: [{ label: 'Sweep' }] },
    '/teams': { name: 'First' },
    '/invites': { email: freshEmail(), role: 'crew' },
    '/companies': { name: 'First', ownerName: 'Owner', timeZone: 'UTC' },
  });
  const foreign = await bodiesFor(stranger);
  for (const [path, body] of Object.entries(await bodiesFor(owner))) {
    const id = randomUUID();
    const [first, racing] = await Promise.all([1, 2].map(() => owner.post(path, { ...body, id })));
    assert.deepEqual([first.id, racing], [id, first], path);
    assert.deepEqual(await owner.post(path, { ...body, id: id.toUpperCase(), name: 'Second' }), first, path);
    await refused(stranger.send('POST', path, { ...foreign[path], id }), 409, 'id_taken');
  }
});

test('a company takes a colour without "#", and its default radius goes to new sites', async () => {
  const owner = await signUpOwner(server, { brandColor: ' 0a7 ', timeZone: 'america/new york' });
  assert.deepEqual([owner.company.brandColor, owner.company.timeZone], ['#00AA77', 'America/New_York']);
  assert.equal((await addSite(owner)).radiusM, 150);
  await owner.patch('/company', { defaultRadiusM: 80 });
  assert.equal((await addSite(owner)).radiusM, 80);
});

test('a logo is served without a token at an address that changes with it', async () => {
  const owner = await signUpOwner(server);
  function upload(bytes) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), 'logo');
    return owner.send('POST', '/company/logo', form);
  }
  const picture = await sharp({ create: { width: 900, height: 300, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const [first, second] = [await upload(picture), await upload(picture)];
  assert.notEqual(first.body.logoUrl, second.body.logoUrl);
  const { format, width, height } = await sharp(await server.anonymous.get(second.body.logoUrl)).metadata();
  assert.deepEqual([format, Math.round(width / height)], ['png', 3]);
  assert.deepEqual(await refused(upload('<script></script>'), 400, 'invalid'), { file: 'not_an_image' });
  assert.equal((await owner.delete('/company/logo')).logoUrl, null);
});

test('a client cannot be deleted while it has sites, and then takes its contacts with it', async () => {
  const owner = await signUpOwner(server);
  const contact = await signIn(server);
  const client = await addClient(owner, {
    reportEmails: [' A@Example.com', 'a@example.com'],
    portalEmail: contact.email,
  });
  assert.deepEqual(client.reportEmails, ['a@example.com']);
  await contact.post(`/invites/${(await contact.get('/me')).invites[0].id}/accept`, { name: 'Contact' });
  const site = await addSite(owner, { clientId: client.id });

  await refused(owner.send('DELETE', `/clients/${client.id}`), 409, 'client_has_sites');
  await owner.delete(`/sites/${site.id}`);
  await owner.delete(`/clients/${client.id}`);
  await refused(owner.send('GET', `/clients/${client.id}`), 404, 'not_found');
  await refused(contact.send('GET', '/sites'), 403, 'account_deactivated');
});

test("a template's items keep their ids through reordering, with or without the ids sent", async () => {
  const owner = await signUpOwner(server);
  const {
    id,
    items: [bins, lobby],
    version,
  } = await addTemplate(owner);
  const items = [
    { id: lobby.id, label: 'Mop the hall' },
    { label: 'Lock up', needsPhoto: true },
    { label: bins.label },
  ];
  const changed = await owner.patch(`/templates/${id}`, { items });
  assert.deepEqual(
    changed.items.map((item) => [[lobby.id, bins.id].indexOf(item.id), item.order]),
    [
      [0, 0],
      [-1, 1],
      [1, 2],
    ],
  );
  assert.ok(changed.version > version);
  assert.deepEqual((await owner.patch(`/templates/${id}`, { name: 'Renamed' })).items, changed.items);
  const tooMany = owner.send('PATCH', `/templates/${id}`, { items: Array(51).fill({ label: 'Sweep' }) });
  assert.deepEqual(await refused(tooMany, 400, 'invalid'), { items: 'too_many' });
});

test('crew make a site from a name and a position only, and a manager completes it', async () => {
  const owner = await signUpOwner(server);
  const [crew, client] = [await addMember(server, owner), await addClient(owner)];
  const here = { id: randomUUID(), name: 'Back lot', ...PLAZA };
  await refused(crew.send('POST', '/sites', { ...here, address: '1 Road', clientId: client.id }), 403, 'forbidden');
  await crew.post('/sites', here);
  assert.equal((await owner.get(`/sites/${here.id}`)).selfLocated, true);
  const completed = await owner.patch(`/sites/${here.id}`, {
    clientId: client.id,
    address: '1 Road',
    notes: 'Gate 4411',
  });
  assert.deepEqual([completed.selfLocated, completed.clientName], [false, client.name]);

  assert.equal((await crew.post('/sites', here)).notes, undefined);
  await owner.delete(`/sites/${here.id}`);
  assert.equal((await crew.post('/sites', here)).id, here.id);
  assert.deepEqual(namesIn(await owner.get('/sites')), []);
});
