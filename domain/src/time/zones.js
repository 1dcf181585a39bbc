// Named time zones. Only the server imports this file.
import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, millis } from './localTime.js';

/** A zone's minutes ahead of UTC at a time. */
export const offsetIn = (timeZone, time) => Math.round(tzOffset(timeZone, new Date(time)));

function findChange(timeZone, before, after) {
  const earlierOffset = offsetIn(timeZone, before);
  while (after - before > MINUTE) {
    const middle = before + Math.floor((after - before) / 2 / MINUTE) * MINUTE;
    if (offsetIn(timeZone, middle) === earlierOffset) before = middle;
    else after = middle;
  }
  return after;
}

const yearsByZone = new Map();

function offsetsOfYear(timeZone, year) {
  const key = `${timeZone} ${year}`;
  if (!yearsByZone.has(key)) {
    const start = Date.UTC(year, 0);
    const spans = [{ time: start, minutes: offsetIn(timeZone, start) }];
    for (let day = start + DAY; day <= Date.UTC(year + 1, 0); day += DAY) {
      const minutes = offsetIn(timeZone, day);
      if (minutes !== spans.at(-1).minutes) spans.push({ time: findChange(timeZone, day - DAY, day), minutes });
    }
    yearsByZone.set(key, spans);
  }
  return yearsByZone.get(key);
}

/** The offsets that localTime.js needs for any instant within `days` of this one. */
export function offsetsAround(timeZone, instant, days = 30) {
  const [first, last] = [millis(instant) - days * DAY, millis(instant) + days * DAY];
  const spans = [];
  for (let year = new Date(first).getUTCFullYear(); year <= new Date(last).getUTCFullYear(); year += 1) {
    spans.push(...offsetsOfYear(timeZone, year));
  }
  return spans
    .slice(spans.findLastIndex(({ time }) => time <= first))
    .filter(({ time, minutes }, index, all) => time <= last && minutes !== all[index - 1]?.minutes)
    .map(({ time, minutes }) => ({ from: new Date(time).toISOString(), minutes }));
}

/** The instant of a wall-clock time. One in a clock-change gap moves on by the gap; a repeated one takes the first. */
export function instantOf(date, time, timeZone) {
  const wall = millis(`${date}T${time}:00Z`);
  const [before, after] = [wall - DAY, wall + DAY].map((near) => wall - offsetIn(timeZone, near) * MINUTE);
  const shows = (instant) => instant + offsetIn(timeZone, instant) * MINUTE === wall;
  return new Date(shows(before) || !shows(after) ? before : after).toISOString();
}
