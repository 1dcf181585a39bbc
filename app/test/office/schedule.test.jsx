import { addDaysToDate, formatDate } from '@proof/domain/time/localTime';
import { choose, goTo, gone, openApp, pick, press, see } from '../support/app';
import { createFirm } from '../support/company';
import { serverForTests } from '../support/server';

const server = serverForTests();
const inDays = (days) => addDaysToDate(new Date().toISOString().slice(0, 10), days);
const weekdayOf = (date) => new Date(date).getUTCDay();
const visitsOf = async ({ owner }, query = '') => (await owner.get(`/visits?order=asc&limit=500&${query}`)).items;

test('acceptance 12: a weekly schedule on Monday and Thursday makes visits on those days only, for 60 days', async () => {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  await openApp(server, firm.owner);
  await goTo('Schedule');
  await see('No visits on these dates');
  await press('Add to schedule');
  await choose('Site', 'North Plaza');
  await choose('Checklist', 'Nightly clean');
  await pick('Date', inDays(1));
  await pick('Start time', '08:00');
  await press('Weekly');
  await press('Mon');
  await press('Thu');

  await press('Save');
  await see('Not saved. Check the fields marked in red.');
  await choose('People', ['Ana Ruiz']);
  await press('Save');
  await see('Schedule saved');

  const expected = Array.from({ length: 59 }, (_, n) => inDays(n + 1)).filter((date) =>
    [1, 4].includes(weekdayOf(date)),
  );
  const visits = await visitsOf(firm);
  expect(visits.map(({ scheduledAt }) => scheduledAt)).toEqual(expected.map((date) => `${date}T08:00:00.000Z`));
  expect(visits[0]).toMatchObject({ crewIds: [ana.id], templateId: firm.template.id });
  await see(formatDate(expected[0], 'en', 'weekday'));
  await see(formatDate(expected[1], 'en', 'weekday'));
});

test('a schedule is edited, shows the edit when opened again, and is ended', async () => {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  const daily = { siteId: firm.site.id, crewIds: [ana.id], startDate: inDays(1), startTime: '08:00', repeat: 'daily' };
  await firm.owner.post('/schedules', daily);
  await openApp(server, firm.owner);
  await goTo('Schedule');
  await press('Repeating');
  await press('Every day');
  await pick('Start time', '21:30');
  await pick('Last day', inDays(3));
  await press('Save');
  await see('Schedule saved');
  expect((await visitsOf(firm, 'state=scheduled')).map(({ scheduledAt }) => scheduledAt)).toEqual(
    [1, 2, 3].map((days) => `${inDays(days)}T21:30:00.000Z`),
  );

  await press('Every day');
  await see('Start time');
  await see('21:30');
  await press('End this schedule');
  await press('End schedule');
  await see('Nothing repeats yet');
  expect(await visitsOf(firm, 'state=scheduled')).toEqual([]);
});

test('a whole day is moved, and chosen visits are reassigned and cancelled', async () => {
  const firm = await createFirm(server);
  const [ana, ben] = [await firm.hire('Ana Ruiz'), await firm.hire('Ben Cole')];
  const depot = await firm.addSite({ name: 'Depot' });
  await firm.plan({ crew: ana, at: `${inDays(2)}T08:00Z` });
  await firm.plan({ crew: ana, at: `${inDays(2)}T14:00Z`, site: depot });
  const dayName = (days) => formatDate(inDays(days), 'en', 'weekday');
  await openApp(server, firm.owner);
  await goTo('Schedule');

  await press('Select');
  await press(`Whole day, ${dayName(2)}`);
  await see('2 visits selected');
  await press('Move');
  await press('Save');
  await see(dayName(3));
  await gone(dayName(2));

  await press('Select');
  await press('Depot');
  await press('Reassign');
  await choose('People', ['Ben Cole']);
  await press('Save');
  await see('1 visit reassigned.');

  await press('Select');
  await press('North Plaza');
  await press('Cancel visit');
  await press('Yes, cancel');
  await see('Cancelled');

  expect(await visitsOf(firm)).toMatchObject([
    { scheduledAt: `${inDays(3)}T08:00:00.000Z`, state: 'cancelled', crewIds: [ana.id] },
    { scheduledAt: `${inDays(3)}T14:00:00.000Z`, state: 'scheduled', crewIds: [ben.id] },
  ]);
});
