import { typingSlip } from '@proof/domain/geo/typingSlip';
import { fold } from '@proof/domain/text/fold';
import { offsetIn } from '@proof/domain/time/zones';
import { visibleClients, visibleSites, visibleTeams } from '../../access/setup.js';
import { inBatches } from '../../db/batches.js';
import { sortNameOf } from '../setupRecords.js';
import { loadLinks, TEAMS_OF_SITE } from '../teams/links.js';
import { nameKey, rowError, siteKey } from './checkRows.js';

const FIELDS = ['address', 'lat', 'lng', 'radiusM', 'notes', 'timeZone'];

async function rowsNamed(select, names) {
  const rows = [];
  for (const batch of inBatches([...new Set(names.map(sortNameOf))])) {
    rows.push(...(await select.selectAll().where('sortName', 'in', batch).execute()));
  }
  return rows;
}

// Where two records share a name, the older one is meant.
const idsByName = (rows) =>
  new Map(rows.toSorted((a, b) => b.createdAt.localeCompare(a.createdAt)).map(({ id, name }) => [nameKey(name), id]));

const splitTeams = (cell) =>
  cell
    .split(/[;|]/)
    .map((name) => name.trim())
    .filter(Boolean);

/** What is already stored under the names that these rows use. */
export async function loadKnown(db, actor, rows) {
  const clients = await rowsNamed(
    visibleClients(db, actor),
    rows.map(({ client }) => client),
  );
  const teams = await rowsNamed(
    visibleTeams(db, actor),
    rows.flatMap(({ team }) => (team ? [team, ...splitTeams(team)] : [])),
  );
  const clientNames = new Map(clients.map(({ id, name }) => [id, name]));
  const candidates = await rowsNamed(
    visibleSites(db, actor),
    rows.map(({ name }) => name),
  );
  const stored = candidates.filter(({ clientId }) => clientNames.has(clientId));
  const sites = new Map();
  for (const site of stored) {
    const key = siteKey(clientNames.get(site.clientId), site.name);
    sites.set(key, [...(sites.get(key) ?? []), site]);
  }
  const teamsOfSites = await loadLinks(
    db,
    TEAMS_OF_SITE,
    stored.map(({ id }) => id),
  );
  const { timeZone } = actor.company;
  return { clientIds: idsByName(clients), teamIds: idsByName(teams), sites, teamsOfSites, timeZone };
}

/** The teams that a row gives its site, or undefined if it leaves them as they are. */
function changedTeams(known, cell, stored) {
  if (!cell) return undefined;
  const names = known.teamIds.has(nameKey(cell)) ? [cell] : splitTeams(cell);
  const wanted = new Set(names.map((name) => known.teamIds.get(nameKey(name))));
  const current = known.teamsOfSites.get(stored?.id) ?? [];
  return wanted.size === current.length && current.every((id) => wanted.has(id)) ? undefined : names;
}

/** Why a row's new position looks mistyped, if it does. */
function slipIn(row, stored, known, now) {
  if (row.lat === undefined || (row.lat === stored?.lat && row.lng === stored?.lng)) return null;
  return typingSlip(row, offsetIn(row.timeZone ?? stored?.timeZone ?? known.timeZone, now));
}

/**
 * What one row comes to: `{error}`, or `{outcome, row, stored, changes, teamNames}`. A blank cell changes nothing.
 * A row with no position takes it from `places`, and is `{toLocate}` until its address is there.
 */
export function planRow(known, row, { places, now }) {
  const sameAddress = (site) => row.address !== undefined && fold(site.address) === fold(row.address);
  const namesakes = known.sites.get(siteKey(row.client, row.name)) ?? [];
  const stored = namesakes.length > 1 ? namesakes.find(sameAddress) : namesakes[0];
  if (namesakes.length > 1 && !stored) return { error: rowError(row.row, { code: 'ambiguous_site' }) };
  if (!stored && !row.address) return { error: rowError(row.row, { code: 'required' }, 'address') };
  const slip = slipIn(row, stored, known, now);
  if (slip) return { error: rowError(row.row, { code: slip }, 'lng') };

  let wanted = row;
  if (row.lat === undefined && row.address && !(stored && sameAddress(stored))) {
    const place = places.get(row.address);
    if (!place) return { toLocate: row.address };
    if (place.problem) return { error: rowError(row.row, place.problem, 'address') };
    wanted = { ...row, lat: place.lat, lng: place.lng };
  }

  const changed = FIELDS.filter((field) => wanted[field] !== undefined && wanted[field] !== stored?.[field]);
  const changes = Object.fromEntries(changed.map((field) => [field, wanted[field]]));
  const teamNames = changedTeams(known, row.team, stored);
  const outcome = !stored ? 'created' : changed.length > 0 || teamNames ? 'updated' : 'unchanged';
  return { outcome, row, stored, changes, teamNames };
}
