import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { northOf } from '../domain/test/support/northOf.js';
import { readPdf } from '../server/test/support/readPdf.js';
import { shootBeforeAndAfter } from './support/crewSteps.js';
import { stageForTests } from './support/stage.js';
import { choose, chooseFile, fill, goTo, gone, press, screenshot, see } from './support/steps.js';

const stage = stageForTests({ smtp: true });
const LOGO = fileURLToPath(new URL('../app/assets/logo.png', import.meta.url));
const SITE = { name: 'Café <North> & "Sons"', lat: 41.8781, lng: -87.6298 };
const RECIPIENTS = ['office@example.com', 'billing@example.com'];

async function setUpCompany(page) {
  await fill(page, 'Your name', 'Olivia Owner');
  await fill(page, 'Company name', 'Fresh & Clean');
  await press(page, 'Create company');
  await chooseFile(page, 'Choose logo', LOGO);
  await see(page, 'Change logo');
  await press(page, 'Save and continue');

  await press(page, 'Add site');
  await fill(page, 'Site name', SITE.name);
  // The position first, or the address's lookup would be filling these fields at the same time.
  await fill(page, 'Latitude', String(SITE.lat));
  await fill(page, 'Longitude', String(SITE.lng));
  await fill(page, 'Address', '12 Elm Road');
  await press(page, 'New client');
  await fill(page, 'Client name', 'Plaza Group');
  await fill(page, 'Report email 1', RECIPIENTS[0]);
  await press(page, 'Add another email');
  await fill(page, 'Report email 2', RECIPIENTS[1]);
  await press(page, 'Add client');
  await gone(page, 'Add client');
  await press(page, 'Save');
  await see(page, '12 Elm Road');

  await goTo(page, 'Checklists');
  await press(page, 'Add checklist');
  await fill(page, 'Checklist name', 'Nightly clean');
  await fill(page, 'Task 1', 'Mop the lobby');
  await press(page, 'Save');
  await see(page, 'Nightly clean');

  await goTo(page, 'Crew');
  await press(page, 'Invite someone');
  await fill(page, 'Email', ' Casey@Example.com ');
  await press(page, 'Send invite');
  await stage.smtp.waitFor(({ recipients }) => recipients.includes('casey@example.com'));
}

async function scheduleNow(page) {
  const now = new Date().toISOString();
  await page.goto('/app/');
  await goTo(page, 'Schedule');
  await press(page, 'Add to schedule');
  await choose(page, 'Site', SITE.name);
  await choose(page, 'Checklist', 'Nightly clean');
  await choose(page, 'People', ['Casey Crew']);
  await fill(page, 'Date', now.slice(0, 10));
  await fill(page, 'Start time', now.slice(11, 16));
  await press(page, 'Save');
  await see(page, 'Schedule saved');
}

test('acceptance 7: from a new owner to a report in two inboxes', async (t) => {
  const owner = await stage.open(t, { as: { email: 'olivia@example.com' } });
  await setUpCompany(owner);

  const crew = await stage.open(t, { as: { email: 'casey@example.com' }, position: northOf(SITE, 40) });
  await fill(crew, 'Your name', 'Casey Crew');
  await press(crew, 'Join Fresh & Clean');
  await see(crew, 'No visits today');
  await scheduleNow(owner);

  await crew.reload();
  await press(crew, SITE.name);
  await press(crew, 'Check in');
  await shootBeforeAndAfter(crew);
  await press(crew, 'Checklist');
  await press(crew, 'Mop the lobby');
  await press(crew, 'Check out');
  await see(crew, 'The report was sent to the client.');
  await screenshot(crew, 'field-done');

  for (const recipient of RECIPIENTS) {
    const email = await stage.smtp.waitFor(({ recipients }) => recipients.includes(recipient));
    assert.ok(email.subject.includes(SITE.name), email.subject);
    const { text, images } = await readPdf(email.attachments[0].content);
    for (const fact of [
      'Fresh & Clean',
      'Plaza Group',
      SITE.name,
      '12 Elm Road',
      'Casey Crew',
      'Mop the lobby',
      '40 m',
    ])
      assert.ok(text.includes(fact), `${fact} is not in: ${text}`);
    const photos = images.filter(({ width, height }) => width !== height);
    assert.deepEqual([images.length, photos.length], [3, 2], 'a square logo and two photos');
    for (const { data } of photos) assert.ok(new Set(data).size > 100, 'a photo is not blank');
  }
});
