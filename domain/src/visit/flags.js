import { MINUTE, millis } from '../time/localTime.js';

export const VISIT_FLAGS = [
  'check_in_unverified',
  'check_out_unverified',
  'clock_mismatch',
  'mock_location',
  'self_located',
  'overlap',
  'unfinished',
  'held',
  'synced_late',
  'reused_photo',
  'photos_missing',
  'required_undone',
];

const CLOCK_TOLERANCE = 10 * MINUTE;
const LIVE_WITHIN = 2 * MINUTE;

/** Sets a flag, or clears it. Gives the same visit back when there is nothing to change. */
export function withFlag(visit, flag, present = true) {
  if (visit.flags.includes(flag) === present) return visit;
  return { ...visit, flags: VISIT_FLAGS.filter((known) => (known === flag ? present : visit.flags.includes(known))) };
}

export const flagIf = (visit, flag, condition) => (condition ? withFlag(visit, flag) : visit);

export const isInTheFuture = (at, now) => millis(at) - millis(now) > CLOCK_TOLERANCE;

/** Whether an action waited on the phone, and so may not have known what happened meanwhile. */
export const arrivesLate = (at, now) => millis(now) - millis(at) > LIVE_WITHIN;

/** An old `at` alone is no mismatch: that is only time spent offline. */
export const clockDisagrees = ({ at, deviceTime, now }) =>
  (Boolean(deviceTime) && Math.abs(millis(deviceTime) - millis(now)) > CLOCK_TOLERANCE) ||
  (Boolean(at) && isInTheFuture(at, now));
