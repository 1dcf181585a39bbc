import { DAY, HOUR, millis } from '@proof/domain/time/localTime';
import { visitTime } from '@proof/domain/visit/state';
import { visibleSites } from '../../access/setup.js';
import { managesVisit, scopeOf, viewOf } from '../../access/visits.js';
import { findRows } from '../visits/findRows.js';
import { storeDueMisses } from '../visits/missed.js';
import { loadVisits } from '../visits/store.js';

const MOST_OF_A_KIND = 200;

/** `holds` is given the visit and the present time in milliseconds. */
const KINDS = [
  { kind: 'held', filters: { mark: 'held' }, direction: 'desc' },
  {
    kind: 'unfinished',
    filters: { mark: 'to_redo' },
    direction: 'desc',
    holds: (visit, now) => now - millis(visitTime(visit)) <= 14 * DAY,
  },
  {
    kind: 'open_too_long',
    filters: { state: 'in_progress' },
    holds: (visit, now) => now - millis(visit.checkIn.at) > 12 * HOUR,
  },
  { kind: 'report_failed', filters: { mark: 'report_failed' }, direction: 'desc' },
  {
    kind: 'unassigned',
    filters: { mark: 'unassigned' },
    holds: (visit, now) => millis(visitTime(visit)) - now <= 7 * DAY,
  },
];

async function visitsOfKind(deps, actor, { kind, filters, direction, holds = () => true }) {
  const rows = await findRows(deps.db.read, { scope: scopeOf(actor), filters }, { direction, limit: MOST_OF_A_KIND });
  return (
    await loadVisits(
      deps.db.read,
      rows.map(({ id }) => id),
    )
  )
    .filter((visit) => managesVisit(actor, visit) && holds(visit, millis(deps.clock.now())))
    .map((visit) => ({ kind, visit: viewOf(actor, visit) }));
}

async function sitesWithoutClient(deps, actor) {
  const sites = await visibleSites(deps.db.read, actor)
    .select(['id', 'name', 'address', 'lat', 'lng', 'createdBy', 'createdAt'].map((column) => `sites.${column}`))
    .where('sites.clientId', 'is', null)
    .orderBy('sites.createdAt', 'desc')
    .limit(MOST_OF_A_KIND)
    .execute();
  return sites.map((site) => ({ kind: 'site_without_client', site }));
}

export async function readAttention(deps, actor) {
  await storeDueMisses(deps, actor);
  const groups = await Promise.all([
    ...KINDS.map((kind) => visitsOfKind(deps, actor, kind)),
    sitesWithoutClient(deps, actor),
  ]);
  return { items: groups.flat(), next: null };
}
