import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { evidenceText } from '@proof/domain/report/evidenceText';
import { reportModel } from '@proof/domain/report/reportModel';
import { MINUTE } from '@proof/domain/time/localTime';
import sharp from 'sharp';
import { formWith, makeJpeg, sha256Of } from './support/jpeg.js';
import { addMember } from './support/people.js';
import { readPdf } from './support/readPdf.js';
import { refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';
import { firmWithSite, unsentPhotos, visitUnderway, workOn } from './support/underway.js';

const server = await startTestServer({ now: '2030-03-04T15:00:00Z' });
after(server.close);

async function setUp(options) {
  const firm = await firmWithSite(server, options);
  return { ...firm, firm, visit: await visitUnderway(server, firm) };
}

const mailsOf = (visit) => server.mail.filter(({ text }) => text.includes(visit.id));

async function mailedPdf(visit) {
  await visit.settled();
  assert.equal(mailsOf(visit).length, 1);
  return mailsOf(visit)[0].attachments[0].content;
}

const logoForm = async () =>
  formWith(
    {},
    await sharp(await makeJpeg({ width: 90, height: 60 }))
      .png()
      .toBuffer(),
  );

const phonePdf = (filler = '') => Buffer.from(`%PDF-1.4\n% from a phone ${Math.random()}${filler}\n%%EOF\n`);

const offer = (person, visit, bytes, evidenceHash) =>
  person.send('POST', `${visit.path}/report`, formWith({ evidenceHash }, bytes, 'application/pdf'));

async function hashAsSeenBy(person, visit) {
  const report = reportModel({ visit: await person.get(visit.path), company: (await person.get('/me')).company });
  return sha256Of(evidenceText(report));
}

function assertHolds(text, expected) {
  for (const words of expected) assert.ok(text.includes(words), `"${words}" is missing from: ${text}`);
}

test('the PDF and the email give the facts in local time, and nothing private', async () => {
  server.clock.set('2030-03-04T15:00:00Z');
  const company = { timeZone: 'America/Chicago' };
  const { owner, template, visit } = await setUp({ company, site: { notes: 'SECRET gate code' } });
  await owner.post('/company/logo', await logoForm());
  server.clock.advance(5 * MINUTE);
  await visit.tick(template.items[0].id, { note: 'SECRET note' });
  const before = await visit.shoot();
  server.clock.advance(60 * MINUTE);
  await visit.checkOut([before, await visit.shoot({ phase: 'after' })], { lat: 41.8835, reason: 'SECRET reason' });

  const { text, images, pageCount } = await readPdf(await mailedPdf(visit));
  assertHolds(text, ['Test Cleaning', 'Monday, March 4, 2030', 'North Plaza', '12 Elm Road', 'Plaza Holdings']);
  assertHolds(text, ['Ana Crew', '09:00 Location verified 0 m from', '10:05 Location not verified 601 m from']);
  assertHolds(text, ['1 h 05 min', 'UTC-06:00', 'Empty the bins Required Done', 'Mop the lobby Not done']);
  assertHolds(text, ['Before 09:05', 'After 10:05']);
  assert.deepEqual([images.length, pageCount], [3, 1]);

  const [mail] = mailsOf(visit);
  assert.equal(mail.subject, 'Proof of service: North Plaza, Mar 4, 2030');
  assertHolds(mail.text, [`${server.url}/app/visits/${visit.id}`, '10:05 (UTC-06:00) · Location not verified']);
  assert.doesNotMatch(text + mail.text + mail.html, /SECRET/);
});

test('when the clocks go back during a visit, the email gives each time its own offset', async (t) => {
  t.after(() => server.clock.set('2030-03-04T15:00:00Z'));
  server.clock.set('2029-11-04T06:45:00Z');
  const { visit } = await setUp({ company: { timeZone: 'America/Chicago' } });
  server.clock.advance(25 * MINUTE);
  await visit.finish();
  await visit.settled();
  assertHolds(mailsOf(visit)[0].text, ['01:45 (UTC-05:00)', '01:10 (UTC-06:00)', '25 min']);
});

test('a client can answer the owner, check the file, and subtract the printed times', async () => {
  server.clock.set('2030-03-04T15:00:50Z');
  const { owner, visit } = await setUp();
  server.clock.set('2030-03-04T15:30:05Z');
  await visit.finish();
  const { text } = await readPdf(await mailedPdf(visit));
  const [mail] = mailsOf(visit);
  assert.equal(mail.replyTo, owner.email);
  for (const words of [text, mail.text]) assertHolds(words, ['15:00', '15:30', '30 min', `${server.url}/app/verify`]);
});

test('a company that works in Spanish reports in Spanish', async () => {
  const { visit } = await setUp({ company: { language: 'es' } });
  await visit.finish();
  assertHolds((await readPdf(await mailedPdf(visit))).text, ['Constancia de servicio', 'marzo de 2030', 'Después']);
  assert.match(mailsOf(visit)[0].subject, /^Constancia de servicio: North Plaza, 4 mar/);
});

test('names stay text, and other scripts are drawn', async () => {
  const name = `<b>O'Neil & "Sons"</b> &amp; <img src=x>`;
  const scripts = ['Дмитрий', 'Αθήνα', '東京', '서울', 'Nguyễn', 'Łódź', '😀'];
  const site = { name, address: `${scripts.join(' ')} مركز שלום ไทย \u{10348}` };
  const { visit } = await setUp({ company: { companyName: name }, site });
  await visit.finish();
  assertHolds((await readPdf(await mailedPdf(visit))).text, [name, ...scripts]);
  const [{ html, subject }] = mailsOf(visit);
  assertHolds(subject, [name]);
  assert.doesNotMatch(html, /<b>|<img/);
});

test('60 busy photos make a report under 2 MB, with every one in it', async () => {
  const { visit } = await setUp();
  const bytes = await makeJpeg({ width: 480, height: 480, cell: 1 });
  const distinct = (index) =>
    sharp(bytes)
      .linear(1, index - 30)
      .jpeg()
      .toBuffer();
  const photos = await Promise.all(
    Array.from({ length: 60 }, async (_, index) =>
      visit.shoot({ bytes: await distinct(index), phase: index < 30 ? 'before' : 'after' }),
    ),
  );
  await visit.checkOut(photos);
  const pdf = await mailedPdf(visit);
  assert.ok(pdf.length < 2_000_000, `${pdf.length} bytes`);
  assert.equal((await readPdf(pdf)).images.length, 60);
});

test("the phone's PDF is the one that is sent, kept and verified, when it matches the visit", async () => {
  const { owner, crew, visit } = await setUp();
  await owner.post('/company/logo', await logoForm());
  await visit.finish({ reportFrom: 'device' });
  assert.equal((await visit.settled()).reportStatus, 'pending');
  const bytes = phonePdf();
  assert.equal((await offer(crew, visit, bytes, await hashAsSeenBy(crew, visit))).body.id, visit.id);

  assert.deepEqual(await mailedPdf(visit), bytes);
  assert.equal((await offer(crew, visit, phonePdf())).status, 200);
  assert.deepEqual([await mailedPdf(visit), await owner.get(`${visit.path}/report`)], [bytes, bytes]);
  assert.equal((await server.anonymous.get(`/verify/${sha256Of(bytes)}`)).kind, 'report');
});

test('a PDF with no digest is taken as current, also when it comes before its photos', async () => {
  const { crew, visit } = await setUp();
  const [listed, bytes] = [unsentPhotos('before', 'after'), phonePdf()];
  await visit.checkOut(listed, { reportFrom: 'device' });
  await offer(crew, visit, bytes);
  assert.equal((await visit.settled()).reportStatus, 'pending');
  for (const photo of listed) await visit.shoot(photo);
  assert.deepEqual(await mailedPdf(visit), bytes);
});

test("the server builds its own when a colleague's photo has outdated the phone's", async () => {
  const firm = await firmWithSite(server);
  const colleague = await addMember(server, firm.owner, { name: 'Ben Crew' });
  const visit = await visitUnderway(server, firm, [firm.crew, colleague]);
  await visit.finish({ reportFrom: 'device' });
  const [bytes, hash] = [phonePdf(), await hashAsSeenBy(firm.crew, visit)];
  await workOn(server, colleague, visit.id).shoot({ phase: 'during' });
  await offer(firm.crew, visit, bytes, hash);

  const { text, images } = await readPdf(await mailedPdf(visit));
  assertHolds(text, ['Ana Crew, Ben Crew']);
  assert.equal(images.length, 3);
  await refused(server.anonymous.send('GET', `/verify/${sha256Of(bytes)}`), 404, 'not_found');
});

test("the server builds its own when the phone's is too large to mail", async () => {
  const { crew, visit } = await setUp();
  await visit.finish({ reportFrom: 'device' });
  await offer(crew, visit, phonePdf(' '.repeat(7_500_000)));
  assert.equal((await readPdf(await mailedPdf(visit))).images.length, 2);
});

test('the server builds its own when none has come 10 minutes after the last photo', async () => {
  const { visit } = await setUp();
  const listed = unsentPhotos('before', 'after');
  await visit.checkOut(listed, { reportFrom: 'device' });
  server.clock.advance(30 * MINUTE);
  for (const photo of listed) await visit.shoot(photo);
  server.clock.advance(10 * MINUTE - 1);
  assert.equal((await visit.settled()).reportStatus, 'pending');
  server.clock.advance(1);
  const pdf = await mailedPdf(visit);
  assert.equal((await server.anonymous.get(`/verify/${sha256Of(pdf)}`)).kind, 'report');
});

test('an upload must be a whole PDF, for a completed visit', async () => {
  const { crew, visit } = await setUp();
  await refused(offer(crew, visit, phonePdf()), 409, 'visit_not_completed');
  await refused(crew.send('GET', `${visit.path}/report`), 404, 'not_found');
  await visit.finish({ reportFrom: 'device' });
  for (const bytes of [Buffer.from('<html>%%EOF'), phonePdf().subarray(0, 20)]) {
    assert.deepEqual(await refused(offer(crew, visit, bytes), 400, 'invalid'), { file: 'not_a_pdf' });
  }
});

test("later evidence joins the portal's PDF without a second email, and a new brand does not", async () => {
  const { owner, visit } = await setUp();
  await visit.finish();
  const sent = await mailedPdf(visit);
  await owner.patch('/company', { name: 'Renamed Cleaning' });
  assert.deepEqual(await owner.get(`${visit.path}/report`), sent);

  await visit.shoot({ phase: 'during' });
  assert.equal((await readPdf(await owner.get(`${visit.path}/report`))).images.length, 3);
  assert.deepEqual(await mailedPdf(visit), sent);
});
