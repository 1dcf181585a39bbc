import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@proof/domain/time/localTime';
import sharp from 'sharp';
import { eventually } from './support/eventually.js';
import { formWith, makeJpeg, photoForm, sha256Of } from './support/jpeg.js';
import { addMember } from './support/people.js';
import { PLAZA } from './support/records.js';
import { refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';
import { firmWithSite, unsentPhotos, visitUnderway, workOn } from './support/underway.js';

const server = await startTestServer({ now: '2030-03-04T09:00:00Z' });
after(server.close);

async function setUp() {
  const firm = await firmWithSite(server);
  return { ...firm, firm, visit: await visitUnderway(server, firm) };
}

async function storedFiles({ company }) {
  const keys = [];
  for await (const key of server.deps.media.keys()) if (key.startsWith(`photos/${company.id}`)) keys.push(key);
  return keys;
}

async function asSent(form) {
  const response = new Response(form);
  return { headers: Object.fromEntries(response.headers), body: Buffer.from(await response.arrayBuffer()) };
}

test('acceptance 6: a before photo is stored with its time, coordinates and phase', async () => {
  const { crew, owner, visit } = await setUp();
  const bytes = await makeJpeg();
  const facts = { phase: 'before', takenAt: '2030-03-04T03:01:02-06:00', lat: 41.8785, lng: PLAZA.lng, accuracyM: 8 };
  const photo = await crew.post(`${visit.path}/photos`, formWith(facts, bytes));

  assert.deepEqual(photo, {
    ...photo,
    ...facts,
    takenAt: '2030-03-04T09:01:02.000Z',
    sha256: sha256Of(bytes),
    receivedAt: server.clock.now().toISOString(),
    takenBy: crew.id,
    distanceM: 44,
    width: 320,
    height: 240,
  });
  assert.deepEqual(await owner.get(`/photos/${photo.id}`), photo);
  assert.deepEqual((await owner.get(visit.path)).photos, [photo]);
  assert.deepEqual(await owner.get(`/photos/${photo.id}/file`), bytes);
  assert.deepEqual(await server.deps.media.read(photo.storagePath), bytes);
});

test('a wrong checksum, or a body cut short, asks for the photo again', async () => {
  const { crew, visit } = await setUp();
  const bytes = await makeJpeg();
  await refused(visit.tryToShoot({ bytes: bytes.subarray(0, 900), sha256: sha256Of(bytes) }), 400, 'checksum_mismatch');
  const { headers, body } = await asSent(await photoForm());
  for (const length of [30, 400, body.length - 300, body.length - 10]) {
    const sending = crew.send('POST', `${visit.path}/photos`, body.subarray(0, length), { headers });
    await refused(sending, 400, 'checksum_mismatch');
  }
  assert.deepEqual(await storedFiles(crew), []);
});

test('a phone that hangs up part-way leaves nothing behind, and can try again', async () => {
  const { crew, owner, visit } = await setUp();
  const { headers, body } = await asSent(await photoForm({ bytes: await makeJpeg({ width: 900, cell: 2 }) }));
  const path = `${visit.path}/photos`;
  const upload = request(server.url + path, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${crew.token}`, 'content-length': body.length },
  });
  upload.on('error', () => {}).write(body.subarray(0, body.length / 2));
  await owner.get(visit.path);
  upload.destroy();
  await crew.post(path, body, { headers });
  assert.equal((await storedFiles(crew)).length, 1);
});

test('anything but a whole JPEG is refused', async () => {
  const { crew, visit } = await setUp();
  const [ordinary, progressive] = [await makeJpeg({ cell: 2 }), await makeJpeg({ cell: 2, progressive: true })];
  const half = (bytes) => bytes.subarray(0, bytes.length / 2);
  const capped = (bytes) => Buffer.concat([half(bytes), Buffer.from([0xff, 0xd9])]);
  const others = [await sharp(ordinary).png().toBuffer(), Buffer.from('<script>alert(1)</script>'), Buffer.alloc(0)];
  for (const bytes of [half(ordinary), capped(ordinary), half(progressive), capped(progressive), ...others]) {
    assert.deepEqual(await refused(visit.tryToShoot({ bytes }), 400, 'invalid'), { file: 'not_a_jpeg' });
  }
  assert.deepEqual(await storedFiles(crew), []);
  assert.equal((await visit.shoot({ bytes: progressive })).sha256, sha256Of(progressive));
});

test('bad fields are named', async () => {
  const { crew, visit } = await setUp();
  assert.deepEqual(await refused(visit.tryToShoot({ phase: 'later', takenAt: 'noon', lat: 41 }), 400, 'invalid'), {
    phase: 'not_a_choice',
    takenAt: 'not_an_instant',
    lng: 'required',
  });
  for (const body of [formWith({ phase: 'before' }), { phase: 'before' }]) {
    const sending = crew.send('POST', `${visit.path}/photos`, body);
    assert.deepEqual(await refused(sending, 400, 'invalid'), { file: 'required' });
  }
});

test('too many bytes or pixels are refused', async () => {
  const { visit } = await setUp();
  for (const size of [20 * 1024 * 1024 + 1, 21 * 1024 * 1024]) {
    const sending = visit.tryToShoot({ bytes: Buffer.alloc(size) });
    assert.deepEqual(await refused(sending, 413, 'too_large'), { file: 'file_too_large' });
  }
  const bytes = await makeJpeg();
  bytes.writeUInt32BE(0xea60ea60, bytes.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11])) + 5);
  assert.deepEqual(await refused(visit.tryToShoot({ bytes }), 413, 'too_large'), { file: 'too_many_pixels' });
});

test('uploads too large or too many for memory wait on disk, and arrive unchanged', async () => {
  const { owner, visit } = await setUp();
  const picture = await makeJpeg();
  const files = Array.from({ length: 50 }, (_, index) =>
    Buffer.concat([picture, Buffer.alloc(index < 2 ? 5_000_000 : 200_000 - index, index)]),
  );
  const photos = await Promise.all(files.map((bytes) => visit.shoot({ bytes })));
  for (const [index, { id }] of photos.entries()) {
    assert.equal(sha256Of(await owner.get(`/photos/${id}/file`)), sha256Of(files[index]));
  }
  await eventually(async () => (await readdir(join(server.dataDir, 'incoming'))).length === 0);
});

test('a repeat changes nothing, with an id or without, and other bytes under the id conflict', async () => {
  const { crew, owner, visit } = await setUp();
  for (const id of [randomUUID(), undefined]) {
    const fields = { id, bytes: await makeJpeg() };
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => visit.shoot(fields)));
    const before = await owner.get(visit.path);
    assert.deepEqual([...repeats, await visit.shoot(fields)], [first, first, first]);
    await refused(visit.tryToShoot({ id: first.id }), 409, 'id_taken');
    assert.deepEqual(await owner.get(visit.path), before);
  }
  assert.equal((await storedFiles(crew)).length, 2);
});

test('the same bytes on another visit, a mocked position and a wrong clock are flagged', async () => {
  const { firm, owner, visit } = await setUp();
  const bytes = await makeJpeg();
  await (await setUp()).visit.shoot({ bytes });
  await visit.shoot({ bytes });
  await visit.shoot({ bytes });
  assert.deepEqual((await owner.get(visit.path)).flags, []);

  const other = await visitUnderway(server, firm, [await addMember(server, owner)]);
  const headers = { 'x-device-time': new Date(server.clock.now().getTime() - HOUR).toISOString() };
  await other.tryToShoot({ bytes, mocked: true, ...PLAZA }, { headers });
  assert.deepEqual((await owner.get(other.path)).flags, ['clock_mismatch', 'mock_location', 'reused_photo']);
});

test('each person has 60 photos, and a discarded one frees its place', async () => {
  const firm = await firmWithSite(server);
  const colleague = await addMember(server, firm.owner);
  const visit = await visitUnderway(server, firm, [firm.crew, colleague]);
  const answers = await Promise.all(Array.from({ length: 63 }, () => visit.tryToShoot()));
  const taken = answers.filter(({ status }) => status === 201);
  assert.equal(taken.length, 60);
  await refused(visit.tryToShoot(), 409, 'photo_limit');
  await workOn(server, colleague, visit.id).shoot();
  await firm.crew.patch(`/photos/${taken[0].body.id}`, { hidden: true });
  await visit.shoot();
  assert.equal((await storedFiles(firm.crew)).length, 62);

  // A phone cannot know that a manager showed a discarded photo again, or that its own discard was held.
  const [listed, neverSent] = unsentPhotos('after', 'before');
  await visit.checkOut([listed, neverSent]);
  await visit.shoot(listed);
  const other = await visitUnderway(server, firm);
  await Promise.all(Array.from({ length: 60 }, () => other.shoot()));
  await firm.owner.put(other.path, { crewIds: [] });
  assert.equal((await other.shoot()).held, true);
});

test('after check-out a photo counts if it was listed or taken earlier', async () => {
  const { visit } = await setUp();
  const takenAt = server.clock.now().toISOString();
  const listed = unsentPhotos('before', 'after');
  await visit.checkOut(listed);
  server.clock.advance(MINUTE);
  await visit.shoot(listed[0]);
  await visit.shoot({ takenAt });
  await refused(visit.tryToShoot(), 409, 'visit_closed');
});

test('a photo from a deactivated person is held, with its caption, until a manager releases it', async () => {
  const { crew, owner, visit } = await setUp();
  await owner.patch(`/users/${crew.id}`, { active: false });
  const fields = { id: randomUUID(), bytes: await makeJpeg() };
  const receipt = { id: fields.id, sha256: sha256Of(fields.bytes), held: true };
  for (const { status, body } of [await visit.tryToShoot(fields), await visit.tryToShoot(fields)]) {
    assert.deepEqual([status, body], [202, receipt]);
  }
  assert.deepEqual(await crew.patch(`/photos/${fields.id}`, { caption: 'Gate' }), { id: fields.id, held: true });
  const { photos, flags, heldCount } = await owner.get(visit.path);
  assert.deepEqual([photos, flags, heldCount], [[], ['held'], 1]);
  await refused(server.anonymous.send('GET', `/verify/${receipt.sha256}`), 404, 'not_found');
  assert.deepEqual(await owner.get(`/photos/${fields.id}/file`), fields.bytes);

  const released = await owner.post(`${visit.path}/release`);
  assert.deepEqual(
    released.photos.map(({ id, caption }) => [id, caption]),
    [[fields.id, 'Gate']],
  );
  assert.deepEqual(await visit.shoot(fields), receipt);
});

test('a full disk gives a retryable error, and the retry is stored', async (t) => {
  const { owner, visit } = await setUp();
  const fields = { id: randomUUID(), bytes: await makeJpeg() };
  const put = t.mock.method(server.deps.media, 'put', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  await refused(visit.tryToShoot(fields), 503, 'unavailable');
  assert.deepEqual((await owner.get(visit.path)).photos, []);
  put.mock.restore();
  assert.equal((await visit.shoot(fields)).id, fields.id);
});
