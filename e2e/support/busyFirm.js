import { randomUUID } from 'node:crypto';
import { HOUR } from '@proof/domain/time/localTime';
import { freshEmail } from '../../server/test/support/people.js';
import { createFirm } from './firm.js';

const LONG_NAME = 'Saint Bartholomew’s Memorial Hospital, Outpatients and Radiology Wing';

/** A company with a person of each role and a visit in each condition, so that no screen is empty. */
export async function createBusyFirm(server) {
  const firm = await createFirm(server);
  const { owner, site, client } = firm;
  const inHours = (hours) => Date.now() + hours * HOUR;
  const crew = await firm.hire('Ana Ruiz');
  const colleague = await firm.hire('Maximiliano Fernández de Córdoba');
  const hospital = await firm.addSite({ name: LONG_NAME, address: '4 Oak Lane', notes: 'Gate code 1234' });
  const team = await owner.post('/teams', {
    name: 'Night crew',
    memberIds: [crew.id, colleague.id],
    siteIds: [site.id, hospital.id],
  });
  const plan = (hours, fields) => firm.plan({ teamIds: [team.id], at: inHours(hours), ...fields });

  const waiting = await firm.complete(crew, await plan(-72), { at: inHours(-72), minutes: 50, photos: 9, uploaded: 4 });
  const missed = await plan(-48);
  const done = await firm.complete(crew, await plan(-3, { site: hospital }), {
    ...{ at: inHours(-3), minutes: 95, photos: 4, note: 'The mop bucket is cracked' },
    ...{ metresAway: 600, reason: 'Parked at the back gate' },
  });
  const started = await firm.checkIn(crew, await plan(0));
  await firm.uploadPhoto(crew, started, { phase: 'before' });
  const running = await crew.get(`/visits/${started.id}`);
  const upcoming = await plan(1, { site: hospital });
  const distant = await firm.plan({ crew: owner, at: inHours(72) });
  const held = await plan(0, { site: hospital });
  await owner.put(`/visits/${held.id}`, { state: 'cancelled' });
  await firm.checkIn(colleague, held);
  await firm.plan({ at: inHours(24) });
  await crew.post('/sites', { id: randomUUID(), name: 'Corner shop', lat: 41.9, lng: -87.6 });
  const startDate = new Date(inHours(48)).toISOString().slice(0, 10);
  const weekly = {
    siteId: site.id,
    teamIds: [team.id],
    startDate,
    startTime: '20:00',
    repeat: 'weekly',
    weekdays: [1, 4],
  };
  const schedule = await owner.post('/schedules', weekly);
  await server.runJobs();

  const manager = await firm.hire('Morgan Manager', { role: 'manager', managesTeamIds: [team.id] });
  const contact = await firm.hire('Carla Client', { role: 'client', clientId: client.id });
  const [newcomer, invited] = [{ email: freshEmail('new') }, { email: freshEmail('invited') }];
  await owner.post('/invites', { ...invited, role: 'crew' });
  return {
    ...firm,
    people: { owner, manager, crew, client: contact, newcomer, invited },
    team,
    schedule,
    reportPdf: await owner.get(`/visits/${done.id}/report`),
    visits: { done, running, upcoming, held, missed, waiting, distant },
  };
}
