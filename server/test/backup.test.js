import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { backUp } from '../src/backup/backUp.js';
import { restore } from '../src/backup/restore.js';
import { readConfig } from '../src/config.js';
import { caller } from './support/caller.js';
import { eventually } from './support/eventually.js';
import { everyVisit } from './support/fieldDay.js';
import { sha256Of } from './support/jpeg.js';
import { addMember } from './support/people.js';
import { addSite } from './support/records.js';
import { emptySettings, scratchFolder } from './support/scratch.js';
import { storedData } from './support/storedData.js';
import { startTestServer } from './support/testServer.js';
import { firmWithSite, visitUnderway } from './support/underway.js';

const script = (name, settings, ...args) =>
  promisify(execFile)(
    process.execPath,
    [fileURLToPath(new URL(`../../scripts/${name}.js`, import.meta.url)), ...args],
    {
      env: { PATH: process.env.PATH, ...settings },
    },
  );

async function serve(t, settings) {
  const server = await startTestServer({ env: settings });
  t.after(() => server.close());
  return server;
}

async function firmWithBackup(t, settings) {
  const server = await serve(t, settings);
  const firm = await firmWithSite(server);
  const visit = await visitUnderway(server, firm);
  const photos = await visit.finish();
  await visit.settled();
  const folder = await scratchFolder();
  await backUp(readConfig(settings), folder);
  return { server, firm, photos, folder };
}

test('a backup taken under load restores every visit that was finished, each with its files', async (t) => {
  const [live, restored, folder] = [await emptySettings(), await emptySettings(), await scratchFolder()];
  const server = await serve(t, live);
  const firm = await firmWithSite(server);
  const finished = [];
  let working = true;
  const crews = [1, 2, 3].map(async () => {
    const crew = await addMember(server, firm.owner);
    while (working) {
      const visit = await visitUnderway(server, { ...firm, crew });
      await visit.finish();
      finished.push(visit.id);
    }
  });
  await eventually(() => finished.length >= 20);
  const finishedBefore = [...finished];
  await script('backup', live, folder).finally(() => (working = false));
  await Promise.all(crews);

  await script('restore', restored, folder);
  const owner = caller(await serve(t, restored), firm.owner.token);
  const visits = await everyVisit(owner);
  for (const id of finishedBefore) assert.equal(visits.find((visit) => visit.id === id).state, 'completed');
  const { tables, files } = await storedData(restored);
  const named = [
    ...tables.photos.map((row) => JSON.parse(JSON.parse(row).record)),
    ...tables.reportFiles.map((row) => JSON.parse(row)),
  ];
  for (const { storagePath, sha256 } of named) assert.equal(files[storagePath], sha256);
  // One instant: no photo's row without its place in a visit, nor the reverse.
  assert.equal(visits.flatMap((visit) => visit.photos).length, tables.photos.length);
  const { id, sha256 } = visits[0].photos[0];
  assert.equal(sha256Of(await owner.get(`/photos/${id}/file`)), sha256);

  // A second backup to the same folder catches up, and then every record and file is the same.
  await server.runJobs();
  await server.stop();
  const again = await emptySettings();
  await script('backup', live, folder);
  await script('restore', again, folder);
  assert.deepEqual(await storedData(again), await storedData(live));
  assert.equal((await readdir(folder)).filter((name) => name.startsWith('snapshot-')).length, 1);
});

test('a SQLite backup restores into PostgreSQL, and back', { skip: !process.env.TEST_DATABASE_URL }, async (t) => {
  const onSqlite = async () => ({ DATA_DIR: await scratchFolder(), DATABASE_URL: '' });
  const [first, postgres, last, second] = [
    await onSqlite(),
    await emptySettings(),
    await onSqlite(),
    await scratchFolder(),
  ];
  const { folder, firm } = await firmWithBackup(t, first);
  await restore(readConfig(postgres), folder);
  assert.deepEqual(await storedData(postgres), await storedData(first));
  await assert.rejects(
    restore(readConfig({ ...postgres, DATA_DIR: last.DATA_DIR }), folder),
    /DATABASE_URL is not empty/,
  );

  await backUp(readConfig(postgres), second);
  await restore(readConfig(last), second);
  assert.deepEqual(await storedData(last), await storedData(first));
  const owner = caller(await serve(t, postgres), firm.owner.token);
  assert.deepEqual(await owner.get('/visits'), await firm.owner.get('/visits'));
});

test('after a restore, a device that had seen later changes starts afresh and misses nothing', async (t) => {
  const { firm, folder } = await firmWithBackup(t, await emptySettings());
  await addSite(firm.owner, { name: 'Lost with the server' });
  const [visits, copy] = [await firm.owner.get('/visits?since=0'), await firm.owner.get('/offline-copy')];

  const restored = await emptySettings();
  await restore(readConfig(restored), folder);
  const owner = caller(await serve(t, restored), firm.owner.token);
  for (const name of ['One', 'Two', 'Three']) await addSite(owner, { name });
  assert.equal((await owner.get(`/visits?since=${visits.since}`)).reset, true);
  const fresh = await owner.get(`/offline-copy?since=${copy.since}`);
  assert.deepEqual([fresh.full, fresh.sites.length], [true, 4]);
});

test('a damaged file stops the restore and leaves nothing behind, unless it may be skipped', async (t) => {
  const { folder, photos } = await firmWithBackup(t, await emptySettings());
  const [spoiled, whole] = photos;
  await writeFile(path.join(folder, 'media', spoiled.storagePath), 'rot');
  const target = await emptySettings();
  await assert.rejects(script('restore', target, folder), ({ stderr }) => stderr.includes(spoiled.storagePath));
  assert.deepEqual(await readdir(target.DATA_DIR), []);

  await script('restore', target, folder, '--skip-damaged-files');
  const { files } = await storedData(target);
  assert.deepEqual([files[spoiled.storagePath], files[whole.storagePath]], [undefined, whole.sha256]);
});

test('neither command overwrites what it did not make, or passes off a broken backup', async (t) => {
  const live = await emptySettings();
  const { folder } = await firmWithBackup(t, live);
  const [config, empty] = [readConfig(live), readConfig(await emptySettings())];
  await assert.rejects(restore(config, folder), /DATA_DIR .* is not empty/);
  await assert.rejects(backUp(config, live.DATA_DIR), /holds other files/);
  await assert.rejects(backUp(empty, await scratchFolder()), /nothing to back up/);
  await assert.rejects(restore(empty, await scratchFolder()), /no finished backup/);
  const together = await Promise.allSettled([backUp(config, folder), backUp(config, folder)]);
  assert.match(together.find(({ status }) => status === 'rejected').reason.message, /Another backup/);

  const manifestFile = path.join(folder, 'manifest.json');
  const manifest = JSON.parse(await readFile(manifestFile));
  const table = path.join(folder, manifest.snapshot, 'tables', 'photos.jsonl.gz');
  await writeFile(table, (await readFile(table)).subarray(0, -12));
  await assert.rejects(restore(empty, folder), /damaged at .*photos/);
  await writeFile(manifestFile, JSON.stringify({ ...manifest, migrations: [...manifest.migrations, '999-future'] }));
  await assert.rejects(restore(empty, folder), /newer version/);
});
