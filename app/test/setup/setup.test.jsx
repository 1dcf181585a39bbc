import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
// Compiling the colour picker takes longer than a test waits for a screen, so it is done beforehand.
import 'reanimated-color-picker';
import { http } from '../../src/services/api/http';
import { fakeDocuments } from '../fakes/expo-document-picker';
import { fakeLibrary } from '../fakes/expo-image-picker';
import { fakeLocation } from '../fakes/expo-location';
import { choose, fill, goTo, gone, openApp, press, see, until } from '../support/app';
import { createFirm } from '../support/company';
import { network } from '../support/network';
import { serverForTests } from '../support/server';

const server = serverForTests();
const itemsOf = async (person, address) => (await person.get(address)).items;
const typedIn = (label) => screen.getAllByLabelText(label).at(-1).props.value;

test('acceptance 1: a new company has no sample data, and Sites offers to add the first', async () => {
  // Another company's records must not show either.
  await createFirm(server);
  await openApp(server, { email: 'first.owner@example.com' });
  await see(/as a client, ask it to invite first\.owner@example\.com/);
  await fill('Your name', 'Olivia Owner');
  await fill('Company name', 'Fresh & Clean');
  await press('Create company');

  fakeLibrary.offer('logo.png', readFileSync(path.join(__dirname, '../../assets/logo.png')));
  await press('Choose logo');
  await see('Change logo');
  await fill('Brand colour', '0b6b62');
  await fill('Default check-in radius (m)', '20');
  await press('Save and continue');
  await see('Must be at least 50');
  await fill('Default check-in radius (m)', '200');
  await press('Save and continue');

  await see('Add your first site');
  await see('Add site');
  const read = async (address) => (await http.get(address)).data;
  for (const kind of ['sites', 'clients', 'templates', 'teams', 'visits'])
    expect((await read(`/${kind}`)).items).toEqual([]);
  expect(await read('/company')).toMatchObject({
    name: 'Fresh & Clean',
    brandColor: '#0B6B62',
    defaultRadiusM: 200,
    timeZone: 'America/Chicago',
    logoUrl: expect.stringContaining('/logos/'),
  });
});

test('a site takes the phone’s position and a new client, and survives a save with no signal', async () => {
  const { owner } = await createFirm(server);
  await openApp(server, owner);
  await goTo('Sites');
  await press('Add site');
  await fill('Site name', 'Depot');
  await press('New client');
  await fill('Client name', 'Freight Co');
  await fill('Report email 1', 'Ana <ana@example.com>; LUIS@example.com');
  await press('Add client');
  await gone('Add client');
  await fill('Address', '9 Nowhere Street');
  await press('Save');
  await see(/No place matches that address/);

  fakeLocation.moveTo({ lat: 19.4326, lng: -99.1332, accuracyM: 12 });
  await press('Use my current location');
  await see('Set to where you are, within 12 m.');
  await until(() => expect(fakeLocation.watchCount()).toBe(0));
  network.airplane(true);
  await press('Save');
  await see(/The server cannot be reached/);
  expect(typedIn('Site name')).toBe('Depot');
  network.airplane(false);
  await press('Save');
  await see('9 Nowhere Street');

  const [site] = await itemsOf(owner, '/sites?q=Depot');
  expect(site).toMatchObject({ lat: 19.4326, lng: -99.1332, radiusM: 150, clientName: 'Freight Co' });
  expect((await owner.get(`/clients/${site.clientId}`)).reportEmails).toEqual(['ana@example.com', 'luis@example.com']);
});

test('a longitude typed without its minus sign is pointed out', async () => {
  const { owner } = await createFirm(server, { timeZone: 'America/Chicago' });
  await openApp(server, owner);
  await goTo('Sites');
  await press('North Plaza');
  await fill('Longitude', '87.63');
  await see(/Check its minus sign/);
  await fill('Longitude', '-87.63');
  await gone(/Check its minus sign/);
});

test('a checklist’s tasks are added, reordered and removed, and keep their ids', async () => {
  const { owner, template } = await createFirm(server);
  await openApp(server, owner);
  await goTo('Checklists');
  await press('Nightly clean');
  await press('Add task');
  await fill('Task 3', 'Lock the gate');
  await press('Task 3: Needs photo');
  await press('Move task 3 up');
  await press('Remove task 1');
  await press('Add task');

  await press('Back');
  await press('Keep editing');
  await press('Save');
  await see('Lock the gate, Water the plants');
  expect((await owner.get(`/templates/${template.id}`)).items).toMatchObject([
    { label: 'Lock the gate', required: true, needsPhoto: true },
    { id: template.items[1].id, label: 'Water the plants', required: false },
  ]);
});

test('a checklist stops at 50 tasks', async () => {
  const { owner, template } = await createFirm(server);
  await owner.patch(`/templates/${template.id}`, {
    items: Array.from({ length: 49 }, (_, n) => ({ label: `Room ${n}` })),
  });
  await openApp(server, owner);
  await goTo('Checklists');
  await press('Nightly clean');
  await press('Add task');
  await see('A checklist holds at most 50 tasks.');
  expect(screen.getByText('Add task')).toBeDisabled();
});

test('an import sends the file’s own bytes, previews it and names the bad rows', async () => {
  const { owner } = await createFirm(server);
  const sheet =
    'Site;Address;Customer;Lat;Lon\nCafé Sol;1 Calle Mayor;Ñandú;40,41;-3,70\nBad;2 Calle Mayor;Ñandú;140;3\n';
  await openApp(server, owner);
  await goTo('Sites');
  await see('North Plaza');
  await press('Import');
  fakeDocuments.offer('latin.csv', Buffer.from(sheet, 'latin1'));
  await press('Choose a CSV file');
  await see(/The file is not UTF-8 text/);

  fakeDocuments.offer('sites.csv', Buffer.from(`\ufeff${sheet}`));
  await press('Choose another file');
  await see('Row 3');
  await see('Latitude: Must be at most 90');
  expect(await itemsOf(owner, '/sites')).toHaveLength(1);
  await press('Import 1 site');
  await press('Done');
  await see('Café Sol');
  expect(await itemsOf(owner, '/sites?q=cafe')).toMatchObject([{ clientName: 'Ñandú', lat: 40.41, lng: -3.7 }]);
});

test('a manager is limited to a team, and a contact to a site', async () => {
  const firm = await createFirm(server);
  const team = await firm.owner.post('/teams', { name: 'Nights' });
  const manager = await firm.hire('Mia Manager', { role: 'manager' });
  const contact = await firm.hire('Carl Contact', { role: 'client', clientId: firm.client.id });
  await openApp(server, firm.owner);
  await goTo('Crew');
  await press('Mia Manager');
  await press('Limit to some teams');
  await choose('Teams they manage', ['Nights']);
  await press('Save');
  await see('Limited to 1 team');

  await press('Contacts');
  await press('Carl Contact');
  await press('Limit to some sites');
  await choose('Sites they see', ['North Plaza']);
  await press('Save');
  await see('Limited to 1 site');
  expect((await firm.owner.get(`/users/${manager.id}`)).managesTeamIds).toEqual([team.id]);
  expect((await firm.owner.get(`/users/${contact.id}`)).siteIds).toEqual([firm.site.id]);
});
