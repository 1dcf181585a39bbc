import { HOUR } from '@proof/domain/time/localTime';
import { choose, goTo, gone, openApp, press, see, until, control } from '../support/app';
import { createFirm } from '../support/company';
import { serverForTests } from '../support/server';

const server = serverForTests();
const hoursAgo = (hours) => Date.now() - hours * HOUR;
const tile = (name) => until(() => control(name));

test('the dashboard counts by client and team, and its figures open the same visits in History', async () => {
  const firm = await createFirm(server);
  const [ana, ben] = [await firm.hire('Ana Ruiz'), await firm.hire('Ben Cole')];
  const depot = await firm.addSite({ name: 'Depot', clientId: (await firm.addClient({ name: 'Oak Freight' })).id });
  const team = await firm.owner.post('/teams', { name: 'Nights', memberIds: [ben.id], siteIds: [] });
  const at = hoursAgo(30);
  await firm.complete(ana, await firm.plan({ crew: ana, at }), { at, minutes: 30 });
  await firm.complete(ben, await firm.plan({ teamIds: [team.id], site: depot, at }), { at, minutes: 90 });
  await firm.plan({ crew: ana, site: depot, at: hoursAgo(50) });

  await openApp(server, firm.owner);
  for (const name of ['Completed: 2 of 3', 'Missed: 1', 'Average on site: 1 h 00 min']) await tile(name);
  await choose('Team', 'Nights');
  await tile('Completed: 1 of 1');
  await choose('Team', 'All');
  await choose('Client', 'Oak Freight');
  await tile('Completed: 1 of 2');

  await press('Scheduled: 2');
  await see('Ana Ruiz');
  await see('Ben Cole');
  await gone('North Plaza');
  await choose('Crew', 'Ben Cole');
  await gone('Ana Ruiz');
  await choose('State', 'Missed');
  await press('Clear filters');
  await see('North Plaza');
});

test('each thing that needs attention is fixed from the list', async () => {
  const firm = await createFirm(server);
  const [ana, ben] = [await firm.hire('Ana Ruiz'), await firm.hire('Ben Cole')];
  const unassigned = await firm.plan({ at: hoursAgo(-24) });
  const at = hoursAgo(13);
  await firm.checkIn(ana, await firm.plan({ crew: ana, at }), { at });
  const calledOff = await firm.plan({ crew: ben });
  await firm.owner.put(`/visits/${calledOff.id}`, { state: 'cancelled' });
  await firm.checkIn(ben, calledOff);

  await openApp(server, firm.owner);
  await see('3 things need attention');
  await goTo('Needs attention');
  await press('Dismiss');
  await press('Dismiss work');
  await gone('Held work');
  await press('Cancel visit');
  await press('No, keep');
  await gone('Cancel this visit?');
  await press('Cancel visit');
  await press('Yes, cancel');
  await gone('Still open');
  await press('Assign');
  await choose('People', ['Ben Cole']);
  await press('Save');
  await see('Nothing needs attention');
  expect((await ben.get(`/visits/${unassigned.id}`)).crewIds).toEqual([ben.id]);
});
