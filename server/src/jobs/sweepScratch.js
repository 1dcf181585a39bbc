import { HOUR } from '@proof/domain/time/localTime';
import { sweepScratch } from '../external/media/scratch.js';

export const job = { name: 'sweepScratch', everyMs: HOUR, run: ({ config }) => sweepScratch(config) };
