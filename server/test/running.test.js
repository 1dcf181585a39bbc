import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { caller } from './support/caller.js';
import { eventually } from './support/eventually.js';
import { photoForm } from './support/jpeg.js';
import { freshEmail, signUpOwner } from './support/people.js';
import { emptySettings } from './support/scratch.js';
import { startServerProcess } from './support/serverProcess.js';
import { startSmtpListener } from './support/smtpListener.js';
import { firmWithSite, visitUnderway } from './support/underway.js';

async function serve(t, settings, options) {
  const server = await startServerProcess(settings, options);
  t.after(() => server.stop());
  return server;
}

test('SIGTERM lets an upload in flight finish, and it is there after the restart', async (t) => {
  const settings = await emptySettings();
  const server = await serve(t, settings);
  const firm = await firmWithSite(server);
  const visit = await visitUnderway(server, firm);
  const form = new Response(await photoForm());
  const upload = request(`${server.url}${visit.path}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${firm.crew.token}`,
      'content-type': form.headers.get('content-type'),
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const exit = server.stop('SIGTERM');
  await eventually(() =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  const [answer] = await once(upload.end(Buffer.from(await form.arrayBuffer())), 'response');
  answer.resume();
  assert.ok(answer.statusCode < 300);
  assert.equal(await exit, 0);
  const owner = caller(await serve(t, settings), firm.owner.token);
  assert.equal((await owner.get(visit.path)).photos.length, 1);
});

test('SIGTERM sent to npm stops the server that it started', async (t) => {
  const env = { ...process.env, ...(await emptySettings()) };
  const npm = spawn('npm', ['run', 'serve'], { cwd: new URL('../..', import.meta.url), env, detached: true });
  t.after(() => npm.exitCode === 0 || process.kill(-npm.pid, 'SIGKILL'));
  let output = '';
  npm.stdout.on('data', (text) => (output += text));
  const url = await eventually(() => /running at (\S+)\n/.exec(output)?.[1]);
  npm.kill('SIGTERM');
  assert.deepEqual(await once(npm, 'exit'), [0, null]);
  await assert.rejects(fetch(`${url}/health`));
});

test('with SMTP set, even the fullest log is JSON and holds no token, code or search', async (t) => {
  const smtp = await startSmtpListener();
  t.after(() => smtp.close());
  const server = await serve(t, { ...(await emptySettings()), LOG_LEVEL: 'debug' }, { smtp });
  const owner = await signUpOwner(server);
  await owner.get('/sites?q=private-search');
  await owner.send('GET', `/nowhere?token=${owner.token}`);
  await owner.send('POST', '/auth/verify', `{"code": "${owner.token}`, {
    headers: { 'content-type': 'application/json' },
  });
  await server.stop();

  const code = server.mail[0].subject.slice(0, 6);
  const entries = server
    .output()
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('Proof Service is running'))
    .map((line) => JSON.parse(line));
  assert.ok(entries.some(({ req, status }) => req?.path === '/nowhere' && status === 404));
  const logged = JSON.stringify(entries.map((entry) => ({ ...entry, pid: null, hostname: null })));
  for (const secret of [owner.token, code, 'private-search']) assert.ok(!logged.includes(secret), secret);
});

test('a real server starts empty and refuses a code that it did not send', async (t) => {
  const server = await serve(t, await emptySettings());
  const answer = await caller(server).send('POST', '/auth/verify', { email: freshEmail(), code: '000000' });
  assert.equal(answer.status, 400);
  assert.deepEqual(
    (await signUpOwner(server, { email: 'owner@example.com' }).then((owner) => owner.get('/sites'))).items,
    [],
  );
});

test('a setting that cannot work stops the start with its name', async (t) => {
  const settings = await emptySettings();
  const { port } = new URL((await serve(t, settings)).url);
  const stops = (changes, message) => assert.rejects(startServerProcess({ ...settings, ...changes }), message);
  await stops({ SMTP_URL: 'mail.example.com' }, /ended with 1: SMTP_URL must be/);
  await stops({ PORT: port }, /ended with 1: .*PORT is already in use/s);
  await stops({ DATABASE_URL: '', DATA_DIR: `${process.execPath}/data` }, /ended with 1: .*DATA_DIR/);
});
