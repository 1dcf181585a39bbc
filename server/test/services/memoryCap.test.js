import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { formWith, makeJpeg } from '../support/jpeg.js';
import { scratchFolder } from '../support/scratch.js';
import { startServerProcess } from '../support/serverProcess.js';
import { firmWithSite, visitUnderway } from '../support/underway.js';

const MIB = 1024 * 1024;
const MOST_RESIDENT_MIB = 640;
let server, firm, visit;

before(async () => {
  const cap = { wrapper: ['prlimit', `--data=${1024 * MIB}`], nodeOptions: ['--max-old-space-size=192'] };
  server = await startServerProcess({ DATA_DIR: await scratchFolder() }, cap);
  firm = await firmWithSite(server);
  visit = await visitUnderway(server, firm);
});
after(() => server.stop());

const many = async (count, send) => [...new Set(await Promise.all(Array.from({ length: count }, send)))];
const statusOf = async (answer) => (await answer).status;
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' }, limitInputPixels: false });
const postAs = (type) => (url, body) =>
  statusOf(firm.owner.send('POST', url, body, { headers: { 'content-type': type } }));

/** Sends a body that never ends and declares no length. Gives the status, or 413 if the server hangs up instead. */
function endless(url, type, opening) {
  const headers = { authorization: `Bearer ${firm.owner.token}`, 'content-type': type };
  const filler = Buffer.alloc(64 * 1024, 'a');
  function* body() {
    yield opening;
    for (;;) yield filler;
  }
  return new Promise((resolve) => {
    const upload = request(server.url + url, { method: 'POST', headers }, ({ statusCode }) => {
      resolve(statusCode);
      upload.destroy();
    });
    Readable.from(body()).pipe(upload.on('error', () => resolve(413)));
  });
}

test('bodies that never end are cut off', async () => {
  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  for (const url of [`${visit.path}/photos`, `${visit.path}/report`, '/company/logo']) {
    assert.deepEqual(await many(12, () => endless(url, 'multipart/form-data; boundary=edge', part)), [413], url);
  }
  assert.deepEqual(await many(40, () => endless('/sites', 'application/json', '{"name":"')), [413]);
  assert.deepEqual(await many(12, () => endless('/sites/import', 'text/csv', 'name\n')), [413]);
});

test('JSON that is too deep, too long or too wide is refused', async () => {
  const bodies = [
    `{"name":"a","items":${'['.repeat(400_000)}${']'.repeat(400_000)}}`,
    `{"name":"a","items":[${'{},'.repeat(300_000)}{}]}`,
    JSON.stringify({ name: 'a'.repeat(900_000), items: [] }),
  ];
  for (const body of bodies)
    assert.deepEqual(await many(10, () => postAs('application/json')('/templates', body)), [400]);
});

test('a sheet with too many rows is refused, and a row of millions of empty cells is just a blank row', async () => {
  const statuses = (rows) => many(4, () => postAs('text/csv')('/sites/import', `name,client\n${rows}`));
  assert.deepEqual(await statuses('a,b\n'.repeat(2_000_000)), [413]);
  assert.deepEqual(await statuses(','.repeat(8_000_000)), [200]);
});

test('small files that unpack into huge pictures are refused', async () => {
  const [bytes, png] = await Promise.all([
    blank(12_000, 12_000).jpeg({ optimiseCoding: false }).toBuffer(),
    blank(9000, 9000).png().toBuffer(),
  ]);
  assert.deepEqual(await many(10, () => statusOf(visit.tryToShoot({ bytes }))), [413]);
  for (const status of await many(10, () =>
    statusOf(firm.owner.send('POST', '/company/logo', formWith({}, png, 'image/png'))),
  )) {
    assert.ok([400, 413].includes(status));
  }
  const noise = randomBytes(19 * MIB);
  assert.deepEqual(await many(12, () => statusOf(visit.tryToShoot({ bytes: noise }))), [400]);
});

test('the largest real photos still go through, and memory has stayed bounded throughout', async (t) => {
  const bytes = await makeJpeg({ width: 8160, height: 6120, cell: 30, optimiseCoding: false });
  const photos = await many(4, () => visit.shoot({ bytes }));
  await Promise.all(photos.map(({ id }) => firm.owner.get(`/photos/${id}/thumbnail`)));

  const peakMib = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.pid}/status`, 'utf8'))[1] / 1024;
  t.diagnostic(`peak resident memory: ${Math.round(peakMib)} MB`);
  assert.ok(peakMib < MOST_RESIDENT_MIB);
});
