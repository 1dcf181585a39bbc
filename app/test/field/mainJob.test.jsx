import { readFileSync } from 'node:fs';
import path from 'node:path';
import { northOf } from '../../../domain/test/support/northOf.js';
// Compiling the colour picker takes longer than a test waits for a screen, so it is done beforehand.
import 'reanimated-color-picker';
import { fakeLibrary } from '../fakes/expo-image-picker';
import { fakeLocation } from '../fakes/expo-location';
import { fakePrint } from '../fakes/expo-print';
import { choose, fill, goTo, gone, openApp, pick, press, see, signIn, until } from '../support/app';
import { serverForTests } from '../support/server';
import { checkIn, shoot, tickAndCheckOut } from '../support/crewSteps.js';

const server = serverForTests({ smtp: true });
const SITE = { lat: 41.8781, lng: -87.6298 };
const RECIPIENTS = ['office@example.com', 'billing@example.com'];
const WHOLE_JOB_MS = 600_000;

async function handPhoneTo(email) {
  await goTo('Sign out');
  await signIn(server, email);
}

async function setUpCompany() {
  await fill('Your name', 'Olivia Owner');
  await fill('Company name', 'Fresh & Clean');
  await press('Create company');
  fakeLibrary.offer('logo.png', readFileSync(path.join(__dirname, '../../assets/logo.png')));
  await press('Choose logo');
  await see('Change logo');
  await press('Save and continue');

  await press('Add site');
  await fill('Site name', 'North Plaza');
  await press('New client');
  await fill('Client name', 'Plaza Group');
  await fill('Report email 1', RECIPIENTS.join(', '));
  await press('Add client');
  await gone('Add client');
  await fill('Address', '12 Elm Road');
  await fill('Latitude', String(SITE.lat));
  await fill('Longitude', String(SITE.lng));
  await press('Save');
  await see('12 Elm Road');

  await goTo('Checklists');
  await press('Add checklist');
  await fill('Checklist name', 'Nightly clean');
  await fill('Task 1', 'Mop the lobby');
  await press('Save');
  await see('Nightly clean');

  await goTo('Crew');
  await press('Invite someone');
  await fill('Email', 'casey@example.com');
  await press('Send invite');
  await see('casey@example.com');
}

async function scheduleNow() {
  const [date, time] = new Date().toLocaleString('sv', { timeZone: 'America/Chicago' }).split(' ');
  await goTo('Schedule');
  await press('Add to schedule');
  await choose('Site', 'North Plaza');
  await choose('Checklist', 'Nightly clean');
  await choose('People', ['Casey Crew']);
  await pick('Date', date);
  await pick('Start time', time.slice(0, 5));
  await press('Save');
  await see('Schedule saved');
}

test(
  'acceptance 7: from a new owner to the PDF that the phone printed, in two inboxes',
  async () => {
    await openApp(server, { email: 'olivia@example.com' });
    await setUpCompany();
    await handPhoneTo('casey@example.com');
    await fill('Your name', 'Casey Crew');
    await press('Join Fresh & Clean');
    await see('No visits today');
    await handPhoneTo('olivia@example.com');
    await scheduleNow();

    await handPhoneTo('casey@example.com');
    fakeLocation.moveTo(northOf(SITE, 40));
    await checkIn();
    await shoot(['Before', 'After']);
    await tickAndCheckOut();

    const report = await until(async () => {
      const found = (await server.inbox()).find(({ attachments }) => attachments.length > 0);
      expect(found?.recipients).toEqual(expect.arrayContaining(RECIPIENTS));
      return found;
    });
    const { content } = report.attachments[0];
    expect(fakePrint.printed.map(({ bytes }) => bytes.equals(content))).toEqual([true]);
    const { text, images } = await server.readPdf(content.toString('base64'));
    for (const fact of ['Fresh & Clean', 'Plaza Group', 'North Plaza', 'Casey Crew', 'Mop the lobby', '40 m'])
      expect(text).toContain(fact);
    expect(images).toHaveLength(3);
  },
  WHOLE_JOB_MS,
);
