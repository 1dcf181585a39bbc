import { dashboardFilters } from '@proof/domain/schemas/visit';
import { readAttention } from '../model/overview/attention.js';
import { readDashboard } from '../model/overview/dashboard.js';

export const routes = [
  {
    method: 'GET',
    url: '/dashboard',
    access: 'office',
    summary: 'Figures for a range of days',
    query: dashboardFilters,
    handler: ({ deps, actor, query }) => readDashboard(deps, actor, query),
  },
  {
    method: 'GET',
    url: '/attention',
    access: 'office',
    summary: 'Visits and sites that wait for a manager',
    handler: ({ deps, actor }) => readAttention(deps, actor),
  },
];
