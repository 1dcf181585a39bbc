import { createHash } from 'node:crypto';
import { Platform, Share } from 'react-native';
import { addDaysToDate } from '@proof/domain/time/localTime';
import { northOf } from '../../../domain/test/support/northOf.js';
import { File, fakeDisk } from '../fakes/expo-file-system';
import { fakeLocation } from '../fakes/expo-location';
import { choose, goTo, gone, openApp, press, see, until } from '../support/app';
import { createFirm } from '../support/company';
import { serverForTests } from '../support/server';

const server = serverForTests();
const tomorrow = () => addDaysToDate(new Date().toISOString().slice(0, 10), 1);

test('a photo is saved outside the app as the very file that the server received', async () => {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  const photo = await firm.uploadPhoto(ana, await firm.checkIn(ana, await firm.plan({ crew: ana })), {
    phase: 'before',
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const folder = fakeDisk.offerFolder();
  await openApp(server, await firm.hire('Carla Client', { role: 'client', clientId: firm.client.id }));
  await press('In progress');
  await press(/^Before photo at/);
  await press('Download');

  if (Platform.OS === 'android') await see('Saved');
  const file = await until(() => new File(Platform.OS === 'ios' ? share.mock.lastCall[0].url : folder.list()[0]));
  expect(file.name).toMatch(/^North-Plaza-[\d-]{10}-before-\w{8}\.jpg$/);
  expect(
    createHash('sha256')
      .update(await file.bytes())
      .digest('hex'),
  ).toBe(photo.sha256);
});

test('a manager steps through Schedule by the day, finds a visit by its site and does it', async () => {
  const firm = await createFirm(server);
  await firm.plan();
  await firm.plan({ site: await firm.addSite({ name: 'Depot' }) });
  await firm.plan({ site: await firm.addSite({ name: 'Harbour Kiosk' }), at: `${tomorrow()}T09:00Z` });
  fakeLocation.moveTo(northOf(firm.site, 40));
  await openApp(server, firm.owner);
  await goTo('Schedule');
  await press('Day');
  await see('Depot');
  await gone('Harbour Kiosk');
  await press('Later');
  await see('Harbour Kiosk');
  await gone('Depot');

  await goTo('History');
  await see('Depot');
  await choose('Site', 'North Plaza');
  await gone('Depot');
  for (const name of ['North Plaza', 'Do this visit', 'Check in']) await press(name);
  await see(/^Checked in at/);
});

test('one change on the Teams screen moves a leaver’s visits to their successor', async () => {
  const firm = await createFirm(server);
  const [leaver, successor] = [await firm.hire('Lena Leaver'), await firm.hire('Sam Successor')];
  const team = await firm.owner.post('/teams', { name: 'Nights', memberIds: [leaver.id] });
  await firm.plan({ teamIds: [team.id], at: `${tomorrow()}T09:00Z` });
  const once = { siteId: firm.site.id, repeat: 'none', startDate: tomorrow(), startTime: '20:00' };
  await firm.owner.post('/schedules', { ...once, crewIds: [leaver.id] });

  await openApp(server, firm.owner);
  await goTo('Teams');
  await press('Replace someone');
  await choose('Who is leaving', 'Lena Leaver');
  await choose('Who takes over', 'Sam Successor');
  await press('Replace');
  await gone('Lena Leaver');
  await until(async () => expect((await successor.get('/visits')).items).toHaveLength(2));
  expect((await leaver.get('/visits')).items).toEqual([]);
});
