import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@proof/domain/time/localTime';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { choose, control, fill, goTo, gone, press, see } from './support/steps.js';

const stage = stageForTests();

test('one change on the Teams screen moves a leaver’s visits from their Today to their successor’s', async (t) => {
  const firm = await createFirm(stage.server);
  const [leaver, successor] = [await firm.hire('Lena Leaver'), await firm.hire('Sam Successor')];
  const team = await firm.owner.post('/teams', { name: 'Nights', memberIds: [leaver.id] });
  const soon = new Date(stage.server.clock.now().getTime() + HOUR).toISOString();
  await firm.plan({ teamIds: [team.id], at: soon });
  await firm.plan({ crew: leaver, site: await firm.addSite({ name: 'One-off' }), at: soon });
  const depot = await firm.addSite({ name: 'Depot' });
  const [startDate, startTime] = [soon.slice(0, 10), soon.slice(11, 16)];
  await firm.owner.post('/schedules', {
    siteId: depot.id,
    crewIds: [leaver.id],
    repeat: 'daily',
    startDate,
    startTime,
  });

  const leaversPhone = await stage.open(t, { as: leaver });
  const successorsPhone = await stage.open(t, { as: successor });
  await see(leaversPhone, 'North Plaza');
  await see(leaversPhone, 'Depot');
  await see(successorsPhone, 'No visits today');

  const office = await stage.open(t, { as: firm.owner, width: 1280 });
  await goTo(office, 'Teams');
  await press(office, 'Replace someone');
  await choose(office, 'Who is leaving', 'Lena Leaver');
  await choose(office, 'Who takes over', 'Sam Successor');
  await press(office, 'Replace');
  await gone(office, 'Lena Leaver');
  await see(office, 'Sam Successor');

  await Promise.all([leaversPhone.reload(), successorsPhone.reload()]);
  await see(successorsPhone, 'North Plaza');
  await see(successorsPhone, 'Depot');
  await see(successorsPhone, 'One-off');
  await see(leaversPhone, 'No visits today');
  assert.deepEqual((await leaver.get('/visits')).items, []);
});

test('a manager limited to a team is offered only what they may do', async (t) => {
  const firm = await createFirm(stage.server);
  const team = await firm.owner.post('/teams', { name: 'Nights', siteIds: [firm.site.id] });
  await firm.addSite({ name: 'Another team’s site' });
  await firm.hire('Ana Ruiz', { teamIds: [team.id] });
  const manager = await firm.hire('Mia Manager', { role: 'manager', managesTeamIds: [team.id] });

  const page = await stage.open(t, { as: manager, path: '/app/company', width: 1280 });
  await goTo(page, 'Sites');
  await see(page, 'North Plaza');
  const offered = (name) => control(page, name).count();
  for (const name of ['Company', 'Clients', 'Checklists', 'Import', 'Another team’s site'])
    assert.equal(await offered(name), 0, name);
  await goTo(page, 'Teams');
  await see(page, 'Nights');
  for (const name of ['Nights', 'Add team', 'Replace someone']) assert.equal(await offered(name), 0, name);

  await goTo(page, 'Crew');
  await see(page, 'Ana Ruiz');
  assert.equal(await offered('Ana Ruiz'), 0);
  await press(page, 'Invite someone');
  await fill(page, 'Email', 'deputy@example.com');
  await page.getByRole('radio', { name: 'Manager' }).click();
  assert.equal(await offered('Limit to some teams'), 0);
  await press(page, 'Send invite');
  await see(page, 'deputy@example.com');
  const [invite] = (await manager.get('/invites')).items;
  assert.deepEqual(invite.managesTeamIds, [team.id]);
});
