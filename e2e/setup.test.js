import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { freshEmail, signIn } from '../server/test/support/people.js';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { choose, chooseFile, fill, gone, goTo, press, see } from './support/steps.js';

const stage = stageForTests();
const LOGO = fileURLToPath(new URL('../app/assets/logo.png', import.meta.url));
const itemsOf = async (person, path) => (await person.get(path)).items;

test('acceptance 1: a new company has no sample data, and its owner is led to the first site', async (t) => {
  const email = freshEmail('owner');
  const page = await stage.open(t, { as: { email }, timeZone: 'America/Chicago' });
  await fill(page, 'Your name', 'Olivia Owner');
  await fill(page, 'Company name', 'Fresh & Clean');
  await press(page, 'Create company');
  await see(page, 'Mail is not leaving this server');
  await fill(page, 'Brand colour', '0b6b62');
  await chooseFile(page, 'Choose logo', LOGO);
  await see(page, 'Change logo');
  await press(page, 'Save and continue');

  await see(page, 'Add your first site');
  const owner = await signIn(stage.server, email);
  for (const kind of ['sites', 'clients', 'templates', 'teams', 'visits'])
    assert.deepEqual(await itemsOf(owner, `/${kind}`), []);
  assert.equal(owner.company.brandColor, '#0B6B62');
  assert.equal(owner.company.timeZone, 'America/Chicago');
  assert.match(owner.company.logoUrl, /^\/logos\//);

  await press(page, 'Add site');
  await fill(page, 'Site name', 'North Plaza');
  await press(page, 'New client');
  await fill(page, 'Client name', 'Plaza Group');
  await press(page, 'Add client');
  await see(page, 'This is required');
  await fill(page, 'Report email 1', 'office@example.com');
  await press(page, 'Add client');
  await gone(page, 'Add client');
  await fill(page, 'Address', '12 Elm Road, Chicago');
  await press(page, 'Look up the address');
  await see(page, 'The address matched');
  await press(page, 'Save');
  await see(page, '12 Elm Road, Chicago');
  const [{ name, clientName, lat, lng, radiusM }] = await itemsOf(owner, '/sites');
  assert.deepEqual([name, clientName, lat, lng, radiusM], ['North Plaza', 'Plaza Group', 41.8781, -87.6298, 150]);
});

test('sites are searched and filtered, and an edit leaves a colleague’s change alone', async (t) => {
  const { owner, addSite, addClient } = await createFirm(stage.server);
  const freight = await addClient({ name: 'Freight Co' });
  const depot = await addSite({ name: 'Depósito', address: '4 Oak Lane', clientId: freight.id });
  const page = await stage.open(t, { as: owner, path: '/app/sites' });
  await see(page, 'North Plaza');
  await fill(page, 'Search by name or address', 'OAK deposito');
  await gone(page, 'North Plaza');
  await choose(page, 'Client', 'Plaza Group');
  await see(page, 'Nothing matches');
  await choose(page, 'Client', 'All');

  await press(page, 'Depósito');
  await fill(page, 'Latitude', '40,4168; -3,7038');
  await owner.patch(`/sites/${depot.id}`, { notes: 'Gate 4411' });
  await press(page, 'Save');
  await gone(page, 'Edit site');
  const { lat, lng, notes } = await owner.get(`/sites/${depot.id}`);
  assert.deepEqual([lat, lng, notes], [40.4168, -3.7038, 'Gate 4411']);
});

test('a client cannot be deleted until its site is', async (t) => {
  const { owner } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, width: 1280 });
  const remove = async (section, name, button) => {
    await goTo(page, section);
    await press(page, name);
    await press(page, button);
    await press(page, 'Delete');
  };
  await remove('Clients', 'Plaza Group', 'Delete client');
  await see(page, 'The client still has sites. Move or delete them first.');
  await remove('Sites', 'North Plaza', 'Delete site');
  await see(page, 'Add your first site');
  await remove('Clients', 'Plaza Group', 'Delete client');
  await see(page, 'Add your first client');
  assert.deepEqual(await itemsOf(owner, '/clients'), []);
});

test('in Spanish, a refusal shows beside its field; invites are revoked and people deactivated', async (t) => {
  const firm = await createFirm(stage.server);
  const ana = await firm.hire('Ana Ruiz');
  const page = await stage.open(t, { as: firm.owner, path: '/app/crew', language: 'es' });
  await press(page, 'Invitar a alguien');
  await fill(page, 'Correo electrónico', ana.email);
  await press(page, 'Enviar invitación');
  await see(page, 'Esta persona ya pertenece a la empresa.');
  assert.equal(await page.locator('input[aria-invalid=true]').inputValue(), ana.email);
  await fill(page, 'Correo electrónico', ' Luis@Example.com');
  await press(page, 'Enviar invitación');
  await press(page, 'Reenviar');
  await see(page, 'Invitaste a luis@example.com');
  await page.reload();
  await press(page, 'Revocar');
  await press(page, 'Revocar invitación');
  await gone(page, 'luis@example.com');
  assert.deepEqual(await itemsOf(firm.owner, '/invites?status=pending'), []);

  await press(page, 'Ana Ruiz');
  await press(page, 'Desactivar');
  await press(page, 'Sí, desactivar');
  await see(page, 'Reactivar');
  assert.equal((await ana.send('GET', '/me')).status, 403);
  await press(page, 'Reactivar');
  await see(page, 'Desactivar');
  assert.equal((await ana.send('GET', '/me')).status, 200);
});

test('an import of 5,000 sites is previewed, and a team’s picker finds one of them', async (t) => {
  const { owner } = await createFirm(stage.server);
  const rows = Array.from({ length: 5000 }, (_, n) => `Store ${n},${n} High Street,Chain ${n % 35},41.${n},-87.${n}`);
  const buffer = Buffer.from(['name,address,client,lat,lon', ...rows, 'Lost,1 Elm,Chain 1,north,3'].join('\r\n'));
  const page = await stage.open(t, { as: owner, path: '/app/sites/import' });
  await chooseFile(page, 'Choose a CSV file', { name: 'sites.csv', mimeType: 'text/csv', buffer });
  await see(page, 'Row 5002');
  await see(page, '35 new clients');
  await press(page, 'Import 5000 sites');
  await press(page, 'Done');

  await goTo(page, 'Teams');
  await press(page, 'Add team');
  await fill(page, 'Team name', 'Nights');
  await press(page, 'Sites');
  await see(page, 'Store 0');
  assert.ok((await page.getByRole('checkbox').count()) < 100);
  await fill(page, 'Search', '4321 high');
  await press(page, 'Store 4321');
  await press(page, 'Done');
  await press(page, 'Save');
  await see(page, '1 site');
  const [team] = await itemsOf(owner, '/teams');
  assert.equal((await owner.get(`/sites/${team.siteIds[0]}`)).name, 'Store 4321');
});
