import { bulkChange, reopenRequest, standInRequest, visitFilters, visitWrite } from '@proof/domain/schemas/visit';
import { viewOf } from '../access/visits.js';
import { deviceTimeOf } from '../http/deviceTime.js';
import { wakeReports } from '../model/reports/followVisit.js';
import { visitsSince } from '../model/since/visitsSince.js';
import { changeVisits } from '../model/visits/bulkChange.js';
import { dismissHeldWork, releaseHeldWork } from '../model/visits/decideHeldWork.js';
import { readableVisit } from '../model/visits/findVisit.js';
import { handOverVisits } from '../model/visits/handOver.js';
import { listHeldWork } from '../model/visits/heldWork.js';
import { listVisits } from '../model/visits/listVisits.js';
import { storeDueMisses } from '../model/visits/missed.js';
import { putVisit } from '../model/visits/putVisit.js';
import { reopenVisit } from '../model/visits/reopenVisit.js';

function thenReports(deps, visit) {
  wakeReports(deps, visit);
  return visit;
}

export const routes = [
  {
    method: 'GET',
    url: '/visits',
    access: 'member',
    summary: 'List visits, or what changed since a cursor',
    query: visitFilters,
    async handler({ deps, actor, query, reply }) {
      const json = await (query.since === undefined ? listVisits : visitsSince)(deps, actor, query);
      reply.type('application/json; charset=utf-8');
      return json;
    },
  },
  {
    method: 'GET',
    url: '/visits/:id',
    access: 'member',
    summary: 'Read a visit',
    async handler({ deps, actor, params }) {
      await storeDueMisses(deps, actor);
      return viewOf(actor, await readableVisit(deps.db.read, actor, params.id));
    },
  },
  {
    method: 'PUT',
    url: '/visits/:id',
    access: 'handIn',
    summary: 'Plan a visit, or merge field work into it',
    body: visitWrite,
    async handler({ deps, actor, params, body, request }) {
      const answer = await putVisit(deps, actor, params.id, body, deviceTimeOf(request));

      return thenReports(deps, answer);
    },
  },
  {
    method: 'POST',
    url: '/visits/bulk',
    access: 'office',
    summary: 'Reassign, move or cancel many visits, or give them a stand-in',
    body: bulkChange,
    handler: ({ deps, actor, body }) => changeVisits(deps, actor, body),
  },
  {
    method: 'POST',
    url: '/visits/hand-over',
    access: 'wholeCompany',
    summary: 'Give someone else every unstarted visit that names a person',
    body: standInRequest,
    handler: ({ deps, actor, body }) => handOverVisits(deps, actor, body),
  },
  {
    method: 'POST',
    url: '/visits/:id/reopen',
    access: 'office',
    summary: 'Make a new ad-hoc visit for a missed or unfinished one',
    body: reopenRequest,
    status: 201,
    handler: ({ deps, actor, params, body }) => reopenVisit(deps, actor, params.id, body),
  },
  {
    method: 'GET',
    url: '/visits/:id/held',
    access: 'office',
    summary: 'List the work that was kept aside',
    handler: ({ deps, actor, params }) => listHeldWork(deps, actor, params.id),
  },
  {
    method: 'POST',
    url: '/visits/:id/release',
    access: 'office',
    summary: 'Let held work into the visit',
    handler: async ({ deps, actor, params }) => thenReports(deps, await releaseHeldWork(deps, actor, params.id)),
  },
  {
    method: 'POST',
    url: '/visits/:id/dismiss',
    access: 'office',
    summary: 'Leave held work out of the visit',
    handler: ({ deps, actor, params }) => dismissHeldWork(deps, actor, params.id),
  },
];
