// OUTBOX_RUNS and OUTBOX_SEED choose how many schedules run, and which. TMPDIR on a RAM disk makes a long run quicker.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addTemplate } from '../server/test/support/records.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';
import { runSchedule, schedules } from './support/phone/schedule.js';

const RUNS = Number(process.env.OUTBOX_RUNS ?? 30);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);
const RUNS_ON_ONE_SERVER = 100;

const ITEMS = [
  { label: 'Empty the bins', required: true, needsPhoto: false },
  { label: 'Clean the glass', required: true, needsPhoto: true },
  { label: 'Water the plants', required: false, needsPhoto: false },
  { label: 'Lock the store', required: false, needsPhoto: false },
  { label: 'Set the alarm', required: false, needsPhoto: false },
];

async function freshCompany() {
  const server = await startTestServer({ now: MORNING });
  const day = await fieldDay(server);
  const template = await addTemplate(day.owner, { items: ITEMS });
  const plan = (crew) => day.plan(crew, { templateId: template.id });
  const crew = [await day.hire(), await day.hire(), await day.hire()];
  return { server, crew, day: { ...day, template, plan }, runs: 0 };
}

test('whatever fails and whenever the app is killed, saved work arrives once and its report goes out once', async (t) => {
  const totals = { visits: 0, reports: 0, photos: 0 };
  let company = await freshCompany();
  t.after(() => company.server.close());

  const property = fc.asyncProperty(schedules, async (schedule) => {
    if (company.runs === RUNS_ON_ONE_SERVER) {
      await company.server.close();
      company = await freshCompany();
    }
    company.runs += 1;
    for (const visit of await runSchedule(company.server, company.day, company.crew, schedule)) {
      totals.visits += 1;
      totals.reports += visit.checkOut ? 1 : 0;
      totals.photos += visit.photos.length;
    }
  });
  // Not shrunk: a failed schedule leaves open visits on the server that the next ones would share.
  await fc.assert(property, { numRuns: RUNS, seed: SEED, endOnFailure: true, includeErrorInReport: true });

  t.diagnostic(`${RUNS} schedules from seed ${SEED}: ${JSON.stringify(totals)}`);
  assert.ok(totals.reports >= RUNS);
});
