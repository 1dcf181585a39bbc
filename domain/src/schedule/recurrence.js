import { SCHEDULE_HORIZON_DAYS } from '../limits.js';
import { addDaysToDate, localDate } from '../time/localTime.js';
import { offsetsAround } from '../time/zones.js';

const dayOfMonth = (date) => Number(date.slice(8));
const isLastOfMonth = (date) => dayOfMonth(addDaysToDate(date, 1)) === 1;

const FALLS_ON = {
  none: (schedule, date) => date === schedule.startDate,
  daily: () => true,
  weekly: (schedule, date) => schedule.weekdays.includes(new Date(date).getUTCDay()),
  monthly: ({ startDate }, date) =>
    dayOfMonth(date) === dayOfMonth(startDate) || (dayOfMonth(date) < dayOfMonth(startDate) && isLastOfMonth(date)),
};

export const fallsOn = (schedule, date) =>
  date >= schedule.startDate && date <= (schedule.endDate ?? date) && FALLS_ON[schedule.repeat](schedule, date);

/** The days that have visits: today and the next 59, by the site's calendar. */
export function horizon(now, timeZone) {
  const from = localDate(now, offsetsAround(timeZone, now, 1));
  return { from, to: addDaysToDate(from, SCHEDULE_HORIZON_DAYS - 1) };
}

/** A schedule's dates between two dates, both included. */
export function datesOf(schedule, { from, to }) {
  const dates = [];
  for (let date = from; date <= to; date = addDaysToDate(date, 1)) {
    if (fallsOn(schedule, date)) dates.push(date);
  }
  return dates;
}
