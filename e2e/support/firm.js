import { randomUUID } from 'node:crypto';
import { addMember, freshEmail, signUpOwner } from '../../server/test/support/people.js';
import { addClient, addSite, addTemplate } from '../../server/test/support/records.js';
import { fieldSteps } from './fieldSteps.js';

const named = (person) => ({ ...person, name: person.user.name });

const CHECKLIST = [
  { label: 'Mop the lobby', required: true, needsPhoto: false },
  { label: 'Water the plants', required: false, needsPhoto: false },
];

/** A company with an owner, a client with two report addresses, a site and a checklist, made through the API. */
export async function createFirm(server, { timeZone = 'UTC', companyName = 'Brightside Cleaning' } = {}) {
  const owner = named(await signUpOwner(server, { name: 'Olivia Owner', companyName, timeZone }));
  const client = await addClient(owner, {
    name: 'Plaza Group',
    reportEmails: [freshEmail('office'), freshEmail('billing')],
  });
  const place = { name: 'North Plaza', address: '12 Elm Road', clientId: client.id, radiusM: 150 };
  const site = await addSite(owner, place);
  const template = await addTemplate(owner, { name: 'Nightly clean', items: CHECKLIST });

  return {
    company: owner.company,
    owner,
    client,
    site,
    template,
    hire: async (name, options) => named(await addMember(server, owner, { name, ...options })),
    addClient: (fields) => addClient(owner, fields),
    addSite: (fields) => addSite(owner, { ...place, ...fields }),
    plan: ({ crew = [], site: where = site, at = server.clock.now(), ...fields } = {}) =>
      owner.put(`/visits/${randomUUID()}`, {
        siteId: where.id,
        templateId: template.id,
        scheduledAt: new Date(at).toISOString(),
        crewIds: [crew].flat().map(({ id }) => id),
        ...fields,
      }),
    ...fieldSteps(server),
  };
}
