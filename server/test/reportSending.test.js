import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@proof/domain/time/localTime';
import { simpleParser } from 'mailparser';
import { openMailer } from '../src/external/mail/index.js';
import { spendMailQuota } from '../src/model/quotas.js';
import { makeJpeg } from './support/jpeg.js';
import { addMember } from './support/people.js';
import { readPdf } from './support/readPdf.js';
import { PLAZA } from './support/records.js';
import { refused } from './support/refused.js';
import { scratchFolder } from './support/scratch.js';
import { startSmtpListener } from './support/smtpListener.js';
import { startTestServer } from './support/testServer.js';
import { firmWithSite, unsentPhotos, visitUnderway, workOn } from './support/underway.js';

let smtp = await startSmtpListener();
const server = await startTestServer({ now: '2030-03-04T09:00:00Z', smtpUrl: smtp.url });
after(async () => {
  await server.close();
  await smtp.close();
});

async function setUp(names = ['anna', 'bert']) {
  const emails = names.map((name) => `${name}@${randomUUID()}.example.com`);
  const firm = await firmWithSite(server, { client: { reportEmails: emails } });
  const visit = await visitUnderway(server, firm);
  async function deliveries() {
    const { items } = await firm.owner.get(`${visit.path}/deliveries`);
    return items.sort((a, b) => a.to[0].localeCompare(b.to[0]));
  }
  const statuses = async () => (await deliveries()).map(({ status }) => status);
  return { ...firm, firm, emails, visit, deliveries, statuses };
}

const mailsOf = (visit) => smtp.messages.filter(({ text }) => text.includes(visit.id));

async function standing(visit) {
  const { reportStatus, reportErrorCode } = await visit.settled();
  return [reportStatus, reportErrorCode];
}

test('acceptance 7: a completed visit sends its PDF to both report emails, and logs both', async () => {
  const { owner, emails, visit, deliveries } = await setUp();
  await visit.finish();
  const mail = await smtp.waitFor(({ text }) => text.includes(visit.id));
  const { reportStatus, reportUrl } = await visit.settled();

  assert.deepEqual([reportStatus, mail.recipients, mail.from.value[0].name], ['sent', emails, 'Test Cleaning']);
  const [{ filename, contentType, content }] = mail.attachments;
  assert.deepEqual([filename, contentType], ['proof-of-service-north-plaza-2030-03-04.pdf', 'application/pdf']);
  assert.deepEqual(await owner.get(reportUrl), content);
  assert.match((await readPdf(content)).text, /North Plaza/);
  assert.deepEqual(
    (await deliveries()).map(({ to, sentAt, providerMessageId, error }) => [to, sentAt, providerMessageId, error]),
    emails.map((email) => [[email], server.clock.now().toISOString(), mail.messageId, null]),
  );
});

test('the report waits for the listed photos, and no repeat or restart sends it twice', async () => {
  const { visit } = await setUp();
  const listed = await Promise.all(
    unsentPhotos('before', 'after').map(async (photo) => ({ ...photo, bytes: await makeJpeg() })),
  );
  const at = server.clock.now().toISOString();
  await visit.checkOut(listed, { at });
  await visit.shoot(listed[0]);
  server.clock.advance(DAY);
  assert.deepEqual([await standing(visit), mailsOf(visit).length], [['pending', null], 0]);

  await visit.shoot(listed[1]);
  await smtp.waitFor(({ text }) => text.includes(visit.id));
  await server.restart();
  await visit.checkOut(listed, { at });
  await visit.shoot(listed[1]);
  assert.deepEqual([await standing(visit), mailsOf(visit).length], [['sent', null], 1]);
});

test('only a manager can send it without the missing photos, and it then says so', async () => {
  const { owner, crew, visit } = await setUp();
  const [lost, ...alsoLost] = unsentPhotos('after', 'after');
  await visit.checkOut([await visit.shoot(), lost, ...alsoLost]);
  const resend = (person, body) => person.send('POST', `${visit.path}/report/resend`, body);
  await refused(resend(crew, { omitMissingPhotos: true }), 403, 'forbidden');
  await refused(resend(owner), 409, 'photos_pending');
  await resend(owner, { omitMissingPhotos: true });

  const { reportStatus, flags } = await visit.settled();
  assert.deepEqual([reportStatus, flags], ['sent', ['photos_missing']]);
  const [{ text, attachments }] = mailsOf(visit);
  for (const words of [text, (await readPdf(attachments[0].content)).text]) assert.match(words, /2 of the 3 photos/);

  await visit.shoot(lost);
  await visit.settled();
  assert.match((await readPdf(await owner.get(`${visit.path}/report`))).text, /1 of the 3 photos/);
  assert.equal(mailsOf(visit).length, 1);
});

test("a colleague's held photo blocks nobody's report", async () => {
  const firm = await firmWithSite(server);
  const colleague = await addMember(server, firm.owner);
  const visit = await visitUnderway(server, firm, [firm.crew, colleague]);
  const [own, theirs] = [unsentPhotos('before', 'after'), unsentPhotos('during')];
  await visit.checkOut(own);
  server.clock.advance(MINUTE);
  await workOn(server, colleague, visit.id).checkOut([...own, ...theirs]);
  for (const photo of own) await visit.shoot(photo);
  assert.deepEqual(await standing(visit), ['pending', null]);

  await firm.owner.patch(`/users/${colleague.id}`, { active: false });
  await workOn(server, colleague, visit.id).shoot(theirs[0]);
  assert.deepEqual(await standing(visit), ['sent', null]);
});

test('a client with no emails fails the report, until a manager adds one and resends', async () => {
  const { owner, client, visit } = await setUp([]);
  await visit.finish();
  assert.deepEqual(await standing(visit), ['failed', 'no_emails']);
  assert.match((await owner.get(visit.path)).reportError, /no report emails/);
  assert.equal((await owner.send('GET', `${visit.path}/report`)).status, 200);

  await owner.patch(`/clients/${client.id}`, { reportEmails: ['late@example.com'] });
  await owner.post(`${visit.path}/report/resend`);
  assert.deepEqual([await standing(visit), mailsOf(visit)[0].recipients], [['sent', null], ['late@example.com']]);
});

test('the report of a "New site here" goes out once the site has a client', async () => {
  const { owner, crew, client } = await firmWithSite(server);
  const site = await crew.post('/sites', { id: randomUUID(), name: 'Kiosk', ...PLAZA });
  const id = randomUUID();
  const work = workOn(server, crew, id);
  await work.checkIn({ adHoc: true, siteId: site.id });
  await work.checkOut([await work.shoot(), await work.shoot({ phase: 'after' })]);
  await server.runJobs();
  assert.equal((await owner.get(`/visits/${id}`)).reportErrorCode, 'no_client');

  await owner.patch(`/sites/${site.id}`, { clientId: client.id });
  await server.runJobs();
  assert.match((await readPdf(mailsOf({ id })[0].attachments[0].content)).text, /Plaza Holdings/);
});

test('a temporary refusal is retried for that address alone, under the same Message-ID', async () => {
  const { emails, visit, deliveries, statuses } = await setUp();
  smtp.refusals.set(emails[1], 451);
  await visit.finish();
  assert.deepEqual(
    [await standing(visit), await statuses()],
    [
      ['generated', 'retrying'],
      ['sent', 'pending'],
    ],
  );
  assert.match((await deliveries())[1].error, /^451/);

  smtp.refusals.clear();
  server.clock.advance(MINUTE);
  assert.deepEqual(
    [await standing(visit), await statuses()],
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
    [await standing(visit), await statuses()],
    [
      ['failed', 'refused'],
      ['sent', 'failed'],
    ],
  );
  assert.match((await deliveries())[1].error, /^550/);
  assert.doesNotMatch(JSON.stringify(await crew.get(visit.path)), /@/);

  smtp.refusals.clear();
  await Promise.all([1, 2].map(() => owner.post(`${visit.path}/report/resend`)));
  assert.deepEqual(await standing(visit), ['sent', null]);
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
  assert.deepEqual(await standing(visit), ['sent', null]);
  assert.deepEqual(
    mailsOf(visit).map(({ recipients }) => recipients),
    [['new@example.com']],
  );
});

test('a mail server that is down is tried again, across a restart', async () => {
  const { visit } = await setUp();
  await smtp.close();
  await visit.finish();
  assert.deepEqual(await standing(visit), ['generated', 'retrying']);
  await server.restart();
  smtp = await startSmtpListener({ port: new URL(smtp.url).port });
  server.clock.advance(MINUTE);
  assert.deepEqual([await standing(visit), mailsOf(visit).length], [['sent', null], 1]);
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
  assert.deepEqual(await standing(visit), ['failed', 'refused']);
});

test('a mail server that hangs times out, and the report is tried again', async (t) => {
  const { visit } = await setUp();
  const impatient = openMailer({ ...server.deps.config, smtpUrl: `${smtp.url}?socketTimeout=300` });
  const send = t.mock.method(server.deps.mailer, 'send', impatient.send);
  smtp.hangs = true;
  await visit.finish();
  assert.deepEqual(await standing(visit), ['generated', 'retrying']);
  smtp.hangs = false;
  send.mock.restore();
  server.clock.advance(MINUTE);
  assert.deepEqual(await standing(visit), ['sent', null]);
});

test('a full disk delays the report and loses nothing', async (t) => {
  const { visit } = await setUp();
  const photos = [await visit.shoot(), await visit.shoot({ phase: 'after' })];
  const put = t.mock.method(server.deps.media, 'put', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  await visit.checkOut(photos);
  for (let tries = 0; tries < 4; tries += 1) {
    assert.deepEqual(await standing(visit), ['pending', null]);
    server.clock.advance(HOUR);
  }
  put.mock.restore();
  assert.deepEqual(await standing(visit), ['sent', null]);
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
  assert.deepEqual(await standing(visit), ['failed', 'render_failed']);
});

test("past the company's mail quota the report waits for the next day", async () => {
  const { owner, visit } = await setUp();
  await server.deps.db.write((trx) => spendMailQuota(server.deps, trx, owner.company.id, 999));
  await visit.finish();
  assert.deepEqual([await standing(visit), mailsOf(visit).length], [['generated', 'mail_quota'], 0]);
  server.clock.advance(DAY);
  assert.deepEqual(await standing(visit), ['sent', null]);
});

test('with no mail server, each message is one .eml file', async () => {
  const dataDir = await scratchFolder();
  const mailer = openMailer({ dataDir, mailFrom: 'Proof <proof@example.com>' });
  await mailer.send({ to: ['a@example.com', 'b@example.com'], subject: 'Niño\r\nBcc: c@example.com', text: 'Hello' });
  const names = await readdir(join(dataDir, 'mail'));
  const { to, bcc, subject } = await simpleParser(await readFile(join(dataDir, 'mail', names[0])));
  assert.match(names.join(), /^[^,]+\.eml$/);
  assert.deepEqual([to.text, bcc, subject.slice(0, 4)], ['a@example.com, b@example.com', undefined, 'Niño']);
});
