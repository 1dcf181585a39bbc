import { MINUTE } from '@proof/domain/time/localTime';
import { topUpSchedules } from '../model/schedules/topUp.js';

export const job = { name: 'scheduleTopUp', everyMs: 10 * MINUTE, run: topUpSchedules };
