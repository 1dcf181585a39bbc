import { fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DAY } from '@proof/domain/time/localTime';
import { northOf } from '../../../domain/test/support/northOf.js';
import { fakeLocation } from '../fakes/expo-location';
import { fakePrint } from '../fakes/expo-print';
import { control, fill, gone, openApp, press, screenText, see, until } from '../support/app';
import { createFirm } from '../support/company';
import { network } from '../support/network';
import { PhoneRequest } from '../support/PhoneRequest';
import { serverForTests } from '../support/server';
import { checkIn, shoot, tickAndCheckOut } from '../support/crewSteps.js';

const server = serverForTests();

async function startShift({ metresAway = 40, planned = true, plan } = {}) {
  const firm = await createFirm(server);
  const crew = await firm.hire('Casey Crew');
  await firm.addSite({ name: 'Depot', address: '4 Oak Lane', lat: firm.site.lat + 0.02 });
  if (planned) await firm.plan({ crew, ...plan });
  fakeLocation.moveTo(northOf(firm.site, metresAway));
  await openApp(server, crew);
  await see(planned ? 'North Plaza' : 'No visits today');
  const stored = (expected) =>
    until(async () => {
      const [visit] = (await firm.owner.get('/visits')).items;
      expect(visit).toMatchObject(expected);
      return visit;
    });
  return { firm, stored };
}

test('acceptance 2: searching "Oak" in the site picker shows only Depot', async () => {
  await startShift({ planned: false });
  await press('Quick Check-In');
  await see('North Plaza');
  await fill('Search by name or address', 'Oak');
  await gone('North Plaza');
  expect(await see('Depot')).toBeOnTheScreen();
});

test('acceptance 3: a check-in 40 m away is verified, and location is read only for it', async () => {
  const { stored } = await startShift();
  expect(fakeLocation.watchCount()).toBe(0);
  await checkIn();
  await see('Verified · 40 m from the site (radius 150 m)');
  await stored({ state: 'in_progress', flags: [], checkIn: { verified: true, source: 'phone' } });
  expect(fakeLocation.watchCount()).toBe(0);
});

test('acceptance 4: a check-in 600 m away demands a reason and is flagged', async () => {
  const { stored } = await startShift({ metresAway: 600 });
  await press('North Plaza');
  await press('Check in');
  await press('Check in anyway');
  await see('Give a reason of 5 to 300 characters.');
  await fill('Reason', 'Parked at the far gate');
  await press('Check in anyway');
  await stored({ flags: ['check_in_unverified'], checkIn: { verified: false, reason: 'Parked at the far gate' } });
});

test('acceptance 5: Check out is disabled, and lists what is missing', async () => {
  await startShift();
  await checkIn();
  await shoot(['Before']);
  await see('Still needed: an “after” photo, Mop the lobby');
  expect(control('Check out')).toBeDisabled();
});

test('acceptance 8: a visit and its PDF are made in airplane mode, and sent on reconnecting', async () => {
  const { stored } = await startShift();
  network.airplane(true);
  await checkIn();
  await shoot(['Before', 'After', 'After']);
  await tickAndCheckOut();
  await see(/7 items pending/);
  await until(() => expect(fakePrint.printed).toHaveLength(1));
  await stored({ state: 'scheduled' });

  network.airplane(false);
  const visit = await stored({ state: 'completed', reportStatus: 'sent' });
  expect(visit.photos).toHaveLength(3);
});

test('acceptance 9: "New site here" makes a site and an ad-hoc visit in progress', async () => {
  const { stored } = await startShift({ planned: false, metresAway: 9000 });
  await press('Quick Check-In');
  await press('New site here');
  await fill('Site name', 'Harbour Kiosk');
  await press('Check in');
  await see(/^Checked in at/);
  await stored({ adHoc: true, state: 'in_progress', flags: ['self_located'], site: { name: 'Harbour Kiosk' } });
});

test('Quick Check-In offers the site underfoot, then its scheduled visit, before a duplicate', async () => {
  const { firm, stored } = await startShift();
  await press('Quick Check-In');
  await press('New site here');
  await see('You are at a site that already exists');
  await press('North Plaza');
  await see('Already scheduled here today');
  await press('Scheduled');
  await gone('Already scheduled here today');
  await press('Check in');
  await stored({ adHoc: false, state: 'in_progress' });
  expect((await firm.owner.get('/visits')).items).toHaveLength(1);
});

test('a visit with a before and an after photo takes 8 taps from Today to checked out, and no typing', async () => {
  const { stored } = await startShift({ plan: { templateId: null } });
  const gestures = ['press', 'changeText'].map((kind) => jest.spyOn(fireEvent, kind));
  await checkIn();
  await press('Take before photos');
  await press('Take photo');
  await see('1 of 60');
  await press('After');
  await press('Take photo');
  await see('2 of 60');
  await press('Done');
  await press('Check out');
  await see('Checked out');

  expect(gestures.map(({ mock }) => mock.calls.length)).toEqual([8, 0]);
  await stored({ state: 'completed' });
});

test('a denied location blocks the check-in and offers Settings', async () => {
  await startShift();
  fakeLocation.permit('denied');
  await press('North Plaza');
  await press('Check in');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('half of a first sync does not read as a day with no visits', async () => {
  const firm = await createFirm(server);
  const crew = await firm.hire('Casey Crew');
  await firm.plan({ crew });
  await firm.plan({ crew, site: await firm.addSite({ name: 'Depot' }), at: Date.now() + 3 * DAY });

  // One visit a page, the later one first, and the second page held back.
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  const { exchange } = PhoneRequest.prototype;
  const slowed = jest.spyOn(PhoneRequest.prototype, 'exchange').mockImplementation(async function (body) {
    if (this.url.includes('crewId=')) {
      this.url = this.url.replace(/limit=\d+/, 'limit=1');
      if (!this.url.includes('since=0&')) await gate;
    }
    return exchange.call(this, body);
  });
  try {
    await openApp(server, crew);
    await until(() => expect(network.requests.filter(({ path }) => path.includes('crewId='))).toHaveLength(2));
    await see('Quick Check-In');
    expect(screenText()).not.toMatch(/No visits today|Depot/);
    letThrough();
    await see('North Plaza');
    await see('Depot');
  } finally {
    slowed.mockRestore();
  }
});
