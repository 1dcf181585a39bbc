import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@proof/domain/time/localTime';
import { addSite, addTeam } from '../server/test/support/records.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { AT_THE_SITE, finishVisit } from './support/phone/crewWork.js';
import { fieldDay, MORNING } from './support/phone/fieldDay.js';
import { onDisk } from './support/phone/memoryDisk.js';
import { simulatedPhone } from './support/phone/simulatedPhone.js';

const server = await startTestServer({ now: MORNING });
after(server.close);

test("what left a crew member's scope leaves their phone at the next sync", async () => {
  const day = await fieldDay(server);
  await day.owner.patch('/company', { crewSeeAllSites: false });
  const person = await day.hire();
  const team = await addTeam(day.owner, { memberIds: [person.id], siteIds: [day.site.id] });
  await day.plan([], { teamIds: [team.id] });
  const phone = await simulatedPhone(server, person);
  await phone.workspace.screenCache.write('history', ['North Plaza']);
  await phone.sync();
  assert.ok(['Gate code', 'history'].every((text) => onDisk(phone).includes(text)));

  await day.owner.patch(`/teams/${team.id}`, { memberIds: [] });
  await phone.sync();
  assert.ok(!/North Plaza|Gate code/.test(onDisk(phone)));
});

test('a visit outside the offline window that is reassigned leaves the cached screens too', async () => {
  const day = await fieldDay(server);
  const { phone, visitId } = await day.phoneWithVisit({
    scheduledAt: new Date(server.clock.now().getTime() + 30 * DAY).toISOString(),
  });
  await phone.workspace.screenCache.write('history', [visitId]);
  await day.owner.put(`/visits/${visitId}`, { crewIds: [] });
  await phone.sync();
  assert.ok(!onDisk(phone).includes(visitId));
});

test("a client contact's narrowed access clears their cached screens, and an owner's own edits clear nothing", async () => {
  const day = await fieldDay(server);
  const other = await addSite(day.owner, { clientId: day.client.id, name: 'Depot' });
  const contact = await day.hire({ role: 'client', clientId: day.client.id });
  const devices = [await simulatedPhone(server, contact), await simulatedPhone(server, day.owner)];
  for (const { workspace } of devices) await workspace.screenCache.write('sites', ['North Plaza']);
  await day.owner.patch(`/users/${contact.id}`, { siteIds: [other.id] });
  for (const device of devices) await device.sync();
  assert.deepEqual(
    devices.map(({ workspace }) => workspace.syncError()),
    [null, null],
  );
  assert.deepEqual(
    devices.map(({ workspace }) => workspace.screenCache.read('sites')),
    [undefined, ['North Plaza']],
  );
});

test("a manager can open and work a visit that is someone else's, across a restart with no network", async () => {
  const day = await fieldDay(server);
  const visitId = await day.plan([await day.hire()]);
  const phone = await simulatedPhone(server, day.owner);
  await phone.workspace.openVisit(visitId);
  await phone.sync();
  await phone.setOffline(true);
  await phone.work.checkIn(visitId, AT_THE_SITE);
  await phone.restart();
  await finishVisit(phone, visitId);
  await phone.setOffline(false);
  assert.equal((await day.reportEmails()).length, 1);
});
