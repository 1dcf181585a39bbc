// Who sees and who manages which visits and schedules, for one record and as SQL.
import { CLIENT_VISIBLE_STATES, clientView, isClientFlag } from '@proof/domain/visit/clientView';
import { visiblePhotos } from '@proof/domain/visit/visitPhotos';
import { expressionBuilder } from 'kysely';
import { listsAny, oneOf } from '../db/conditions.js';
import { markShelfOf } from '../db/visitShelves.js';

const eb = expressionBuilder();

/** A person's reach over visits as plain data, so that it can be stored. */
export function scopeOf(actor) {
  const { companyId, userId } = actor;
  if (actor.wholeCompany) return { kind: 'company', companyId };
  if (actor.role === 'client') return { kind: 'client', companyId, clientId: actor.clientId, siteIds: actor.siteIds };
  if (!actor.isOffice) return { kind: 'crew', companyId, userId };
  return { kind: 'teams', companyId, userId, teamIds: actor.managesTeamIds, siteIds: [...actor.teamSiteIds] };
}

const managedBy = ({ siteIds, teamIds }, table) =>
  eb.or([oneOf(`${table}.siteId`, siteIds), listsAny(`${table}.teamIds`, teamIds)]);

const REACH = {
  company: () => [],
  crew: ({ userId }, table) => [listsAny(`${table}.crewIds`, [userId])],
  teams: (scope, table) => [eb.or([managedBy(scope, table), listsAny(`${table}.crewIds`, [scope.userId])])],
  client: ({ clientId, siteIds }, table) => [
    eb(`${table}.clientId`, '=', clientId),
    oneOf(`${table}.state`, CLIENT_VISIBLE_STATES),
    ...(siteIds ? [oneOf(`${table}.siteId`, siteIds)] : []),
  ],
};

/** Conditions on a table of visit facts. */
export const withinScope = (scope, table) => [
  eb(`${table}.companyId`, '=', scope.companyId),
  eb(`${table}.state`, '!=', 'withdrawn'),
  ...REACH[scope.kind](scope, table),
];

/** A filter must not give away a flag that the visit itself would not show. */
export function mayFilterByFlag(scope, flag) {
  if (scope.kind === 'client') return isClientFlag(flag);
  return scope.kind !== 'crew' || flag !== 'held';
}

export const managesVisit = (actor, { companyId, siteId, teamIds }) =>
  actor.active &&
  actor.companyId === companyId &&
  actor.isOffice &&
  (actor.wholeCompany || actor.teamSiteIds.has(siteId) || actor.managesTeamIds.some((id) => teamIds.includes(id)));

export function readsVisit(actor, visit) {
  if (!actor.active || actor.companyId !== visit.companyId || visit.internal.withdrawn) return false;
  if (actor.role !== 'client') return managesVisit(actor, visit) || visit.crewIds.includes(actor.userId);
  return (
    visit.clientId === actor.clientId &&
    CLIENT_VISIBLE_STATES.includes(visit.state) &&
    (actor.siteIds?.includes(visit.siteId) ?? true)
  );
}

/** Which of the VIEWS this person gets. Starting a Quick Check-In does not unlock a site's notes. */
export function viewNameFor(actor, visit) {
  if (actor.role === 'client') return 'client';
  if (managesVisit(actor, visit)) return 'office';
  const assigned = visit.internal.quickBy !== actor.userId && visit.crewIds.includes(actor.userId);
  return assigned || actor.teamSiteIds.has(visit.siteId) ? 'crew' : 'crewWithoutNotes';
}

const officeView = (visit) => ({ ...visit, internal: undefined });

const crewView = (visit) => ({
  ...officeView(visit),
  photos: visiblePhotos(visit),
  flags: visit.flags.filter((flag) => flag !== 'held'),
  heldCount: undefined,
  reportError: undefined,
});

export const VIEWS = {
  office: officeView,
  crew: crewView,
  crewWithoutNotes: (visit) => ({ ...crewView(visit), site: { ...visit.site, notes: undefined } }),
  client: clientView,
};

export const viewOf = (actor, visit) => VIEWS[viewNameFor(actor, visit)](visit);

/** Sites of the open visits that a person was given, which leaves out their own Quick Check-Ins. */
export const assignedSiteIds = (db, { userId }) =>
  db
    .selectFrom('visitShelves')
    .crossJoin('visits')
    .select('visits.siteId')
    .whereRef('visits.id', '=', 'visitShelves.id')
    .where('visitShelves.shelf', 'in', [markShelfOf(userId, 'scheduled'), markShelfOf(userId, 'in_progress')])
    .where(eb.or([eb('visits.quickBy', 'is', null), eb('visits.quickBy', '!=', userId)]));

export function visibleSchedules(db, actor) {
  const live = db
    .selectFrom('schedules')
    .where('schedules.companyId', '=', actor.companyId)
    .where('schedules.deletedAt', 'is', null);
  return actor.wholeCompany ? live : live.where(managedBy(scopeOf(actor), 'schedules'));
}
