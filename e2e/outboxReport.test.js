import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishDrafts, shoot } from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

const pdfPath = ({ disk }) => [...disk.files.keys()].find((path) => path.endsWith('.pdf'));

const MISHAPS = {
  'cannot be printed': (phone) => phone.work.dropReport(phone.work.drafts('report')[0].id),
  'is lost': (phone) => finishDrafts(phone).then(() => phone.disk.files.delete(pdfPath(phone))),
  'is damaged': (phone) => finishDrafts(phone).then(() => phone.disk.files.set(pdfPath(phone), Buffer.from('%PDF'))),
};

for (const [name, befall] of Object.entries(MISHAPS)) {
  test(`when a phone's PDF ${name}, the server sends its own without waiting`, async () => {
    const day = await fieldDay(server);
    const { phone, visitId } = await day.phoneWithVisit({ templateId: null });
    await phone.setOffline(true);
    await phone.work.checkIn(visitId, AT_THE_SITE);
    for (const phase of ['before', 'after']) await shoot(phone, visitId, { phase });
    await phone.work.checkOut(visitId, AT_THE_SITE);
    await befall(phone);
    await phone.setOffline(false);
    assert.deepEqual([phone.outbox.groups(), (await day.reportEmails()).length], [[], 1]);
  });
}
