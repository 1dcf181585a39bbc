// The two tables that tie teams to people and to sites, each of which can be read from either end.
import { inBatches, insertMany } from '../../db/batches.js';
import { afterTeamChange } from '../visits/followSetup.js';

export const MEMBERS_OF_TEAM = { table: 'teamMembers', from: 'teamId', to: 'userId' };
export const TEAMS_OF_USER = { table: 'teamMembers', from: 'userId', to: 'teamId' };
export const TEAMS_OF_SITE = { table: 'teamSites', from: 'siteId', to: 'teamId' };

// A deleted site keeps its links, so that its teams' managers keep its history. It is only left out of the list.
export const SITES_OF_TEAM = {
  table: 'teamSites',
  from: 'teamId',
  to: 'siteId',
  narrow: (links) => links.innerJoin('sites', 'sites.id', 'siteId').where('sites.deletedAt', 'is', null),
};

/** A map from each of the ids to the ids that it is linked to. */
export async function loadLinks(db, { table, from, to, narrow = (links) => links }, ids) {
  const linked = new Map(ids.map((id) => [id, []]));
  for (const batch of inBatches(ids)) {
    const rows = await narrow(db.selectFrom(table)).select([from, to]).where(from, 'in', batch).orderBy(to).execute();
    for (const row of rows) linked.get(row[from]).push(row[to]);
  }
  return linked;
}

export const linksOf = async (db, link, id) => (await loadLinks(db, link, [id])).get(id);

/** Makes `wantedIds` the whole of one record's links, and gives the ids that came or went. */
export async function setLinks(trx, link, id, wantedIds) {
  const { table, from, to } = link;
  const [current, wanted] = [new Set(await linksOf(trx, link, id)), new Set(wantedIds)];
  const gone = [...current].filter((other) => !wanted.has(other));
  const added = [...wanted].filter((other) => !current.has(other));
  for (const batch of inBatches(gone))
    await trx.deleteFrom(table).where(from, '=', id).where(to, 'in', batch).execute();
  await insertMany(
    trx,
    table,
    added.map((other) => ({ [from]: id, [to]: other })),
  );
  return [...gone, ...added];
}

/** Sets the teams of a person, and lets the visits of each team that changed follow. */
export async function setTeamsOfUser(deps, trx, seq, userId, teamIds) {
  for (const teamId of await setLinks(trx, TEAMS_OF_USER, userId, teamIds))
    await afterTeamChange(deps, trx, seq, { teamId });
}
