import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { makeJpeg } from './support/jpeg.js';
import { addMember } from './support/people.js';
import { readPdf } from './support/readPdf.js';
import { addClient } from './support/records.js';
import { refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';
import { firmWithSite, visitUnderway } from './support/underway.js';

const server = await startTestServer({ now: '2030-03-04T09:00:00Z' });
after(server.close);

async function setUp(options) {
  const firm = await firmWithSite(server, options);
  const contact = await addMember(server, firm.owner, { role: 'client', clientId: firm.client.id });
  return { ...firm, firm, contact, visit: await visitUnderway(server, firm) };
}

const photoPaths = ({ id }) => ['', '/file', '/thumbnail', '/display'].map((part) => `/photos/${id}${part}`);

const statusesOf = (person, paths) => Promise.all(paths.map(async (path) => (await person.send('GET', path)).status));

const blank = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

async function greysOf(bytes, region) {
  const { data } = await sharp(bytes).extract(region).greyscale().raw().toBuffer({ resolveWithObject: true });
  return [...data].sort((a, b) => a - b);
}

test('a thumbnail is small and upright', async () => {
  const { owner, visit } = await setUp();
  const leftEdge = { input: await blank(200, 800, 'black').png().toBuffer(), left: 0, top: 0 };
  const bytes = await blank(1200, 800, 'white')
    .composite([leftEdge])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await visit.shoot({ bytes });
  const thumbnail = await owner.get(`/photos/${photo.id}/thumbnail`);
  const { width, height, orientation } = await sharp(thumbnail).metadata();

  assert.deepEqual([photo.width, photo.height, width, height, orientation], [800, 1200, 320, 480, undefined]);
  assert.ok((await greysOf(thumbnail, { left: 0, top: 0, width: 320, height: 60 })).at(-1) < 20);
  assert.ok((await greysOf(thumbnail, { left: 0, top: 100, width: 320, height: 380 }))[0] > 235);
  assert.deepEqual(await owner.get(`/photos/${photo.id}/display`), bytes);
});

test('a photo that came unstamped is stamped on its copies, and never on its file', async () => {
  const { owner, visit } = await setUp({ site: { name: '東京 <Plaza> & مركز' } });
  const bytes = await blank(1600, 1200, '#808080').jpeg().toBuffer();
  const { id } = await visit.shoot({ bytes, stamped: false });
  for (const kind of ['thumbnail', 'display']) {
    const copy = await owner.get(`/photos/${id}/${kind}`);
    const { width, height } = await sharp(copy).metadata();
    const band = await greysOf(copy, { left: 0, top: height * 0.9, width, height: height * 0.1 });
    assert.ok(band[band.length / 2] < 60 && band.at(-1) > 180, `${kind} has light text on a dark band`);
    assert.ok((await greysOf(copy, { left: 0, top: 0, width, height: height / 2 }))[0] > 120);
  }
  assert.deepEqual(await owner.get(`/photos/${id}/file`), bytes);
});

test('photos, the PDF and deliveries show only to those who may see the visit', async () => {
  const { owner, crew, contact, visit } = await setUp();
  const [photo] = await visit.finish();
  await visit.settled();
  const paths = [...photoPaths(photo), `${visit.path}/report`];
  const strangers = [
    await addMember(server, owner),
    await addMember(server, owner, { role: 'manager', managesTeamIds: [] }),
    await addMember(server, owner, { role: 'client', clientId: (await addClient(owner, { name: 'Other' })).id }),
    (await firmWithSite(server)).owner,
  ];

  for (const person of [owner, crew, contact])
    assert.deepEqual(
      await statusesOf(person, paths),
      paths.map(() => 200),
    );
  for (const person of strangers)
    assert.deepEqual(
      await statusesOf(person, paths),
      paths.map(() => 404),
    );
  assert.deepEqual(
    await statusesOf(server.anonymous, paths),
    paths.map(() => 401),
  );
  const officePaths = [`${visit.path}/deliveries`, `/photos/${photo.id}/log`];
  for (const person of [crew, contact]) assert.deepEqual(await statusesOf(person, officePaths), [403, 403]);
  for (const person of [strangers[1], strangers[3]])
    assert.deepEqual(await statusesOf(person, officePaths), [404, 404]);
  assert.equal((await contact.get(`/photos/${photo.id}`)).storagePath, undefined);
});

test('a stored file cannot run as a page, and no cache keeps it', async () => {
  const { owner, visit } = await setUp();
  const { id } = await visit.shoot({ bytes: Buffer.concat([await makeJpeg(), Buffer.from('<script>1</script>')]) });
  const { headers } = await owner.send('GET', `/photos/${id}/file`);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(headers.get('content-security-policy'), /sandbox/);
});

test('before check-out the taker captions and discards, and an item left without its photo is unticked', async () => {
  const items = [{ label: 'Boiler room', required: false, needsPhoto: true }];
  const { owner, crew, template, visit } = await setUp({ template: { items } });
  const itemId = template.items[0].id;
  const photo = await visit.shoot({ itemId });
  await visit.tick(itemId, { photoIds: [photo.id] });
  assert.equal((await crew.patch(`/photos/${photo.id}`, { caption: '  Wet floor ' })).caption, 'Wet floor');
  await crew.patch(`/photos/${photo.id}`, { hidden: true });

  const { checklist, photos } = await crew.get(visit.path);
  assert.deepEqual([checklist[0].done, photos], [false, []]);
  assert.deepEqual(await statusesOf(owner, photoPaths(photo)), [200, 200, 200, 200]);
  const { items: log } = await owner.get(`/photos/${photo.id}/log`);
  assert.deepEqual(
    log.map(({ action, userName, caption }) => [action, userName, caption]),
    [
      ['caption', 'Ana Crew', 'Wet floor'],
      ['hide', 'Ana Crew', null],
    ],
  );
});

test("crew cannot change a colleague's photo, show what a manager hid, or edit after check-out", async () => {
  const firm = await firmWithSite(server);
  const { owner, crew } = firm;
  const colleague = await addMember(server, owner);
  const visit = await visitUnderway(server, firm, [crew, colleague]);
  const path = `/photos/${(await visit.shoot({ caption: 'Door' })).id}`;
  await refused(colleague.send('PATCH', path, { hidden: true }), 403, 'forbidden');
  await owner.patch(path, { hidden: true, reason: 'Shows a face' });
  await refused(crew.send('PATCH', path, { hidden: false }), 403, 'forbidden');

  await visit.finish();
  await refused(crew.send('PATCH', path, { caption: 'Gate' }), 409, 'visit_closed');
  assert.equal((await crew.send('PATCH', path, { caption: 'Door' })).status, 200);
});

test('a manager hides a photo with a logged reason, and it leaves the portal and the PDF', async () => {
  const { owner, contact, visit } = await setUp();
  const photo = await visit.shoot({ caption: 'Desk with papers' });
  await visit.finish();
  await visit.settled();
  const mailed = server.mail.length;
  const report = async () => readPdf(await contact.get(`${visit.path}/report`));
  assert.match((await report()).text, /Desk with papers/);

  const path = `/photos/${photo.id}`;
  assert.deepEqual(await refused(owner.send('PATCH', path, { hidden: true }), 400, 'invalid'), { reason: 'required' });
  await owner.patch(path, { hidden: true, reason: 'Shows private papers' });
  assert.deepEqual(await statusesOf(contact, photoPaths(photo)), [404, 404, 404, 404]);
  assert.equal((await contact.get(visit.path)).photos.length, 2);
  const { text, images } = await report();
  assert.deepEqual([/papers/.test(text), images.length], [false, 2]);
  assert.equal((await owner.get(`${path}/log`)).items[0].reason, 'Shows private papers');

  await owner.patch(path, { hidden: false });
  assert.equal((await report()).images.length, 3);
  await visit.settled();
  assert.equal(server.mail.length, mailed);
});

test('anyone holding a photo can check it, and learns no more than who and when', async () => {
  const { visit } = await setUp();
  const { sha256, takenAt, receivedAt } = await visit.shoot();
  assert.deepEqual(await server.anonymous.get(`/verify/${sha256.toUpperCase()}`), {
    kind: 'photo',
    companyName: 'Test Cleaning',
    receivedAt,
    takenAt,
  });
  assert.deepEqual(await statusesOf(server.anonymous, [`/verify/${'0'.repeat(64)}`, '/verify/short']), [404, 404]);
});
