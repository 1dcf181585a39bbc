// What everyScreen.test.js cannot reach by an address: joining, dialogs, pickers and the keyboard.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freshEmail } from '../server/test/support/people.js';
import { createFirm } from './support/firm.js';
import { axeFaults, layoutFaults } from './support/inspect.js';
import { stageForTests } from './support/stage.js';
import { control, goTo, press, see } from './support/steps.js';

const stage = stageForTests();

async function inspect(page, words) {
  await see(page, words);
  assert.deepEqual([...(await axeFaults(page)), ...(await layoutFaults(page))], [], words);
}

test('joining is accessible, with its errors showing', async (t) => {
  const page = await stage.open(t, { as: { email: freshEmail() } });
  await press(page, 'Create company');
  await inspect(page, 'This is required');
});

test('a dialog and a picker are accessible', async (t) => {
  const { owner } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, path: '/app/crew' });
  await press(page, 'Invite someone');
  await press(page, 'Client contact');
  await inspect(page, 'Limit to some sites');
  await press(page, 'Cancel');

  await goTo(page, 'Company');
  await press(page, /^Time zone:/);
  await inspect(page, 'Africa/Accra');
});

test('a form is worked with the keyboard alone', async (t) => {
  const { owner } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, path: '/app/checklists/edit' });
  await control(page, 'Save').press('Enter');
  await page.getByLabel('Checklist name').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('Patrol');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Lock the gate');
  for (const key of ['Tab', 'Tab', 'Space']) await page.keyboard.press(key);
  await control(page, 'Save').press('Enter');
  await see(page, 'Saved');
  const { items } = (await owner.get('/templates')).items.find(({ name }) => name === 'Patrol');
  assert.deepEqual(
    items.map(({ label, required, needsPhoto }) => [label, required, needsPhoto]),
    [['Lock the gate', true, true]],
  );
});
