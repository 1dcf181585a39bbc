import { pick } from '@proof/domain/pick';
import { assignedSiteIds } from './visits.js';

const PICKER = ['id', 'name', 'address', 'lat', 'lng', 'radiusM', 'timeZone', 'offsets', 'version'];
const FIELDS = { crew: PICKER, client: [...PICKER, 'companyId', 'clientId', 'clientName'] };

/** The sites at which a crew member has an open visit that someone else gave them. */
export async function loadAssignedSiteIds(db, actor) {
  if (actor.role !== 'crew') return new Set();
  const rows = await assignedSiteIds(db, actor).execute();
  return new Set(rows.map(({ siteId }) => siteId));
}

/** The part of a site that the actor may read. Crew get its notes only through a team or an assigned visit. */
export function siteView(actor, site, assigned) {
  if (actor.isOffice) return site;
  const view = pick(site, FIELDS[actor.role]);
  const mayReadNotes = actor.role === 'crew' && (actor.teamSiteIds.has(site.id) || assigned.has(site.id));
  return mayReadNotes ? { ...view, notes: site.notes } : view;
}
