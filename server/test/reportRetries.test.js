import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@proof/domain/time/localTime';
import { openMailer } from '../src/external/mail/index.js';
import { spendMailQuota } from '../src/model/quotas.js';
import { mailedReports, reportState } from './support/mailedReports.js';

const { server, smtp, setUp, mailsOf } = await mailedReports();

test('a temporary refusal is retried for that address alone, under the same Message-ID', async () => {
  const { emails, visit, deliveries, statuses } = await setUp();
  smtp.refusals.set(emails[1], 451);
  await visit.finish();
  assert.deepEqual(
    [await reportState(visit), await statuses()],
    [
      ['generated', 'retrying'],
      ['sent', 'pending'],
    ],
  );
  assert.match((await deliveries())[1].error, /^451/);

  smtp.refusals.clear();
  server.clock.advance(MINUTE);
  assert.deepEqual(
    [await reportState(visit), await statuses()],
    [
      ['sent', null],
      ['sent', 'sent'],
    ],
  );
  const [first, second] = mailsOf(visit);
  assert.deepEqual(
    [first.recipients, second.recipients, second.messageId],
    [[emails[0]], [emails[1]], first.messageId],
  );
});

test('a permanent refusal is shown to the manager, and its address to nobody else', async () => {
  const { owner, crew, emails, visit, deliveries, statuses } = await setUp();
  smtp.refusals.set(emails[1], 550);
  await visit.finish();
  server.clock.advance(HOUR);
  assert.deepEqual(
    [await reportState(visit), await statuses()],
    [
      ['failed', 'refused'],
      ['sent', 'failed'],
    ],
  );
  assert.match((await deliveries())[1].error, /^550/);
  assert.doesNotMatch(JSON.stringify(await crew.get(visit.path)), /@/);

  smtp.refusals.clear();
  await Promise.all([1, 2].map(() => owner.post(`${visit.path}/report/resend`)));
  assert.deepEqual(await reportState(visit), ['sent', null]);
  const [first, ...resent] = mailsOf(visit);
  assert.deepEqual(resent.at(-1).recipients, emails);
  assert.notEqual(resent.at(-1).messageId, first.messageId);
});

test('a refusal is matched to an address whose domain is not ASCII', async () => {
  const { owner, client, visit, statuses } = await setUp();
  await owner.patch(`/clients/${client.id}`, { reportEmails: ['a@españa.example.com', 'b@españa.example.com'] });
  smtp.refusals.set('b@españa.example.com', 550);
  await visit.finish();
  await visit.settled();
  assert.deepEqual(await statuses(), ['sent', 'failed']);
});

test('an address removed between tries gets nothing', async () => {
  const { owner, client, emails, visit } = await setUp(['anna']);
  smtp.refusals.set(emails[0], 451);
  await visit.finish();
  await visit.settled();
  smtp.refusals.clear();
  await owner.patch(`/clients/${client.id}`, { reportEmails: ['new@example.com'] });
  await owner.post(`${visit.path}/report/resend`);
  assert.deepEqual(await reportState(visit), ['sent', null]);
  assert.deepEqual(
    mailsOf(visit).map(({ recipients }) => recipients),
    [['new@example.com']],
  );
});

test('a mail server that is down is tried again, across a restart', async () => {
  const { visit } = await setUp();
  await smtp.close();
  await visit.finish();
  assert.deepEqual(await reportState(visit), ['generated', 'retrying']);
  await server.restart();
  await smtp.reopen();
  server.clock.advance(MINUTE);
  assert.deepEqual([await reportState(visit), mailsOf(visit).length], [['sent', null], 1]);
});

test('an address that stays away for three days is given up', async () => {
  const { emails, visit } = await setUp(['anna']);
  smtp.refusals.set(emails[0], 421);
  await visit.finish();
  await visit.settled();
  await server.deps.db.write((trx) =>
    trx.updateTable('reports').set({ attempts: 76 }).where('visitId', '=', visit.id).execute(),
  );
  server.clock.advance(HOUR);
  assert.deepEqual(await reportState(visit), ['failed', 'refused']);
});

test('a mail server that hangs times out, and the report is tried again', async (t) => {
  const { visit } = await setUp();
  const impatient = openMailer({ ...server.deps.config, smtpUrl: `${smtp.url}?socketTimeout=300` });
  const send = t.mock.method(server.deps.mailer, 'send', impatient.send);
  smtp.hangs = true;
  await visit.finish();
  assert.deepEqual(await reportState(visit), ['generated', 'retrying']);
  smtp.hangs = false;
  send.mock.restore();
  server.clock.advance(MINUTE);
  assert.deepEqual(await reportState(visit), ['sent', null]);
});

test('a full disk delays the report and loses nothing', async (t) => {
  const { visit } = await setUp();
  const photos = [await visit.shoot(), await visit.shoot({ phase: 'after' })];
  const put = t.mock.method(server.deps.media, 'put', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  await visit.checkOut(photos);
  for (let tries = 0; tries < 4; tries += 1) {
    assert.deepEqual(await reportState(visit), ['pending', null]);
    server.clock.advance(HOUR);
  }
  put.mock.restore();
  assert.deepEqual(await reportState(visit), ['sent', null]);
});

test('a PDF that cannot be made is shown as failed', async () => {
  const { visit } = await setUp();
  const photos = [await visit.shoot(), await visit.shoot({ phase: 'after' })];
  await server.deps.media.remove(photos[0].storagePath);
  await visit.checkOut(photos);
  for (let tries = 0; tries < 2; tries += 1) {
    await visit.settled();
    server.clock.advance(MINUTE);
  }
  assert.deepEqual(await reportState(visit), ['failed', 'render_failed']);
});

test("past the company's mail quota the report waits for the next day", async () => {
  const { owner, visit } = await setUp();
  await server.deps.db.write((trx) => spendMailQuota(server.deps, trx, owner.company.id, 999));
  await visit.finish();
  assert.deepEqual([await reportState(visit), mailsOf(visit).length], [['generated', 'mail_quota'], 0]);
  server.clock.advance(DAY);
  assert.deepEqual(await reportState(visit), ['sent', null]);
});
