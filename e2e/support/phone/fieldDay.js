import { randomUUID } from 'node:crypto';
import { addMember, freshEmail, signUpOwner } from '../../../server/test/support/people.js';
import { addClient, addSite, addTemplate } from '../../../server/test/support/records.js';
import { AT_THE_SITE } from './crewWork.js';
import { simulatedPhone } from './simulatedPhone.js';

export const MORNING = '2027-03-01T08:00:00.000Z';

/** A company with one client, site and checklist, on a server whose clock stands still between moves. */
export async function fieldDay(server) {
  const owner = await signUpOwner(server);
  const reportEmail = freshEmail('client');
  const client = await addClient(owner, { reportEmails: [reportEmail] });
  const site = await addSite(owner, { clientId: client.id, notes: 'Gate code 4471' });
  const template = await addTemplate(owner);

  const day = {
    owner,
    client,
    site,
    template,
    hire: (options) => addMember(server, owner, options),
    read: (visitId) => owner.get(`/visits/${visitId}`),

    async plan(crew, overrides) {
      const planned = { siteId: site.id, templateId: template.id, scheduledAt: server.clock.now().toISOString() };
      const crewIds = crew.map(({ id }) => id);
      return (await owner.put(`/visits/${randomUUID()}`, { ...planned, crewIds, ...overrides })).id;
    },

    /** A crew member's phone that has synced one visit, due now. */
    async phoneWithVisit(overrides) {
      const person = await day.hire();
      const visitId = await day.plan([person], overrides);
      return { person, visitId, phone: await simulatedPhone(server, person) };
    },

    async reportEmails() {
      await server.runJobs();
      return server.mail.filter(({ to }) => [to].flat().includes(reportEmail));
    },
  };
  return day;
}

/** A company, and a phone that has checked in and sent that. */
export async function onSite(server) {
  const day = await fieldDay(server);
  const own = await day.phoneWithVisit();
  await own.phone.work.checkIn(own.visitId, AT_THE_SITE);
  await own.phone.settle();
  own.phone.requests.length = 0;
  return { ...day, ...own };
}
