import assert from 'node:assert/strict';
import { test } from 'node:test';
import { northOf } from '../domain/test/support/northOf.js';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { control, fill, goTo, gone, press, see, signIn } from './support/steps.js';

const stage = stageForTests();
const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 }).waitFor();

test('a link survives sign-in and a reload, and Back leads home', async (t) => {
  const firm = await createFirm(stage.server);
  const visit = await firm.plan();
  const page = await stage.open(t, { path: `/app/visits/${visit.id}` });
  await see(page, 'Send code');
  await page.reload();
  await signIn(stage, page, firm.owner.email);
  await see(page, 'Mop the lobby');
  await page.reload();
  await see(page, 'Mop the lobby');
  await press(page, 'Back');
  await heading(page, 'Dashboard');

  await page.goto(`/app/sites/edit/${firm.site.id}`);
  await press(page, 'Back');
  await heading(page, 'Sites');
});

test('on a desktop the drawer stays open, and the browser’s Back and Forward retrace the screens', async (t) => {
  const { owner, site } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, width: 1280 });
  await goTo(page, 'Clients');
  await heading(page, 'Clients');
  await goTo(page, 'Sites');
  await press(page, 'North Plaza');
  await page.waitForURL(`/app/sites/edit/${site.id}`);
  assert.equal(await page.locator('[aria-current=page]').innerText(), 'Sites');

  await page.goBack();
  await heading(page, 'Sites');
  await page.goBack();
  await see(page, 'Add client');
  await page.goBack();
  await heading(page, 'Dashboard');
  await page.goForward();
  await see(page, 'Add client');
  assert.equal(await page.title(), 'Clients · Brightside Cleaning');
});

test('typed text is not lost to the drawer or to the browser’s Back without a question', async (t) => {
  const { owner } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, width: 1280 });
  for (const [section, opener, field] of [
    ['Sites', 'Add site', 'Site name'],
    ['Company', null, 'Company name'],
  ]) {
    await goTo(page, section);
    if (opener) await press(page, opener);
    await fill(page, field, 'Half a name');
    await page.evaluate(() => globalThis.history.back());
    await press(page, 'Keep editing');
    await goTo(page, 'Teams');
    await press(page, 'Keep editing');
    assert.equal(await page.getByLabel(field).inputValue(), 'Half a name');
    await goTo(page, 'Teams');
    await press(page, 'Discard');
    await see(page, 'No teams yet');
  }
});

test('crew who follow a manager’s link land on Today, and signing out reaches every tab', async (t) => {
  const firm = await createFirm(stage.server);
  const page = await stage.open(t, { as: await firm.hire('Ana Ruiz'), path: '/app/sites', width: 1280 });
  await heading(page, 'Today');
  assert.equal(await control(page, 'Sites').count(), 0);

  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/account');
  await see(otherTab, 'Your details');
  await goTo(page, 'Sign out');
  await see(page, 'Send code');
  await see(otherTab, 'Send code');
});

test('a contact of two companies signs in once, and each portal wears its own colour', async (t) => {
  const first = await createFirm(stage.server);
  const second = await createFirm(stage.server, { companyName: 'Greenway Gardens' });
  await second.owner.patch('/company', { brandColor: '#0B6B62' });
  await second.owner.patch(`/sites/${second.site.id}`, { name: 'South Lawn' });
  const contact = await first.hire('Carl Contact', { role: 'client', clientId: first.client.id });
  await second.owner.post('/invites', { email: contact.email, role: 'client', clientId: second.client.id });

  const page = await stage.open(t, { as: contact, path: '/app/portal' });
  await see(page, 'North Plaza');
  await press(page, 'Account');
  await press(page, 'Join Greenway Gardens');
  await see(page, 'South Lawn');
  await gone(page, 'North Plaza');
  const bar = page.getByRole('banner').locator('> div').first();
  assert.equal(await bar.evaluate((node) => globalThis.getComputedStyle(node).backgroundColor), 'rgb(11, 107, 98)');

  await press(page, 'Account');
  await press(page, 'Switch to Brightside Cleaning');
  await see(page, 'North Plaza');
});

test('a question leaves with its screen on the browser’s Back, and counts as refused', async (t) => {
  const { owner, site } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, width: 1280 });
  await goTo(page, 'Sites');
  await press(page, site.name);
  await press(page, 'Delete site');
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await heading(page, 'Sites');
  assert.equal((await owner.get(`/sites/${site.id}`)).name, site.name);
});

test('text typed in a dialog is not lost to the browser’s Back, which asks once though a form lies under it', async (t) => {
  const { owner } = await createFirm(stage.server);
  const page = await stage.open(t, { as: owner, width: 1280 });
  for (const [section, pageField, opener, field] of [
    ['Crew', null, 'Invite someone', 'Email'],
    ['Sites', 'Site name', 'New client', 'Client name'],
  ]) {
    await goTo(page, section);
    if (pageField) await press(page, 'Add site').then(() => fill(page, pageField, 'Depot'));
    await press(page, opener);
    await fill(page, field, 'half');
    const address = page.url();
    await page.evaluate(() => globalThis.history.back());
    await press(page, 'Keep editing');
    await gone(page, 'Keep editing');
    await page.waitForURL(address);
    assert.equal(await page.getByLabel(field, { exact: true }).inputValue(), 'half');
    await page.evaluate(() => globalThis.history.back());
    await press(page, 'Discard');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await heading(page, 'Sites');
});

test('a reason typed at check-in is not lost to the browser’s Back', async (t) => {
  const firm = await createFirm(stage.server);
  const ana = await firm.hire('Ana Ruiz');
  await firm.plan({ crew: ana });
  const page = await stage.open(t, { as: ana, position: northOf(firm.site, 600) });
  await press(page, 'North Plaza');
  await press(page, 'Check in');
  await fill(page, 'Reason', 'Parked at the far gate');
  await page.evaluate(() => globalThis.history.back());
  await press(page, 'Keep editing');
  await press(page, 'Check in anyway');
  await see(page, /^Checked in at/);
});
