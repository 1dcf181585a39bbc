import { northOf } from '../../domain/test/support/northOf.js';
import { eventually } from '../../server/test/support/eventually.js';
import { createFirm } from './firm.js';
import { press, see } from './steps.js';

/** A crew member who has checked in, with the visit open on its Photos tab. */
export async function atWork(stage, t, { firm: settings, site, items, ...options } = {}) {
  const firm = await createFirm(stage.server, settings);
  const crew = await firm.hire('Casey Crew');
  const template = items ? await firm.owner.post('/templates', { name: 'With photos', items }) : firm.template;
  const visit = await firm.plan({ crew, site: site && (await firm.addSite(site)), templateId: template.id });
  await firm.checkIn(crew, visit);
  const position = northOf(visit.site, 40);
  const page = await stage.open(t, { as: crew, position, ...options });
  await press(page, visit.site.name);
  return { firm, crew, visit, position, page };
}

export async function shoot(page, number) {
  await press(page, 'Take photo');
  await see(page, `${number} of 60`);
}

/** The visit's photos, once the server has some that satisfy `enough`. */
export const receivedPhotos = (reader, visit, enough = (photos) => photos.length > 0) =>
  eventually(async () => {
    const { photos } = await reader.get(`/visits/${visit.id}`);
    return enough(photos) && photos;
  });
