import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR, addDaysToDate, formatDate } from '@proof/domain/time/localTime';
import { eventually } from '../server/test/support/eventually.js';
import { readPdf } from '../server/test/support/readPdf.js';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { choose, control, fill, goTo, gone, press, see } from './support/steps.js';

const stage = stageForTests({ smtp: true });
const inDays = (days) => addDaysToDate(new Date().toISOString().slice(0, 10), days);
const visitsOf = async ({ owner }) => (await owner.get('/visits?order=asc&limit=500')).items;

async function firmWithCrew() {
  const firm = await createFirm(stage.server);
  return { firm, ana: await firm.hire('Ana Ruiz') };
}

test('acceptance 4: a check-in 600 m away is flagged on the dashboard and on Visit detail', async (t) => {
  const { firm, ana } = await firmWithCrew();
  await firm.checkIn(ana, await firm.plan({ crew: ana }), { metresAway: 600, reason: 'Parked at the back gate' });
  const page = await stage.open(t, { as: firm.owner, width: 1280 });
  await press(page, 'Flagged check-ins: 1');
  await press(page, 'North Plaza');
  await see(page, 'Ana Ruiz: “Parked at the back gate”');
  await page.reload();
  await see(page, 'Check-in not verified');
  await see(page, 'Not verified · 600 m from the site');
});

test('acceptance 7: Visit detail lists the two recipients of the report, and gives its PDF', async (t) => {
  const { firm, ana } = await firmWithCrew();
  const visit = await firm.complete(ana, await firm.plan({ crew: ana }));
  await stage.server.runJobs();
  const page = await stage.open(t, { as: firm.owner, path: `/app/visits/${visit.id}` });
  await see(page, 'Sent');
  for (const address of firm.client.reportEmails) await see(page, address);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download PDF')]);
  assert.equal(download.suggestedFilename(), `North-Plaza-${visit.date}.pdf`);
  assert.match((await readPdf(await readFile(await download.path()))).text, /North Plaza/);
});

test('a refused recipient is shown beside the one who got the report', async (t) => {
  const { firm, ana } = await firmWithCrew();
  stage.smtp.refusals.set(firm.client.reportEmails[0], 550);
  const visit = await firm.complete(ana, await firm.plan({ crew: ana }));
  await stage.server.runJobs();
  const page = await stage.open(t, { as: firm.owner, path: `/app/visits/${visit.id}` });
  await see(page, /^Not delivered, /);
  await see(page, /^Sent \w+ \d/);
  await press(page, 'Edit report emails');
  await page.waitForURL(`**/clients/edit/${firm.client.id}`);
});

test('acceptance 10: a visit due at 08:00 with no check-in shows as missed at 12:01', async (t) => {
  t.after(() => stage.server.clock.set(new Date()));
  stage.server.clock.set(`${inDays(0)}T11:55:00Z`);
  const { firm, ana } = await firmWithCrew();
  const visit = await firm.plan({ crew: ana, at: `${inDays(0)}T08:00:00Z` });
  const page = await stage.open(t, { as: firm.owner, path: `/app/visits/${visit.id}` });
  await see(page, 'Scheduled');
  stage.server.clock.set(`${inDays(0)}T12:01:00Z`);
  await page.reload();
  await see(page, 'Missed');
  await see(page, 'Missed: nobody had checked in');
  await press(page, 'Reopen');
  await press(page, 'Reopen visit');
  await see(page, 'Reopened');
});

test('acceptance 12: a weekly schedule on Monday and Thursday makes visits on those days only, for 60 days', async (t) => {
  const { firm } = await firmWithCrew();
  const page = await stage.open(t, { as: firm.owner });
  await goTo(page, 'Schedule');
  await press(page, 'Add to schedule');
  await choose(page, 'Site', 'North Plaza');
  await choose(page, 'People', ['Ana Ruiz']);
  await fill(page, 'Date', inDays(1));
  await fill(page, 'Start time', '08:00');
  for (const name of ['Weekly', 'Mon', 'Thu', 'Save']) await press(page, name);
  await see(page, 'Schedule saved');

  const dates = Array.from({ length: 59 }, (_, n) => inDays(n + 1)).filter((date) =>
    [1, 4].includes(new Date(date).getUTCDay()),
  );
  assert.deepEqual(
    (await visitsOf(firm)).map(({ scheduledAt }) => scheduledAt),
    dates.map((date) => `${date}T08:00:00.000Z`),
  );
  await see(page, formatDate(dates[0], 'en', 'weekday'));
});

test('a rained-off day is moved whole, though it is longer than a page of the list', async (t) => {
  const { firm, ana } = await firmWithCrew();
  for (let stop = 0; stop < 60; stop += 1)
    await firm.plan({ crew: ana, at: `${inDays(1)}T09:${String(stop).padStart(2, '0')}Z` });
  const page = await stage.open(t, { as: firm.owner, path: '/app/schedule' });
  await press(page, 'Select');
  await press(page, 'Whole day');
  await see(page, '60 visits selected');
  await press(page, 'Move');
  await fill(page, 'New date', inDays(3));
  await press(page, 'Save');
  await see(page, formatDate(inDays(3), 'en', 'weekday'));
  const visits = await visitsOf(firm);
  assert.deepEqual(new Set(visits.map(({ date }) => date)), new Set([inDays(3)]));
  assert.equal(visits.at(-1).scheduledAt, `${inDays(3)}T09:59:00.000Z`);
});

test('History loads further pages, and keeps its filters through a reload', async (t) => {
  const { firm, ana } = await firmWithCrew();
  const depot = await firm.addSite({ name: 'Depot' });
  for (let n = 1; n <= 55; n += 1) await firm.plan({ crew: ana, at: Date.now() - n * 5 * HOUR });
  await firm.plan({ crew: ana, site: depot, at: `${inDays(-40)}T09:00Z` });
  const page = await stage.open(t, { as: firm.owner, path: '/app/history' });
  await see(page, 'North Plaza');
  await page.mouse.move(180, 500);
  await eventually(() => page.mouse.wheel(0, 1500).then(() => control(page, 'Depot').isVisible()));

  await press(page, 'Dates');
  await fill(page, 'From', inDays(-39));
  await fill(page, 'To', inDays(-41));
  await press(page, 'Show');
  await gone(page, 'North Plaza');
  await page.reload();
  await see(page, 'Depot');
  await gone(page, 'North Plaza');
});
