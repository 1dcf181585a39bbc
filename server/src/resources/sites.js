import { record, text } from '@proof/domain/schemas/fields';
import { anyNewSite, geocodeRequest, siteChanges, siteFilters } from '@proof/domain/schemas/site';
import { collection } from '../http/collection.js';
import { geocode } from '../model/sites/geocode.js';
import { readOfflineCopy } from '../model/sites/offlineCopy.js';
import { listSites, readSite } from '../model/sites/readSites.js';
import { changeSite, createSite, deleteSite } from '../model/sites/sites.js';

export const routes = [
  ...collection('/sites', ['a site', 'sites'], {
    list: { access: 'member', query: siteFilters, act: listSites },
    read: { access: 'member', act: readSite },
    change: { access: 'office', body: siteChanges, act: changeSite },
    remove: { access: 'office', act: deleteSite },
  }),
  {
    method: 'POST',
    url: '/sites',
    summary: 'Create a site. Crew may give only its id, name and position',
    access: 'handIn',
    body: anyNewSite,
    status: 201,
    handler: ({ deps, actor, body }) => createSite(deps, actor, body),
  },
  {
    method: 'GET',
    url: '/offline-copy',
    summary: 'The sites and templates that a phone keeps, or their changes since its last copy',
    access: 'staff',
    query: record({ since: text(100) }),
    options: { compress: {} },
    handler: ({ deps, actor, query }) => readOfflineCopy(deps, actor, query.since),
  },
  {
    method: 'POST',
    url: '/geocode',
    summary: 'Find the position of an address',
    access: 'office',
    body: geocodeRequest,
    handler: ({ deps, body }) => geocode(deps, body.address),
  },
];
