import { randomUUID } from 'node:crypto';
import { photoForm } from './jpeg.js';
import { addMember, signUpOwner } from './people.js';
import { PLAZA, addClient, addSite, addTemplate } from './records.js';

/** A company with a client, a site, a checklist and one crew member. */
export async function firmWithSite(server, { company, client, site, template } = {}) {
  const owner = await signUpOwner(server, company);
  const madeClient = await addClient(owner, client);
  return {
    owner,
    client: madeClient,
    site: await addSite(owner, { clientId: madeClient.id, ...site }),
    template: await addTemplate(owner, template),
    crew: await addMember(server, owner, { name: 'Ana Crew' }),
  };
}

/** One person's field work on a visit, timed by the server's clock. */
export function workOn(server, person, visitId) {
  const now = () => server.clock.now().toISOString();
  const fix = () => ({ at: now(), ...PLAZA, accuracyM: 10 });
  const path = `/visits/${visitId}`;
  const form = (fields) => photoForm({ takenAt: now(), ...fields });
  return {
    checkIn: (extra) => person.put(path, { checkIn: fix(), ...extra }),
    tick: (itemId, extra) => person.put(path, { checklist: [{ itemId, done: true, at: now(), ...extra }] }),
    shoot: async (fields) => person.post(`${path}/photos`, await form(fields)),
    tryToShoot: async (fields, options) => person.send('POST', `${path}/photos`, await form(fields), options),
    checkOut: (photos, extra) =>
      person.put(path, {
        checkOut: { ...fix(), photos: photos.map(({ id, phase }) => ({ id, phase })), reportFrom: 'server', ...extra },
      }),
  };
}

/** A visit that `people` have checked in to, with its required items ticked. Its work is that of the first of them. */
export async function visitUnderway(server, { owner, site, template, crew }, people = [crew]) {
  const id = randomUUID();
  const path = `/visits/${id}`;
  const crewIds = people.map((person) => person.id);
  await owner.put(path, { siteId: site.id, templateId: template.id, crewIds, scheduledAt: server.clock.now() });
  for (const person of people) await workOn(server, person, id).checkIn();
  const work = workOn(server, people[0], id);
  for (const item of template.items.filter(({ required }) => required)) await work.tick(item.id);

  return {
    id,
    path,
    ...work,
    /** The visit as its owner sees it once the jobs have nothing left to do. */
    async settled() {
      await server.runJobs();
      return owner.get(path);
    },
    /** Takes a before and an after photo, checks out, and gives the photos. */
    async finish(extra) {
      const photos = [await work.shoot({ phase: 'before' }), await work.shoot({ phase: 'after' })];
      await work.checkOut(photos, extra);
      return photos;
    },
  };
}

/** What a check-out would list for photos that are still on the phone. */
export const unsentPhotos = (...phases) => phases.map((phase) => ({ id: randomUUID(), phase }));
