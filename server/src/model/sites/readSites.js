import { distanceM } from '@proof/domain/geo/distance';
import { readPosition } from '@proof/domain/schemas/site';
import { sql } from 'kysely';
import { findIn } from '../../access/lookup.js';
import { knowsTeam, sitesOfTeams, visibleSites } from '../../access/setup.js';
import { loadAssignedSiteIds, siteView } from '../../access/siteView.js';
import { inBatches } from '../../db/batches.js';
import { readPage } from '../../db/paging.js';
import { whereWordsOccur } from '../../db/search.js';
import { offsetsOf } from '../companies/offsets.js';
import { loadLinks, TEAMS_OF_SITE } from '../teams/links.js';
import { unitVector } from './siteRow.js';

async function clientNamesOf(db, sites) {
  const names = new Map();
  for (const batch of inBatches([...new Set(sites.flatMap(({ clientId }) => clientId ?? []))])) {
    const clients = await db.selectFrom('clients').select(['id', 'name']).where('id', 'in', batch).execute();
    for (const { id, name } of clients) names.set(id, name);
  }
  return names;
}

/** Site rows as the actor may read them. `assigned` holds the sites whose notes a crew member's visits unlock. */
export async function presentSites({ clock }, db, actor, rows, assigned) {
  const clientNames = await clientNamesOf(db, actor.role === 'crew' ? [] : rows);
  const teams = await loadLinks(db, TEAMS_OF_SITE, actor.isOffice ? rows.map(({ id }) => id) : []);
  const zones = new Set(rows.flatMap(({ timeZone }) => timeZone ?? []));
  const offsets = new Map([...zones].map((zone) => [zone, offsetsOf(zone, clock.now())]));

  return rows.map((row) => {
    const { id, companyId, clientId, name, address, lat, lng, radiusM, notes, timeZone, createdBy, createdAt } = row;
    const stored = { id, companyId, clientId, name, address, lat, lng, radiusM, notes, timeZone, createdBy, createdAt };
    const site = Object.assign(stored, {
      clientName: clientNames.get(clientId) ?? null,
      offsets: offsets.get(timeZone),
      teamIds: teams.get(id)?.filter((teamId) => knowsTeam(actor, teamId)),
      selfLocated: row.selfLocated === 1,
      version: row.version,
    });
    return siteView(actor, site, assigned);
  });
}

export const presentSite = async (deps, db, actor, row) =>
  (await presentSites(deps, db, actor, [row], await loadAssignedSiteIds(db, actor)))[0];

export const readSite = async (deps, actor, id) =>
  presentSite(deps, deps.db.read, actor, await findIn(visibleSites(deps.db.read, actor), id));

function filteredSites(db, actor, { q, clientId, teamId }) {
  let sites = whereWordsOccur(visibleSites(db, actor).selectAll(), 'searchText', q);
  // Crew are not told whose site is whose, so this filter must not tell them either.
  if (clientId) sites = sites.where('clientId', '=', actor.role === 'crew' ? '' : clientId);
  if (teamId) sites = sites.where('id', 'in', sitesOfTeams(db, knowsTeam(actor, teamId) ? [teamId] : []));
  return sites;
}

function readNearest(db, sites, position, query) {
  const squares = Object.entries(unitVector(position)).map(
    ([axis, value]) => sql`(${sql.ref(axis)} - ${value}) * (${sql.ref(axis)} - ${value})`,
  );
  const measured = sites.select(sql`${sql.join(squares, sql` + `)}`.as('gap'));
  return readPage(db.selectFrom(measured.as('measured')).selectAll(), query, { by: ['gap', 'id'], floats: ['gap'] });
}

export async function listSites(deps, actor, query) {
  const db = deps.db.read;
  const sites = filteredSites(db, actor, query);
  const position = query.near && readPosition(query.near);
  const page = await (position
    ? readNearest(db, sites, position, query)
    : readPage(sites, query, { by: ['sortName', 'id'] }));
  const items = await presentSites(deps, db, actor, page.items, await loadAssignedSiteIds(db, actor));
  if (position) for (const site of items) site.distanceM = Math.round(distanceM(position, site));
  return { items, next: page.next };
}
