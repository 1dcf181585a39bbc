import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { openDatabase } from '../src/db/openDatabase.js';
import { sha256Of } from './support/jpeg.js';
import { signIn } from './support/people.js';
import { scratchFolder } from './support/scratch.js';
import { startTestServer } from './support/testServer.js';
import { workOn } from './support/underway.js';

const FIXTURES = new URL('./fixtures/', import.meta.url);
const formats = (await readdir(FIXTURES)).filter((name) => name.startsWith('format-'));
assert.ok(formats.includes('format-1'));

/** `value` without the fields that later versions have added to `recorded`. */
function asRecorded(value, recorded) {
  if (!value || !recorded || typeof recorded !== 'object') return value;
  if (Array.isArray(value)) return value.map((item, index) => asRecorded(item, recorded[index]));
  return Object.fromEntries(Object.keys(recorded).map((key) => [key, asRecorded(value[key], recorded[key])]));
}

const schemaOf = (db) => db.read.selectFrom('sqlite_master').select(['name', 'sql']).orderBy('name').execute();

for (const format of formats) {
  test(`a data folder of ${format} opens whole, and its unfinished work can be finished`, async (t) => {
    const { now, answers, unfinished } = JSON.parse(await readFile(new URL(`${format}/recorded.json`, FIXTURES)));
    const dataDir = await scratchFolder();
    await cp(new URL(`${format}/data`, FIXTURES), dataDir, { recursive: true });
    const server = await startTestServer({ now, env: { DATA_DIR: dataDir, DATABASE_URL: '' } });
    t.after(() => server.close());

    const fresh = await openDatabase(readConfig({ DATA_DIR: await scratchFolder() }));
    t.after(() => fresh.close());
    // This fails when a released migration is edited. Add a new one instead.
    assert.deepEqual(await schemaOf(server.deps.db), await schemaOf(fresh));

    const people = {};
    for (const { email, url, body } of answers) {
      people[email] ??= await signIn(server, email);
      const answer = await people[email].get(url);
      assert.deepEqual(Buffer.isBuffer(answer) ? sha256Of(answer) : asRecorded(answer, body), body);
    }

    const crew = people[unfinished.email];
    for (const photo of unfinished.awaitedPhotos) await workOn(server, crew, unfinished.visitId).shoot(photo);
    await server.runJobs();
    assert.equal((await crew.get(`/visits/${unfinished.visitId}`)).reportStatus, 'sent');
  });
}
