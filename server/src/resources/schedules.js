import { schedulePatchSchema, scheduleQuerySchema, scheduleSchema } from '@proof/domain/schemas/schedule';
import {
  changeSchedule,
  createSchedule,
  deleteSchedule,
  listSchedules,
  readSchedule,
} from '../model/schedules/schedules.js';

export const routes = [
  {
    method: 'GET',
    url: '/schedules',
    access: 'office',
    summary: 'List schedules',
    query: scheduleQuerySchema,
    handler: ({ deps, actor, query }) => listSchedules(deps, actor, query),
  },
  {
    method: 'POST',
    url: '/schedules',
    access: 'office',
    summary: 'Create a schedule and its visits for 60 days',
    body: scheduleSchema,
    status: 201,
    handler: ({ deps, actor, body }) => createSchedule(deps, actor, body),
  },
  {
    method: 'GET',
    url: '/schedules/:id',
    access: 'office',
    summary: 'Read a schedule',
    handler: ({ deps, actor, params }) => readSchedule(deps, actor, params.id),
  },
  {
    method: 'PATCH',
    url: '/schedules/:id',
    access: 'office',
    summary: 'Change a schedule and its future, unstarted visits',
    body: schedulePatchSchema,
    handler: ({ deps, actor, params, body }) => changeSchedule(deps, actor, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/schedules/:id',
    access: 'office',
    summary: 'End a schedule and take back its future, unstarted visits',
    handler: ({ deps, actor, params }) => deleteSchedule(deps, actor, params.id),
  },
];
