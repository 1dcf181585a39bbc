import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, MINUTE } from '@proof/domain/time/localTime';
import { simpleParser } from 'mailparser';
import { openMailer } from '../src/external/mail/index.js';
import { makeJpeg } from './support/jpeg.js';
import { mailedReports, reportState } from './support/mailedReports.js';
import { addMember } from './support/people.js';
import { readPdf } from './support/readPdf.js';
import { PLAZA } from './support/records.js';
import { refused } from './support/refused.js';
import { scratchFolder } from './support/scratch.js';
import { firmWithSite, unsentPhotos, visitUnderway, workOn } from './support/underway.js';

const { server, smtp, setUp, mailsOf } = await mailedReports();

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
  assert.deepEqual([await reportState(visit), mailsOf(visit).length], [['pending', null], 0]);

  await visit.shoot(listed[1]);
  await smtp.waitFor(({ text }) => text.includes(visit.id));
  await server.restart();
  await visit.checkOut(listed, { at });
  await visit.shoot(listed[1]);
  assert.deepEqual([await reportState(visit), mailsOf(visit).length], [['sent', null], 1]);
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
  assert.deepEqual(await reportState(visit), ['pending', null]);

  await firm.owner.patch(`/users/${colleague.id}`, { active: false });
  await workOn(server, colleague, visit.id).shoot(theirs[0]);
  assert.deepEqual(await reportState(visit), ['sent', null]);
});

test('a client with no emails fails the report, until a manager adds one and resends', async () => {
  const { owner, client, visit } = await setUp([]);
  await visit.finish();
  assert.deepEqual(await reportState(visit), ['failed', 'no_emails']);
  assert.match((await owner.get(visit.path)).reportError, /no report emails/);
  assert.equal((await owner.send('GET', `${visit.path}/report`)).status, 200);

  await owner.patch(`/clients/${client.id}`, { reportEmails: ['late@example.com'] });
  await owner.post(`${visit.path}/report/resend`);
  assert.deepEqual([await reportState(visit), mailsOf(visit)[0].recipients], [['sent', null], ['late@example.com']]);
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

test('with no mail server, each message is one .eml file', async () => {
  const dataDir = await scratchFolder();
  const mailer = openMailer({ dataDir, mailFrom: 'Proof <proof@example.com>' });
  await mailer.send({ to: ['a@example.com', 'b@example.com'], subject: 'Niño\r\nBcc: c@example.com', text: 'Hello' });
  const names = await readdir(join(dataDir, 'mail'));
  const { to, bcc, subject } = await simpleParser(await readFile(join(dataDir, 'mail', names[0])));
  assert.match(names.join(), /^[^,]+\.eml$/);
  assert.deepEqual([to.text, bcc, subject.slice(0, 4)], ['a@example.com, b@example.com', undefined, 'Niño']);
});
