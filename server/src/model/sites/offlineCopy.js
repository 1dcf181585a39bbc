import { hash } from 'node:crypto';
import { visibleSites, visibleTemplates } from '../../access/setup.js';
import { loadAssignedSiteIds } from '../../access/siteView.js';
import { presentTemplate } from '../templates/templates.js';
import { presentSites } from './readSites.js';

// Notes that a visit unlocks travel with that visit, so that a copy need not change as visits come and go.
const NO_VISITS = new Set();

/** A digest of everything, short of a site's own row, that decides which sites a copy holds and how they read. */
async function scopeDigest({ db, clock }, actor) {
  const assigned = actor.company.crewSeeAllSites ? [] : [...(await loadAssignedSiteIds(db.read, actor))].sort();
  // The offsets of time zones reach over a year ahead, so a fresh copy each year keeps them true.
  const year = clock.now().getUTCFullYear();
  return hash('sha256', [actor.scopeKey, actor.company.restoredAt, year, assigned].join()).slice(0, 16);
}

// The ids of sites that were never in the copy are not the actor's to know.
async function removedSiteIds(db, actor, version, keptIds) {
  const changed = await db
    .selectFrom('sites')
    .select(['id', 'createdBy'])
    .where('companyId', '=', actor.companyId)
    .where('version', '>', version)
    .execute();
  const seesAll = actor.wholeCompany || (actor.role === 'crew' && actor.company.crewSeeAllSites);
  return changed
    .filter(
      ({ id, createdBy }) => !keptIds.has(id) && (seesAll || actor.teamSiteIds.has(id) || createdBy === actor.userId),
    )
    .map(({ id }) => id);
}

async function templatesIfChanged(db, actor, version) {
  const changed = db.selectFrom('templates').select('id').where('companyId', '=', actor.companyId);
  if (version >= 0 && !(await changed.where('version', '>', version).limit(1).executeTakeFirst())) return null;
  return (await visibleTemplates(db, actor).selectAll().orderBy('sortName').execute()).map(presentTemplate);
}

/** The sites and templates that a phone keeps, or what has changed in them since the token of its last copy. */
export async function readOfflineCopy(deps, actor, token = '') {
  const db = deps.db.read;
  const scope = await scopeDigest(deps, actor);
  const since = `${scope}.${actor.setupSeq}`;
  if (token === since) return { since, full: false, sites: [], removedSiteIds: [], templates: null };

  const [, heldScope, heldVersion] = /^(\w+)\.(\d{1,9})$/.exec(token) ?? [];
  const full = heldScope !== scope || Number(heldVersion) > actor.setupSeq;
  const version = full ? -1 : Number(heldVersion);
  const rows = await visibleSites(db, actor).selectAll().where('version', '>', version).execute();
  return {
    since,
    full,
    sites: await presentSites(deps, db, actor, rows, NO_VISITS),
    removedSiteIds: full ? [] : await removedSiteIds(db, actor, version, new Set(rows.map(({ id }) => id))),
    templates: await templatesIfChanged(db, actor, version),
  };
}
