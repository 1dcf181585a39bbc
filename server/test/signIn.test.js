import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@proof/domain/time/localTime';
import { createServer } from '../src/createServer.js';
import { memoryMailer } from '../src/external/mail/memoryMailer.js';
import { caller } from './support/caller.js';
import { addMember, freshEmail, lastCodeFor, signIn, signUpOwner } from './support/people.js';
import { refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer({ now: '2030-03-04T08:00:00Z' })));
after(() => server.close());

async function askForCode(email = freshEmail()) {
  await server.anonymous.post('/auth/start', { email });
  const code = lastCodeFor(server, email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}
const verify = (email, code) => server.anonymous.send('POST', '/auth/verify', { email, code });

test('an email in any case and a pasted code sign in to the same account', async () => {
  const owner = await signUpOwner(server);
  await server.anonymous.post('/auth/start', { email: `  ${owner.email.toUpperCase()} ` });
  const code = lastCodeFor(server, owner.email);
  const { body } = await verify(
    `${owner.email.replace('o', 'O')}\n`,
    ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\u200b\n`,
  );
  assert.equal((await caller(server, body.token).get('/me')).user.id, owner.id);
});

test('known and unknown addresses get the same answer', async () => {
  const owner = await signUpOwner(server);
  const start = (email) => server.anonymous.send('POST', '/auth/start', { email });
  const [known, unknown] = [await start(owner.email), await start(freshEmail())];
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('a code works once, for ten minutes, and only for its own address', async () => {
  const { email, code } = await askForCode();
  await refused(verify(freshEmail(), code), 400, 'wrong_code');
  const together = await Promise.all([verify(email, code), verify(email, code)]);
  assert.deepEqual(together.map(({ status }) => status).sort(), [200, 400]);

  const late = await askForCode();
  server.clock.advance(10 * MINUTE + 1);
  assert.deepEqual(await refused(verify(late.email, late.code), 400, 'wrong_code'), { code: 'wrong_code' });
});

test('a code allows five tries, even when they arrive together', async () => {
  for (const [misses, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const { email, code, wrong } = await askForCode();
    await Promise.all(Array.from({ length: misses }, () => verify(email, wrong)));
    assert.equal((await verify(email, code)).status, status);
  }
});

test('codes that nobody uses are limited across processes, and the last one still works', async (t) => {
  const config = { ...server.deps.config, port: 0 };
  const second = await createServer({ config, clock: server.clock, mailer: memoryMailer() });
  t.after(second.close);
  const elsewhere = caller({ url: await second.listen() });

  const email = freshEmail();
  for (let asked = 0; asked < 9; asked += 1) await elsewhere.post('/auth/start', { email });
  const { code } = await askForCode(email);
  const answer = await elsewhere.send('POST', '/auth/start', { email });
  await refused(answer, 429, 'rate_limited');
  assert.equal(answer.headers.get('retry-after'), '900');
  await elsewhere.post('/auth/verify', { email, code });
  await askForCode(email);
});

test('someone who uses up and guesses at the codes of an address cannot keep its owner out', async () => {
  const owner = await signUpOwner(server);
  const { email } = owner;
  const start = () => server.anonymous.send('POST', '/auth/start', { email });
  const longCodes = () =>
    server.mail.flatMap(({ to, text }) => (to === email && text.match(/\d{4}( \d{4}){3}/)?.[0]) || []);
  async function pester() {
    for (let asked = 0; asked < 12; asked += 1) await start();
    for (const guess of ['000000', '0'.repeat(16)])
      await Promise.all([1, 2, 3, 4, 5, 6].map(() => verify(email, guess)));
  }

  await pester();
  server.clock.advance(HOUR + 1);
  await refused(verify(email, longCodes()[0]), 400, 'wrong_code');
  await pester();
  const { status, body } = await start();
  assert.deepEqual([status, body.error.details, longCodes().length], [429, { longCode: true }, 2]);

  await refused(verify(freshEmail(), longCodes()[1]), 400, 'wrong_code');
  const { token } = (await verify(email, longCodes()[1])).body;
  assert.equal((await caller(server, token).get('/me')).user.id, owner.id);
  await refused(verify(email, longCodes()[1]), 400, 'wrong_code');
  await askForCode(email);
});

test('a whole crew can sign in from one address within a minute', async () => {
  const people = await Promise.all(Array.from({ length: 60 }, () => signIn(server)));
  assert.equal(new Set(people.map(({ token }) => token)).size, 60);
});

test('tokens and codes are stored only as hashes', async () => {
  const { token } = await signIn(server);
  const { code } = await askForCode();
  const rowsOf = (table) => server.deps.db.read.selectFrom(table).selectAll().execute();
  const stored = [...(await rowsOf('sessions')), ...(await rowsOf('signInCodes'))].flatMap(Object.values);
  assert.ok(stored.length > 0 && !stored.includes(token) && !stored.includes(code));
});

test('a token lasts 90 days from its last use, across a restart, until sign-out', async () => {
  const [busy, idle] = [await signIn(server), await signIn(server)];
  server.clock.advance(89 * DAY);
  await busy.get('/me');
  await server.restart();
  server.clock.advance(2 * DAY);
  await refused(idle.send('GET', '/me'), 401, 'unauthenticated');
  await server.runJobs();
  await busy.post('/auth/sign-out');
  await refused(busy.send('GET', '/me'), 401, 'unauthenticated');
});

test('someone in two companies signs in once, switches, and returns to the one chosen last', async () => {
  const [first, second] = [await signUpOwner(server), await signUpOwner(server, { companyName: 'Other Firm' })];
  const cleaner = await addMember(server, first);
  const invite = await second.post('/invites', { email: cleaner.email, role: 'manager' });
  assert.deepEqual(
    (await cleaner.get('/me')).invites.map(({ companyName }) => companyName),
    ['Other Firm'],
  );
  await refused(cleaner.send('POST', '/auth/switch', { companyId: second.company.id }), 404, 'not_found');

  await cleaner.post(`/invites/${invite.id}/accept`, { name: 'Same Person' });
  server.clock.advance(MINUTE);
  const { token } = await cleaner.post('/auth/switch', { companyId: first.company.id });
  const me = await caller(server, token).get('/me');
  assert.deepEqual([me.user.role, me.companies.map(({ role }) => role)], ['crew', ['manager', 'crew']]);
  assert.equal((await cleaner.get('/me')).company.id, second.company.id);
  assert.equal((await signIn(server, cleaner.email)).company.id, first.company.id);
});

test("the code comes in the language that was asked for, or else the company's", async () => {
  const owner = await signUpOwner(server, { language: 'es' });
  await askForCode(owner.email);
  assert.match(server.mail.at(-1).subject, /^\d{6} es tu código/);
  await server.anonymous.post('/auth/start', { email: owner.email, language: 'en' });
  assert.match(server.mail.at(-1).subject, /^\d{6} is your/);
});

test('a mail server that is down gives a retryable error and uses up no allowance', async (t) => {
  let isDown = true;
  const mailer = memoryMailer({ onSend: () => assert.ok(!isDown) });
  const cutOff = await startTestServer({ mailer });
  t.after(cutOff.close);
  const email = freshEmail();
  for (let tried = 0; tried < 12; tried += 1) {
    await refused(cutOff.anonymous.send('POST', '/auth/start', { email }), 503, 'unavailable');
  }
  isDown = false;
  assert.ok((await signIn(cutOff, email)).token);
});
