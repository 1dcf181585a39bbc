import { getDate } from 'date-fns/getDate';
import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { SCHEDULE_HORIZON_DAYS } from '../limits.js';
import { addDaysToDate, localDate } from '../time/localTime.js';
import { offsetsAround } from '../time/zones.js';

const FALLS_ON = {
  none: ({ startDate }, day) => isSameDay(day, parseISO(startDate)),
  daily: () => true,
  weekly: ({ weekdays }, day) => weekdays.includes(getDay(day)),
  // In a month too short for the first visit's date, it falls on the last day.
  monthly: ({ startDate }, day) => getDate(day) === Math.min(getDate(parseISO(startDate)), getDaysInMonth(day)),
};

export const fallsOn = (schedule, date) =>
  date >= schedule.startDate &&
  date <= (schedule.endDate ?? date) &&
  FALLS_ON[schedule.repeat](schedule, parseISO(date));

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
