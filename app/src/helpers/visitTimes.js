import { formatDate, localDate, localTime, offsetAt, offsetLabel } from '@proof/domain/time/localTime';

// Times are the site's. They name their zone only when the reader's own clock says something else.
function inZone(text, instant, offsets) {
  const readersOwn = offsetAt(offsets, instant) === -new Date(instant).getTimezoneOffset();
  return readersOwn ? text : `${text} (${offsetLabel(instant, offsets)})`;
}

/** `Jan 6, 2027, 14:05` */
export function momentText(instant, offsets, language) {
  const text = `${formatDate(localDate(instant, offsets), language)}, ${localTime(instant, offsets)}`;
  return inZone(text, instant, offsets);
}

/** When a visit is due, or once it has started, when it began and ended. */
export function hoursText({ scheduledAt, checkIn, checkOut, site: { offsets } }) {
  const start = checkIn?.at ?? scheduledAt;
  if (!start) return '';
  const times = [start, checkOut?.at].filter(Boolean).map((instant) => localTime(instant, offsets));
  return inZone(times.join('–'), start, offsets);
}
