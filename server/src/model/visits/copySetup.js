// A visit carries its own copy of its site, client, checklist and crew. Until check-in the copy follows the setup.
import { localDate } from '@proof/domain/time/localTime';
import { offsetsAround } from '@proof/domain/time/zones';
import { siteFields, templateFields } from '@proof/domain/visit/newVisit';
import { visitTime } from '@proof/domain/visit/state';

export const zoneOf = async (setup, site) => site.timeZone ?? (await setup.company()).timeZone;

export const withClient = async (setup, visit, clientId) => ({
  ...visit,
  clientId,
  clientName: (await setup.client(clientId))?.name ?? null,
});

export async function withSite(setup, visit, siteId = visit.siteId, around = visitTime(visit)) {
  const site = await setup.site(siteId);
  const timeZone = await zoneOf(setup, site);
  const offsets = offsetsAround(timeZone, around);
  const copy = siteFields({ ...site, timeZone, offsets });
  const placed = { ...visit, ...copy, site: { ...copy.site, notes: site.notes }, date: localDate(around, offsets) };
  return withClient(setup, placed, site.clientId);
}

export const withChecklistOf = (visit, template) => ({ ...visit, ...templateFields(template) });

export async function withTemplate(setup, visit, templateId = visit.templateId) {
  const template = await setup.template(templateId);
  return withChecklistOf(visit, template?.deletedAt ? null : template);
}

export async function withCrew(setup, visit, { crewIds = visit.assignedIds, teamIds = visit.teamIds } = {}) {
  // A team's member stays off the visit for as long as their stand-in is named on it.
  const isCovered = (id) => !crewIds.includes(id) && crewIds.includes(visit.internal.standIns?.[id]);
  const crew = (await setup.crew(crewIds, teamIds)).filter(({ id }) => !isCovered(id));
  return { ...visit, assignedIds: crewIds, teamIds, crewIds: crew.map(({ id }) => id), crew };
}

/** Gives a visit all of a plan: `{siteId, scheduledAt, templateId, crewIds, teamIds}`. */
export async function withPlan(setup, visit, plan) {
  const placed = await withSite(setup, { ...visit, scheduledAt: plan.scheduledAt }, plan.siteId);
  return withCrew(setup, await withTemplate(setup, placed, plan.templateId ?? null), plan);
}
