import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sha256Of } from '../server/test/support/jpeg.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishDrafts, pressShutter, shoot, wholeVisit } from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

/** From now on nothing can be written, however much is deleted. Gives the way to end that. */
function fillUp({ disk: { files, values } }) {
  const full = () => assert.fail('No space left on device');
  Object.assign(files, { set: full });
  // Even a deletion needs room for the database's journal.
  Object.assign(values, { set: full, delete: full });
  return () => [files, values].forEach((store) => ['set', 'delete'].forEach((name) => delete store[name]));
}

const photoFiles = ({ disk }) => [...disk.files.keys()].filter((path) => path.endsWith('.jpg'));

async function offlinePhone() {
  const day = await fieldDay(server);
  const { phone, visitId } = await day.phoneWithVisit();
  await phone.setOffline(true);
  return { ...day, phone, visitId };
}

test('a completely full phone sends its work, and gives up the room of each photo that has gone', async () => {
  const { phone, visitId, read, reportEmails } = await offlinePhone();
  const site = await phone.work.addSiteHere({ name: 'Yard', ...AT_THE_SITE });
  await wholeVisit(phone, visitId);
  const quickId = await phone.work.startQuickVisit({ siteId: site.id, fix: AT_THE_SITE });
  const makeRoom = fillUp(phone);
  await phone.restart();
  await phone.setOffline(false);

  assert.deepEqual([phone.outbox.groups(), photoFiles(phone)], [[], []]);
  assert.deepEqual([phone.work.visit(visitId).state, (await read(quickId)).state], ['completed', 'in_progress']);
  assert.equal((await reportEmails()).length, 1);

  // What it could not write down it sends again, to no effect.
  makeRoom();
  await phone.restart();
  await phone.settle();
  assert.deepEqual([phone.outbox.groups(), phone.work.visit(visitId).photos.length], [[], 2]);
  assert.equal((await reportEmails()).length, 1);
});

test('a photo that there is no room to stamp goes as it is', async () => {
  const { phone, visitId, read } = await offlinePhone();
  await phone.work.checkIn(visitId, AT_THE_SITE);
  const id = await pressShutter(phone, visitId);
  fillUp(phone);
  await phone.work.amendDraft(id, { tries: 4 });
  const { path } = phone.work.drafts('photo')[0].payload;
  await phone.work.finishPhoto(id, { stamped: false, sha256: sha256Of(await phone.workspace.files.bytes(path)) });
  await phone.setOffline(false);
  assert.deepEqual([(await read(visitId)).photos.length, photoFiles(phone)], [1, []]);
});

test('an original stays until its stamped copy has been written down', async () => {
  const { phone, visitId, read } = await offlinePhone();
  await phone.work.checkIn(visitId, AT_THE_SITE);
  await pressShutter(phone, visitId);
  const { files } = phone.disk;
  files.set = (path, content) => {
    assert.ok(!path.includes('/queue/'), 'No space left on device');
    return Map.prototype.set.call(files, path, content);
  };
  await finishDrafts(phone);
  delete files.set;
  await phone.restart();
  await shoot(phone, visitId);
  await phone.setOffline(false);
  assert.equal((await read(visitId)).photos.length, 2);
});
