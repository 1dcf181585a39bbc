import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { http } from '../../src/services/api/http';
import { fakeKeychain } from '../fakes/expo-secure-store';
import { fakeLocation } from '../fakes/expo-location';
import { fill, goTo, gone, openApp, press, reopenApp, see, signIn, until } from '../support/app';
import { createFirm } from '../support/company';
import { network } from '../support/network';
import { serverForTests } from '../support/server';
import { wire } from '../support/wire';

const server = serverForTests();
const storedToken = () => JSON.parse(fakeKeychain.contents()[0]).token;
const stateOf = async ({ owner }, { id }) => (await owner.get(`/visits/${id}`)).state;

afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

/** A crew member who has checked in with no signal, so that the check-in waits on the phone. */
async function checkedInOffline() {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  const visit = await firm.plan({ crew: ana });
  fakeLocation.moveTo({ ...firm.site, accuracyM: 10 });
  await openApp(server, ana);
  await see('North Plaza');
  network.airplane(true);
  await press('North Plaza');
  await press('Check in');
  await see('Check out');
  await press('Back');
  return { firm, ana, visit };
}

test('someone whose codes a stranger has used up signs in with the long one', async () => {
  const { email } = await (await createFirm(server)).hire('Ana Ruiz');
  for (let asked = 0; asked < 10; asked += 1) await http.post(`${server.url}/auth/start`, { email });
  await openApp(server);
  await fill('Server address', server.url);
  await fill('Email', email);
  await press('Send code');
  await see(/one of 16 digits/);
  await fill('Code', /[\d ]{19}/.exec((await server.mail()).at(-1).text)[0]);
  await see('No visits today');
});

test('a wrong code is refused beside its field, and an invite is joined only by accepting it', async () => {
  const firm = await createFirm(server);
  const email = 'new.cleaner@example.com';
  await firm.owner.post('/invites', { email, role: 'crew' });
  await openApp(server);
  await fill('Server address', `${server.url}/app/`);
  await fill('Email', ' New.Cleaner@Example.com ');
  await press('Send code');
  await see('Check your email');

  const code = await server.codeFor(email);
  await fill('Code', code === '000000' ? '111111' : '000000');
  await see(/The code is wrong or has expired/);
  await fill('Code', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await see('You are invited');
  expect((await firm.owner.get('/users')).items).toHaveLength(1);

  await fill('Your name', 'Nora Díaz');
  await press('Join Brightside Cleaning');
  await press('Open menu');
  await see('Nora Díaz · Crew');
  expect(screen.queryByText('Sites')).toBeNull();
  expect(screen.queryByText('Dashboard')).toBeNull();
});

test('the app starts signed in with no signal, and a locked keychain is not a sign-out', async () => {
  const { owner } = await createFirm(server);
  await openApp(server, owner);
  await goTo('Account');
  await press('Español');
  await see('Tus datos');

  network.airplane(true);
  fakeKeychain.lock(true);
  await reopenApp();
  await see('No se pudo abrir tu sesión');
  fakeKeychain.lock(false);
  await press('Reintentar');
  await press('Abrir el menú');
  await see('Olivia Owner · Propietario');
  await press('Cuenta');
  await press('English');
  await see('Your details');
});

test('an expired session returns to sign-in, and the waiting work is sent after it', async () => {
  const { firm, ana, visit } = await checkedInOffline();
  await ana.send('POST', '/auth/sign-out', {}, { headers: { authorization: `Bearer ${storedToken()}` } });
  network.airplane(false);
  await see(/Your session has ended/);
  expect(await stateOf(firm, visit)).toBe('scheduled');

  await signIn(server, ana.email);
  await until(async () => expect(await stateOf(firm, visit)).toBe('in_progress'));
});

test('signing out warns of unsent work, and keeps it for the next sign-in', async () => {
  const { firm, ana, visit } = await checkedInOffline();
  await goTo('Sign out');
  await see('1 item has not been sent');
  await press('Sign out anyway');
  await see('Send code');
  await until(() => expect(storedToken()).toBeNull());

  network.airplane(false);
  await signIn(server, ana.email);
  await until(async () => expect(await stateOf(firm, visit)).toBe('in_progress'));
});

test('a deactivated person is told so, and their phone still hands in its work', async () => {
  const { firm, ana, visit } = await checkedInOffline();
  await firm.owner.patch(`/users/${ana.id}`, { active: false });
  network.airplane(false);
  await see('Your access has ended');
  await gone('North Plaza');
  await until(async () => expect((await firm.owner.get(`/visits/${visit.id}`)).flags).toContain('held'));

  await firm.owner.patch(`/users/${ana.id}`, { active: true });
  await press('Check for an invite');
  await press('Open menu');
  await see('Ana Ruiz · Crew');
});

test('joining a second company never sends the first one’s work under the new name', async () => {
  const { firm, ana, visit } = await checkedInOffline();
  const other = await createFirm(server, { companyName: 'Greenway Gardens' });
  await other.owner.post('/invites', { email: ana.email, role: 'crew' });
  network.airplane(false);
  await until(async () => expect(await stateOf(firm, visit)).toBe('in_progress'));
  await goTo('Account');
  const firstToken = storedToken();
  await press('Join Greenway Gardens');
  await gone('Your details');
  await gone('North Plaza');
  expect(storedToken()).not.toBe(firstToken);

  await goTo('Account');
  await press('Switch to Brightside Cleaning');
  await see('North Plaza');
});

test('a person deletes their own account', async () => {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  await openApp(server, ana);
  await goTo('Account');
  await press('Delete my account');
  await fill('Email', 'someone.else@example.com');
  await press('Delete for good');
  await see('This is not the address that you signed in with');
  await fill('Email', ana.email.toUpperCase());
  await press('Delete for good');
  await see('Send code');
  expect((await firm.owner.get('/users')).items.map(({ name }) => name)).toEqual(['Olivia Owner']);
});

test('someone who has joined no company deletes their account', async () => {
  const email = 'passing.by@example.com';
  await openApp(server, { email });
  await press('Delete my account');
  await fill('Email', email);
  await press('Delete for good');
  await see('Your account has been deleted');
  await see('Send code');
  expect(wire.requests).toContainEqual({ method: 'DELETE', path: '/me' });
});

test.each(['launches the app', 'reaches the open app'])(
  'a link that %s while signed out opens after sign-in, and only once',
  async (arrival) => {
    const firm = await createFirm(server);
    const url = `proofservice://app/visits/${(await firm.plan()).id}`;
    if (arrival === 'launches the app') Linking.getInitialURL.mockResolvedValue(url);
    await openApp(server);
    await see('Send code');
    if (arrival === 'reaches the open app') act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
    await signIn(server, firm.owner.email);
    await see('Do this visit');

    await press('Back');
    await goTo('Sign out');
    await signIn(server, firm.owner.email);
    await see('Average on site');
    expect(screen.queryByText('Do this visit')).toBeNull();
  },
);
