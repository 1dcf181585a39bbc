import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import Constants from '../fakes/expo-constants';
import { fakePrint } from '../fakes/expo-print';
import { choose, goTo, gone, openApp, press, pullToRefresh, see, until } from '../support/app';
import { createFirm } from '../support/company';
import { serverForTests } from '../support/server';

const server = serverForTests();

async function firmWithVisit() {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  return { firm, ana, visit: await firm.plan({ crew: ana }) };
}

async function openVisit(person) {
  await openApp(server, person);
  await goTo('History');
  await press('North Plaza');
  await see('Location');
}

const reportsTo = async (address) => (await server.mail()).filter(({ to }) => [to].flat().includes(address));

test('acceptance 4: a check-in 600 m away is flagged on the dashboard and on Visit detail', async () => {
  const { firm, ana, visit } = await firmWithVisit();
  await firm.plan({ crew: ana, site: await firm.addSite({ name: 'Depot' }) });
  await firm.checkIn(ana, visit, { metresAway: 600, reason: 'Parked at the back gate' });
  Constants.expoConfig.extra.hasMapKey = true;

  await openApp(server, firm.owner);
  await press('Flagged check-ins: 1');
  await see('Check-in not verified');
  await gone('Depot');
  await press('North Plaza');
  await see('Ana Ruiz: “Parked at the back gate”');
  await see('Not verified · 600 m from the site');
  await see('From the phone app');
  expect(screen.getAllByTestId('map-pin').map(({ props }) => props.title)).toEqual([
    'North Plaza',
    'Check-in, Ana Ruiz',
  ]);
});

test('acceptance 7: the report is sent to two recipients, who are listed; it opens and is sent again', async () => {
  const { firm, ana, visit } = await firmWithVisit();
  await firm.complete(ana, visit, { note: 'Bucket is cracked' });
  await server.runJobs();

  await openVisit(firm.owner);
  await see('Sent');
  for (const address of firm.client.reportEmails) await see(address);
  await see('Private note: Bucket is cracked');
  await see('Ana Ruiz checked out');
  await see('Verified · 40 m from the site');
  expect(screen.queryByTestId('map')).toBeNull();

  await press('Download PDF');
  await until(() => expect(fakePrint.previewed).toHaveLength(1));
  const pdf = await server.readPdf((await readFile(fileURLToPath(fakePrint.previewed[0]))).toString('base64'));
  expect(pdf.text).toContain('North Plaza');

  await press('Resend report');
  await press('Send');
  await see('The report is on its way');
  await server.runJobs();
  expect(await reportsTo(firm.client.reportEmails[0])).toHaveLength(2);
});

test('acceptance 10: a visit due at 08:00 shows as missed at 12:01, and can be reopened', async () => {
  const today = new Date().toISOString().slice(0, 10);
  const realTime = await server.clock.now();
  await server.clock.set(`${today}T07:00:00Z`);
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  const visit = await firm.plan({ crew: ana, at: `${today}T08:00:00Z` });
  await server.clock.set(`${today}T11:55:00Z`);
  await openApp(server, firm.owner);
  await press('Missed: 0');
  await see('No visits match');

  await server.clock.set(`${today}T12:01:00Z`);
  await press('Clear filters');
  await press('North Plaza');
  await see('Missed');
  await press('Reopen');
  await press('Reopen visit');
  await see('Reopened');
  const { state, reopenedAsId } = await firm.owner.get(`/visits/${visit.id}`);
  expect(state).toBe('missed');
  expect(await ana.get(`/visits/${reopenedAsId}`)).toMatchObject({ adHoc: true, state: 'scheduled' });
  await server.clock.set(realTime);
});

test('a manager sees how many photos have come, and sends the report with the gap stated', async () => {
  const { firm, ana, visit } = await firmWithVisit();
  await firm.complete(ana, visit, { photos: 9, uploaded: 4 });

  await openVisit(firm.owner);
  await see('4 of 9 photos received');
  await see(/^Ana Ruiz’s phone was last heard from .*\d\d:\d\d/);
  expect(await reportsTo(firm.client.reportEmails[0])).toEqual([]);
  await press('Send without them');
  await see(/5 photos are missing/);
  await press('Send');
  await see('Photos missing');
  await server.runJobs();
  expect(await reportsTo(firm.client.reportEmails[0])).toHaveLength(1);
});

test('a stand-in takes one visit, and the first person’s late work is held until it is released', async () => {
  const { firm, ana, visit } = await firmWithVisit();
  const ben = await firm.hire('Ben Cole');
  await openVisit(firm.owner);
  await press('Reassign');
  await choose('People', ['Ana Ruiz', 'Ben Cole']);
  await press('Save');
  await see('1 visit reassigned.');
  expect((await firm.owner.get(`/visits/${visit.id}`)).crewIds).toEqual([ben.id]);

  await firm.checkIn(ana, visit);
  pullToRefresh();
  await see('They were no longer assigned');
  await press('Release');
  await press('Release work');
  await see('In progress');
  await gone('Held work');
});

test('crew see only their own history, with none of a manager’s controls', async () => {
  const { firm, ana } = await firmWithVisit();
  await firm.plan({ crew: await firm.hire('Ben Cole'), site: await firm.addSite({ name: 'Depot' }) });
  await openApp(server, ana);
  await goTo('History');
  await see('Dates');
  await see('North Plaza');
  await gone('Depot');
  await press('North Plaza');
  await see('Do this visit');
  await gone('Reassign');
  await gone('Cancel visit');
});
