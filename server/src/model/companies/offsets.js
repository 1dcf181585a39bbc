import { offsetsAround } from '@proof/domain/time/zones';

const DAYS_EITHER_WAY = 400;

/** The UTC offsets of a zone, far enough ahead for a phone that keeps its copy a long time. */
export const offsetsOf = (timeZone, now) => offsetsAround(timeZone, now, DAYS_EITHER_WAY);
