import { scheduleChanges, scheduleFilters, newSchedule } from '@proof/domain/schemas/schedule';
import { collection } from '../http/collection.js';
import {
  changeSchedule,
  createSchedule,
  deleteSchedule,
  listSchedules,
  readSchedule,
} from '../model/schedules/schedules.js';

export const routes = collection('/schedules', ['a schedule', 'schedules'], {
  list: { access: 'office', query: scheduleFilters, act: listSchedules },
  read: { access: 'office', act: readSchedule },
  create: { access: 'office', body: newSchedule, act: createSchedule },
  change: { access: 'office', body: scheduleChanges, act: changeSchedule },
  remove: { access: 'office', act: deleteSchedule },
});
