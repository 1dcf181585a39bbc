import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startPostgres } from '../../../scripts/lib/startPostgres.js';
import { eventually } from '../support/eventually.js';
import { makeJpeg, sha256Of } from '../support/jpeg.js';
import { scratchFolder } from '../support/scratch.js';
import { startServerProcess } from '../support/serverProcess.js';
import { firmWithSite, visitUnderway } from '../support/underway.js';

/**
 * Four uploaders repeat each photo until it is taken, as a phone does, while `outage` comes and goes.
 * `outage` is given a way to wait until they have run into it.
 */
async function workThrough(server, outage) {
  const firm = await firmWithSite(server);
  const visit = await visitUnderway(server, firm);
  const [photos, refusals] = [[], []];
  async function upload() {
    const fields = { id: randomUUID(), phase: 'during', bytes: await makeJpeg() };
    await eventually(async () => {
      const { status, headers, body } = await visit.tryToShoot(fields);
      if (status < 300) return photos.push(body);
      refusals.push(`${status} ${headers.has('retry-after')}`);
    });
  }

  let struck;
  const gate = new Promise((resolve) => (struck = resolve));
  const uploaders = [1, 2, 3, 4].map(async () => {
    for (let count = 0; count < 11; count += 1) await upload();
    await gate;
    await upload();
  });
  await eventually(() => photos.length >= 4);
  await outage(async () => {
    struck();
    await eventually(() => refusals.length >= 8);
  });
  await Promise.all(uploaders);
  assert.deepEqual([...new Set(refusals)], ['503 true']);

  await visit.finish();
  await eventually(async () => (await firm.owner.get(visit.path)).reportStatus === 'sent');
  assert.equal((await firm.owner.get(visit.path)).photos.length, 50);
  for (const { id, sha256 } of photos) assert.equal(sha256Of(await firm.owner.get(`/photos/${id}/file`)), sha256);
}

// A limit on the size of files fails the server's writes as a full disk does, and needs no privilege.
for (const [what, bytes] of [
  ['any file', 100],
  ['the database', 100_000],
]) {
  test(`with no room for ${what}, uploads are told to retry and none is lost`, async (t) => {
    const server = await startServerProcess({ DATA_DIR: await scratchFolder() });
    t.after(() => server.stop());
    const limitFiles = (size) => execFileSync('prlimit', ['--pid', String(server.pid), `--fsize=${size}:`]);
    await workThrough(server, async (untilRefused) => {
      limitFiles(bytes);
      await untilRefused();
      assert.equal((await fetch(`${server.url}/health`)).status, 200);
      limitFiles('unlimited');
    });
  });
}

test('when PostgreSQL crashes and comes back, uploads are told to retry and none is lost', async (t) => {
  const postgres = await startPostgres();
  const server = await startServerProcess({ DATA_DIR: await scratchFolder(), DATABASE_URL: postgres.url });
  t.after(() => server.stop().then(postgres.stop));
  await workThrough(server, async (untilRefused) => {
    await postgres.crash();
    await untilRefused();
    assert.equal((await fetch(`${server.url}/health`)).status, 503);
    await postgres.resume();
  });
});
