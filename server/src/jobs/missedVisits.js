import { MINUTE } from '@proof/domain/time/localTime';
import { markMissedVisits } from '../model/visits/missed.js';

export const job = { name: 'missedVisits', everyMs: 5 * MINUTE, run: markMissedVisits };
