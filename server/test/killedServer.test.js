import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { eventually } from './support/eventually.js';
import { makeJpeg, sha256Of } from './support/jpeg.js';
import { addMember } from './support/people.js';
import { emptySettings } from './support/scratch.js';
import { startServerProcess } from './support/serverProcess.js';
import { firmWithSite, visitUnderway } from './support/underway.js';

const KILLS = 50;
const PHONES = 4;

/** Uploads until the server stops answering. The photo that was cut off is the first to be sent next time. */
function phoneOn(visit, picture, acknowledged) {
  let unsent = null;
  let count = 0;
  return {
    visit,
    hasRoom: () => count < 50,
    async upload() {
      unsent ??= { id: randomUUID(), bytes: Buffer.concat([picture, Buffer.from(randomUUID())]) };
      const answer = await visit.tryToShoot(unsent).catch(() => null);
      if (!answer) return false;
      assert.deepEqual([answer.status, answer.body.sha256], [201, sha256Of(unsent.bytes)]);
      acknowledged.push(answer.body);
      [unsent, count] = [null, count + 1];
      return true;
    },
    isCutOff: () => unsent !== null,
  };
}

test(`${KILLS} kills during uploads lose nothing that was acknowledged, and double nothing`, async (t) => {
  const settings = await emptySettings();
  let running = await startServerProcess(settings);
  t.after(() => running.stop('SIGKILL'));
  const server = new Proxy({}, { get: (_, name) => running[name] });
  const firm = await firmWithSite(server);
  const picture = await makeJpeg({ width: 800, height: 600, cell: 4 });
  const [acknowledged, phones] = [[], []];
  let cutOff = 0;

  async function addPhone() {
    const visit = await visitUnderway(server, firm, [await addMember(server, firm.owner)]);
    phones.push(phoneOn(visit, picture, acknowledged));
  }
  const withRoom = () => phones.filter((phone) => phone.hasRoom());
  async function keepUploading(phone) {
    while (phone.hasRoom() && (await phone.upload()));
    cutOff += Number(phone.isCutOff());
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    while (withRoom().length < PHONES) await addPhone();
    const before = acknowledged.length;
    const uploading = Promise.all(withRoom().map(keepUploading));
    await Promise.race([uploading, eventually(() => acknowledged.length > before)]);
    await setTimeout(kill % 10);
    await running.stop('SIGKILL');
    await uploading;
    running = await startServerProcess(settings);
  }
  for (const phone of phones.filter(({ isCutOff }) => isCutOff())) assert.ok(await phone.upload());

  assert.ok(cutOff >= KILLS, `only ${cutOff} uploads were under way at a kill`);
  const visits = await Promise.all(phones.map(({ visit }) => firm.owner.get(visit.path)));
  const idsOf = (photos) => photos.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(visits.flatMap(({ photos }) => photos)), idsOf(acknowledged));
  for (const { id, sha256 } of acknowledged) assert.equal(sha256Of(await firm.owner.get(`/photos/${id}/file`)), sha256);
});
