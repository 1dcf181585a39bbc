import { setImmediate as nextTurn } from 'node:timers/promises';
import { inBatches, insertMany } from '../../db/batches.js';
import { newClientRow } from '../clients/clients.js';
import { newRecord, writeSetup } from '../setupRecords.js';
import { newSiteRow } from '../sites/siteRow.js';
import { saveSite } from '../sites/sites.js';
import { setLinks, TEAMS_OF_SITE } from '../teams/links.js';
import { addressFinder } from './addressFinder.js';
import { checkRows, nameKey, rowError } from './checkRows.js';
import { loadKnown, planRow } from './planRows.js';
import { readSheet } from './readSheet.js';

// Each batch is a transaction of its own, so a long import never holds up a crew's uploads for long.
// An import that is cut short is finished by sending the file again.
const ROWS_AT_ONCE = 250;

/** The names among these that no record has yet, each once and as it was first spelt. */
const unknownNames = (names, ids) => [
  ...new Map(
    names
      .filter((name) => !ids.has(nameKey(name)))
      .toReversed()
      .map((name) => [nameKey(name), name]),
  ).values(),
];

async function planBatch(db, actor, rows, context) {
  const known = await loadKnown(db, actor, rows);
  const plans = rows.map((row) => ({ row, ...planRow(known, row, context) }));
  const accepted = plans.filter(({ outcome }) => outcome);
  return {
    known,
    plans,
    newClients: unknownNames(
      accepted.map(({ row }) => row.client),
      known.clientIds,
    ),
    newTeams: unknownNames(
      accepted.flatMap(({ teamNames }) => teamNames ?? []),
      known.teamIds,
    ),
  };
}

async function insertNamed(trx, table, rows, ids) {
  await insertMany(trx, table, rows);
  for (const { id, name } of rows) ids.set(nameKey(name), id);
}

async function storeBatch(deps, trx, seq, actor, { known, plans, newClients, newTeams }) {
  const { companyId } = actor;
  await insertNamed(
    trx,
    'clients',
    newClients.map((name) => newClientRow(deps, companyId, { name })),
    known.clientIds,
  );
  await insertNamed(
    trx,
    'teams',
    newTeams.map((name) => newRecord(deps, companyId, { name })),
    known.teamIds,
  );

  const [sites, links] = [[], []];
  for (const { outcome, row, stored, changes, teamNames } of plans) {
    const teamIds = [...new Set(teamNames?.map((name) => known.teamIds.get(nameKey(name))))];
    if (outcome === 'created') {
      const site = newSiteRow(deps, actor, seq, {
        ...changes,
        name: row.name,
        clientId: known.clientIds.get(nameKey(row.client)),
      });
      sites.push(site);
      links.push(...teamIds.map((teamId) => ({ teamId, siteId: site.id })));
    } else if (outcome === 'updated') {
      await saveSite(deps, trx, seq, stored, changes);
      if (teamNames) await setLinks(trx, TEAMS_OF_SITE, stored.id, teamIds);
    }
  }
  await insertMany(trx, 'sites', sites);
  await insertMany(trx, 'teamSites', links);
}

async function importBatch(deps, actor, rows, finder, dryRun) {
  const context = { places: finder.places, now: deps.clock.now() };
  let preview = await planBatch(deps.db.read, actor, rows, context);
  const addresses = preview.plans.flatMap(({ toLocate }) => toLocate ?? []);
  if (addresses.length > 0) {
    await finder.find(addresses);
    preview = await planBatch(deps.db.read, actor, rows, context);
  }
  if (dryRun || !preview.plans.some(({ outcome }) => outcome && outcome !== 'unchanged')) return nextTurn(preview);

  // Planned again under the company's lock, since someone else may be importing the same file.
  return writeSetup(deps, actor.companyId, async (trx, seq) => {
    const batch = await planBatch(trx, actor, rows, context);
    await storeBatch(deps, trx, seq, actor, batch);
    return batch;
  });
}

/** Creates and updates sites from a CSV file. A row with an error is reported and skipped, and the rest go in. */
export async function importSites(deps, actor, bytes, { dryRun }) {
  const { sites, errors } = await checkRows(await readSheet(bytes));
  const finder = addressFinder(deps);
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const [newClients, newTeams] = [[], []];

  for (const rows of inBatches(sites, ROWS_AT_ONCE)) {
    const batch = await importBatch(deps, actor, rows, finder, dryRun);
    newClients.push(...batch.newClients);
    newTeams.push(...batch.newTeams);
    for (const { outcome, error, row } of batch.plans) {
      if (outcome) counts[outcome] += 1;
      else errors.push(error ?? rowError(row.row, { code: 'not_looked_up' }, 'address'));
    }
  }
  return {
    ...counts,
    errors: errors.sort((a, b) => a.row - b.row),
    newClients: unknownNames(newClients, new Map()).sort(),
    newTeams: unknownNames(newTeams, new Map()).sort(),
  };
}
