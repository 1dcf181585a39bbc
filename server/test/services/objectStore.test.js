import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import pLimit from 'p-limit';
import { backUp } from '../../src/backup/backUp.js';
import { restore } from '../../src/backup/restore.js';
import { readConfig } from '../../src/config.js';
import { openMedia } from '../../src/external/media/index.js';
import { sha256Of } from '../support/jpeg.js';
import { readPdf } from '../support/readPdf.js';
import { emptySettings, scratchFolder } from '../support/scratch.js';
import { startSeaweed } from '../support/seaweed.js';
import { storedData } from '../support/storedData.js';
import { startTestServer } from '../support/testServer.js';
import { firmWithSite, visitUnderway } from '../support/underway.js';

let seaweed;
before(async () => (seaweed = await startSeaweed()));
after(() => seaweed.stop());

async function visitOn(t, bucket) {
  const settings = { ...(await emptySettings()), ...seaweed.settings(bucket) };
  const server = await startTestServer({ env: settings });
  t.after(() => server.close());
  const firm = await firmWithSite(server);
  return { settings, owner: firm.owner, visit: await visitUnderway(server, firm) };
}

test('the store lists more keys than one page holds, and says ENOENT for one that is gone', async () => {
  const media = await openMedia(readConfig(seaweed.settings('listing')));
  const keys = Array.from({ length: 1010 }, (_, index) => `photos/${index % 3}/${index}.jpg`);
  const limit = pLimit(16);
  await Promise.all(keys.map((key) => limit(() => media.put(key, Buffer.from(key)))));
  await media.remove(keys[0]);

  const listed = [];
  for await (const key of media.keys()) listed.push(key);
  assert.deepEqual(listed.sort(), keys.slice(1).sort());
  assert.equal(String(await media.read(keys[1])), keys[1]);
  await assert.rejects(media.stream(keys[0]), { code: 'ENOENT' });
});

test('a wrong key stops the start with the names of the settings', async () => {
  const config = readConfig({ ...seaweed.settings('listing'), S3_SECRET_ACCESS_KEY: 'wrong' });
  await assert.rejects(openMedia(config), /S3_SECRET_ACCESS_KEY/);
});

test('a whole visit runs on the store, and its backup restores to a disk and to another bucket', async (t) => {
  const { settings, owner, visit } = await visitOn(t, 'visits');
  const [photo] = await visit.finish();
  assert.equal((await visit.settled()).reportStatus, 'sent');
  assert.equal(sha256Of(await owner.get(`/photos/${photo.id}/file`)), photo.sha256);
  assert.match((await readPdf(await owner.get(`${visit.path}/report`))).text, /North Plaza/);
  assert.ok(!existsSync(path.join(settings.DATA_DIR, 'media')));

  const folder = await scratchFolder();
  await backUp(readConfig(settings), folder);
  for (const target of [await emptySettings(), { ...(await emptySettings()), ...seaweed.settings('restored') }]) {
    await restore(readConfig(target), folder);
    assert.deepEqual(await storedData(target), await storedData(settings));
  }
});

test('while the store is down an upload is told to retry, and nothing is recorded without its file', async (t) => {
  const { owner, visit } = await visitOn(t, 'outage');
  await seaweed.stop();
  const { status, headers } = await visit.tryToShoot();
  assert.deepEqual([status, headers.has('retry-after')], [503, true]);
  assert.deepEqual((await owner.get(visit.path)).photos, []);

  await seaweed.start();
  await visit.finish();
  assert.equal((await visit.settled()).reportStatus, 'sent');
});
