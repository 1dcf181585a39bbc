import { formatDate } from '@proof/domain/time/localTime';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { Image, StyleSheet } from 'react-native';
import { monthBefore } from '../../src/helpers/periods';
import { fakeLibrary } from '../fakes/expo-image-picker';
import { goTo, gone, openApp, press, pullToRefresh, see, signIn, until } from '../support/app';
import { createFirm } from '../support/company';
import { network } from '../support/network';
import { serverForTests } from '../support/server';

const server = serverForTests();
const isVisitList = (address) => address.includes('/visits?') && !address.includes('since=');

async function firmWithContact() {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  return { firm, ana, contact: await firm.hire('Carla Client', { role: 'client', clientId: firm.client.id }) };
}

test('acceptance 11: a client sees their own visit go live, and nothing of another client’s', async () => {
  const { firm, ana, contact } = await firmWithContact();
  const ben = await firm.hire('Ben Cole');
  const depot = await firm.addSite({ name: 'Depot', clientId: (await firm.addClient({ name: 'Other Client' })).id });
  await firm.checkIn(ben, await firm.plan({ crew: ben, site: depot }));
  const visit = await firm.plan({ crew: ana });

  await openApp(server, contact);
  await see('North Plaza');
  await see('Nobody is on site right now.');
  await firm.checkIn(ana, visit, { metresAway: 600, reason: 'Gate code is 4321' });
  await see('In progress');
  await gone('Depot');

  await press('In progress');
  await see('Checklist: 0 of 2');
  await firm.checkOut(ana, visit, { note: 'Tenant was rude' });
  await server.runJobs();
  pullToRefresh();
  await see('Checklist: 1 of 2');
  await see('Download PDF');
  for (const hidden of [/4321/, /Tenant was rude/, 'Resend report', 'From the phone app']) await gone(hidden);
});

test('a client reaches a visit of three months ago from its site and month', async () => {
  const { firm, ana, contact } = await firmWithContact();
  const month = monthBefore(new Date().toISOString().slice(0, 10), 3);
  const at = `${month.to}T09:00:00Z`;
  await firm.complete(ana, await firm.plan({ crew: ana, at }), { at, minutes: 95 });
  await firm.checkIn(ana, await firm.plan({ crew: ana }));

  await openApp(server, contact);
  await press('North Plaza');
  await press('Dates');
  await press(formatDate(month.from, 'en', 'month'));
  await gone('In progress');
  await press('Completed');
  await see('1 h 35 min');
});

test('the portal shows a wide logo at its own shape', async () => {
  const { firm, contact } = await firmWithContact();
  jest.spyOn(Image, 'getSize').mockImplementation((uri, tell) => tell(400, 200));
  fakeLibrary.offer('logo.png', readFileSync(path.join(__dirname, '../../assets/logo.png')));
  await openApp(server, firm.owner);
  await goTo('Company');
  await press('Choose logo');
  await see('Change logo');
  await goTo('Sign out');

  await signIn(server, contact.email);
  await see('North Plaza');
  await until(() => {
    const { source, style } = screen.UNSAFE_getByType(Image).props;
    expect(source.uri).toContain(`${server.url}/logos/`);
    expect(StyleSheet.flatten(style)).toMatchObject({ width: 80, height: 40 });
  });
});

test('a check-in that falls within the slow first load of the portal is shown', async () => {
  const { firm, ana, contact } = await firmWithContact();
  const visit = await firm.plan({ crew: ana });
  let pollsAnswered = 0;
  const slow = network.holdAnswers((address) => {
    if (/since=.*limit=500/.test(address)) pollsAnswered += 1;
    return isVisitList(address);
  });

  await openApp(server, contact);
  await until(() => expect(Math.min(slow.count(), pollsAnswered)).toBeGreaterThan(0));
  await firm.checkIn(ana, visit);
  const before = pollsAnswered;
  await until(() => expect(pollsAnswered).toBeGreaterThan(before));
  slow.release();
  await see('In progress');
});

test('a check-in is shown although the reload that its poll asked for was cut', async () => {
  const { firm, ana, contact } = await firmWithContact();
  const visit = await firm.plan({ crew: ana });
  await openApp(server, contact);
  await see('Nobody is on site right now.');

  await firm.checkIn(ana, visit);
  const slow = network.holdAnswers(isVisitList);
  await until(() => expect(slow.count()).toBeGreaterThan(0));
  network.cutRequests();
  slow.release();
  await see('In progress');
});
