import { randomUUID } from 'node:crypto';
import { HOUR, millis } from '@proof/domain/time/localTime';
import { formWith, makeJpeg, uploadPhoto } from './jpeg.js';
import { addMember, freshEmail, signIn, signUpOwner } from './people.js';
import { addClient, addSite, addTeam, addTemplate, PLAZA } from './records.js';

/**
 * One part of a company: a client, its site, and the team that works there, with one of every record.
 * `make` has a function for each record that a request may use up. Private text is marked with the area's name.
 */
async function buildArea(server, owner, name) {
  const hoursOn = (hours) => new Date(millis(server.clock.now()) + hours * HOUR).toISOString();
  const fix = () => ({ at: hoursOn(0), ...PLAZA, accuracyM: 10 });
  const client = await addClient(owner, { name: `client of ${name}`, reportEmails: [`inbox-of-${name}@example.com`] });
  const team = await addTeam(owner, { name: `team of ${name}` });
  const teamIds = [team.id];
  const newSite = () =>
    addSite(owner, { name: `site of ${name}`, clientId: client.id, notes: `gate-of-${name}`, teamIds });
  const [site, template] = [await newSite(), await addTemplate(owner)];
  const [crew, leaver] = [await addMember(server, owner, { teamIds }), await addMember(server, owner, { teamIds })];
  const manager = await addMember(server, owner, { role: 'manager', managesTeamIds: teamIds });
  const plan = { siteId: site.id, templateId: template.id, teamIds };
  const newVisit = (hours) => owner.put(`/visits/${randomUUID()}`, { ...plan, scheduledAt: hoursOn(hours) });
  const make = {
    client: () => addClient(owner),
    site: newSite,
    team: () => addTeam(owner),
    template: () => addTemplate(owner),
    invite: () => manager.post('/invites', { email: freshEmail(), role: 'crew' }),
    schedule: () =>
      owner.post('/schedules', { ...plan, startDate: hoursOn(48).slice(0, 10), startTime: '09:00', repeat: 'none' }),
    plannedVisit: () => newVisit(1),
    missedVisit: () => newVisit(-5),
  };

  const doneVisit = await newVisit(0);
  await crew.put(`/visits/${doneVisit.id}`, { checkIn: fix() });
  const shoot = (visit, phase) => uploadPhoto(crew, visit.id, { phase, takenAt: hoursOn(0) });
  const photos = [await shoot(doneVisit, 'before'), await shoot(doneVisit, 'after')];
  const checklist = [{ itemId: template.items[0].id, done: true, at: hoursOn(0), note: `note-of-${name}` }];
  await crew.put(`/visits/${doneVisit.id}`, { checklist, checkOut: { ...fix(), photos, reportFrom: 'server' } });
  const openVisit = await newVisit(0);
  await crew.put(`/visits/${openVisit.id}`, { checkIn: fix(), checklist });

  const area = { name, company: owner.company, client, site, team, template, crew, leaver, manager, make, fix };
  Object.assign(area, { doneVisit, openVisit, checklist, photo: await shoot(openVisit, 'before') });
  for (const kind of ['invite', 'schedule', 'plannedVisit', 'missedVisit']) area[kind] = await make[kind]();
  await owner.patch(`/users/${leaver.id}`, { active: false });
  return area;
}

/** A company with two areas and every kind of person. Those with a limited view belong to the `near` area. */
export async function buildWholeCompany(server, name) {
  const owner = await signUpOwner(server, { companyName: `company ${name}` });
  await addMember(server, owner, { role: 'owner' });
  const { logoUrl } = await owner.post('/company/logo', formWith({}, await makeJpeg()));
  const [near, far] = [await buildArea(server, owner, `${name}-near`), await buildArea(server, owner, `${name}-far`)];
  const annex = await addSite(owner, { clientId: far.client.id });
  const people = {
    owner,
    manager: await addMember(server, owner, { role: 'manager' }),
    teamManager: near.manager,
    crew: near.crew,
    contact: await addMember(server, owner, { role: 'client', clientId: near.client.id }),
    annexContact: await addMember(server, owner, { role: 'client', clientId: far.client.id, siteIds: [annex.id] }),
    leaver: near.leaver,
    stranger: await signIn(server),
    anonymous: server.anonymous,
  };
  await server.runJobs();
  return { name, id: owner.company.id, logoUrl, people, near, far };
}
