import { notFound } from '../../access/lookup.js';
import { visibleSites } from '../../access/setup.js';
import { invalid } from '../../errors.js';
import { withChecklistOf, withCrew, withSite } from './copySetup.js';
import { draftVisit, withInternal } from './store.js';

const isInPicker = (trx, actor, site) =>
  visibleSites(trx, actor).select('sites.id').where('sites.id', '=', site.id).executeTakeFirst();

/** The unstarted visit behind a Quick Check-In. Its site and template may have been deleted since the phone saw them. */
export async function draftQuickVisit(trx, setup, actor, id, { siteId, templateId = null, checkIn, seen }, now) {
  if (!siteId) throw invalid({ siteId: { code: 'required' } });
  if (!checkIn) throw invalid({ checkIn: { code: 'required' } });
  const site = await setup.site(siteId);
  if (!site) throw notFound('siteId');
  const template = await setup.template(templateId);
  if (templateId && !template) throw notFound('templateId');

  const offeredToAll = actor.isOffice ? actor.wholeCompany : actor.company.crewSeeAllSites;
  const mayStart = actor.active && (site.deletedAt ? offeredToAll : await isInPicker(trx, actor, site));
  // Only a phone that once had the site can have lost it.
  if (!mayStart && actor.active && !site.deletedAt && seen?.siteId !== siteId) throw notFound('siteId');

  // Any earlier version of the site or template may be the one on the phone.
  const blank = draftVisit({ id, companyId: actor.companyId, createdBy: actor.userId, now }, 0);
  const own = withInternal({ ...blank, adHoc: true, assignedIds: [actor.userId] }, { quickBy: actor.userId });
  const visit = withChecklistOf(await withSite(setup, own, siteId, checkIn.at), template);
  if (mayStart) return withCrew(setup, visit);
  // It exists only to hold the work until a manager decides, and nobody else sees it.
  const parked = { ...(await withSite(setup, visit)), state: 'cancelled', cancelledAt: now.toISOString() };
  return withInternal(parked, { formerCrewIds: [actor.userId] });
}
