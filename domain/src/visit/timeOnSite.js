import { MINUTE, formatDuration, millis } from '../time/localTime.js';
import { minutesOnSite } from './state.js';

const clockMinute = ({ at }) => Math.floor(millis(at) / MINUTE);

/** Times are shown without their seconds, so this drops them too, and a reader's own subtraction agrees with it. */
export const timeOnSiteText = (stay) =>
  minutesOnSite(stay) === null ? null : formatDuration(clockMinute(stay.checkOut) - clockMinute(stay.checkIn));
