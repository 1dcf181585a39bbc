// fixtures/phoneStore1.json is a phone's storage in the first format. It is never regenerated: every later version
// must open it whole and send what it holds.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR } from '@proof/domain/time/localTime';
import { startTestServer } from '../server/test/support/testServer.js';
import { finishDrafts } from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';
import { simulatedPhone } from './support/phone/simulatedPhone.js';

const FIXTURE = readFileSync(new URL('./fixtures/phoneStore1.json', import.meta.url), 'utf8');

/** The fixture as it would be had it been recorded against this server. */
function fixtureFor(server, { site, template }, person) {
  const { ids } = JSON.parse(FIXTURE);
  const names = [
    ['SERVER', server.url.replace(/\W+/g, '-')],
    [ids.user, person.id],
    [ids.site, site.id],
    [ids.template, template.id],
    ...ids.items.map((id, index) => [id, template.items[index].id]),
  ];
  return JSON.parse(names.reduce((text, [former, present]) => text.replaceAll(former, present), FIXTURE));
}

test('a phone store of the first format opens whole, and its work reaches the server', async (t) => {
  const server = await startTestServer({ now: MORNING });
  t.after(server.close);
  const day = await fieldDay(server);
  const person = await day.hire();
  const { visitId, quickId, keys, texts, base64 } = fixtureFor(server, day, person);
  const plan = { siteId: day.site.id, templateId: day.template.id, scheduledAt: MORNING, crewIds: [person.id] };
  await day.owner.put(`/visits/${visitId}`, plan);
  server.clock.advance(HOUR);

  const phone = await simulatedPhone(server, person);
  phone.offline = true;
  phone.disk.files.clear();
  Object.entries(keys).forEach(([key, text]) => phone.disk.values.set(key, text));
  Object.entries(texts).forEach(([path, text]) => phone.disk.files.set(path, text));
  Object.entries(base64).forEach(([path, text]) => phone.disk.files.set(path, Buffer.from(text, 'base64')));
  await phone.restart();
  await phone.workspace.loadSetup();

  assert.deepEqual(
    phone.outbox.groups().map(({ items }) => items.map(({ kind }) => kind).join(' ')),
    ['checkIn checklist photo photo checklist photo checkOut report', 'site', 'checkIn photo unfinished'],
  );
  assert.deepEqual(
    phone.work.sites().map(({ name }) => name),
    ['North Plaza', 'Back yard'],
  );
  assert.equal(phone.work.visit(visitId).site.notes, 'Gate code 4471');
  assert.deepEqual(phone.workspace.screenCache.read('["visits"]'), { items: [], next: null });

  await finishDrafts(phone);
  await phone.setOffline(false);
  const [planned, quick] = [await day.read(visitId), await day.read(quickId)];
  assert.deepEqual(phone.outbox.groups(), []);
  assert.deepEqual(planned.photos.map(({ caption }) => caption).sort(), ['The lobby', null, null]);
  assert.equal(planned.checklist[1].note, 'Señal débil');
  assert.deepEqual([quick.site.name, quick.state, quick.photos.length], ['Back yard', 'cancelled', 1]);
  assert.equal((await day.reportEmails()).length, 1);
});
