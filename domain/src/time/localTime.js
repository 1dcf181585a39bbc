// Local times from a list of UTC offsets, `[{from, minutes}]` in order. The server works the list out
// (see zones.js), because the phone's JavaScript engine cannot be trusted with named time zones.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const millis = (instant) => new Date(instant).getTime();

/** The ISO instant that comes `ms` after this one. */
export const instantAfter = (instant, ms) => new Date(millis(instant) + ms).toISOString();

export function offsetAt(offsets, instant) {
  const time = millis(instant);
  return (offsets.findLast(({ from }) => millis(from) <= time) ?? offsets[0]).minutes;
}

const wallClock = (instant, offsets) => instantAfter(instant, offsetAt(offsets, instant) * MINUTE);

/** `2027-01-06` */
export const localDate = (instant, offsets) => wallClock(instant, offsets).slice(0, 10);

/** `14:05`, or `14:05:09` */
export const localTime = (instant, offsets, { seconds = false } = {}) =>
  wallClock(instant, offsets).slice(11, seconds ? 19 : 16);

/** `UTC-06:00` */
export function offsetLabel(instant, offsets) {
  const minutes = offsetAt(offsets, instant);
  const hoursAndMinutes = new Date(Math.abs(minutes) * MINUTE).toISOString().slice(11, 16);
  return `UTC${minutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

export const addDaysToDate = (date, days) => instantAfter(date, days * DAY).slice(0, 10);

const DATE_STYLES = {
  dayName: { weekday: 'short' },
  month: { month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
};
const formatters = new Map();

/** A `YYYY-MM-DD` date in words, such as `Jan 6, 2027`. */
export function formatDate(date, language, style = 'medium') {
  const key = `${language} ${style}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' }));
  }
  return formatters.get(key).format(new Date(date));
}

/** `1 h 05 min`, which reads alike in English and Spanish. */
export function formatDuration(minutes) {
  const whole = Math.max(0, Math.round(minutes));
  return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')} min`;
}
