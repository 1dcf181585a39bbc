import { HOUR, MINUTE } from '@proof/domain/time/localTime';

const WAITS = [30_000, 2 * MINUTE, 10 * MINUTE, HOUR];
const PASSING_STATUSES = [408, 425, 429];
const PASSING_CODES = ['checksum_mismatch', 'visit_in_progress'];
// Each cut earns one early try. The cap stops an item that is always cut from taking a turn after every other one.
const MOST_EARLY_TRIES = 4;

/** What a failure means: `cut` and `later` are tried again, `refused` waits for the person, `signed_out` for a sign-in. */
export function judgeFailure({ status, code, network, local }) {
  if (local) return 'refused';
  if (network || code === 'checksum_mismatch') return 'cut';
  if (!status || status >= 500 || PASSING_STATUSES.includes(status) || PASSING_CODES.includes(code)) return 'later';
  // Our server always gives a code. Without one a proxy or a sign-in page spoke, and only "too large" will last.
  if (!code && status !== 413) return 'cut';
  return status === 401 ? 'signed_out' : 'refused';
}

export const errorOf = ({ code, status, message, network }) => ({ code, status, message, network });

/** The item, set to wait after a passing failure. An early try is an extra one, so it leaves the schedule alone. */
export function postponed(item, failure, { now, early }) {
  const earlyTries = early ? (item.earlyTries ?? 0) + 1 : 0;
  const cut = judgeFailure(failure) === 'cut' && earlyTries < MOST_EARLY_TRIES;
  const waiting = { ...item, error: errorOf(failure), cut, earlyTries };
  const asked = now + Math.min(HOUR, (failure.retryAfterS ?? 0) * 1000);
  if (early) return { ...waiting, nextTryAt: Math.max(item.nextTryAt, asked) };
  const wait = WAITS[Math.min(item.attempts, WAITS.length - 1)];
  return { ...waiting, attempts: item.attempts + 1, nextTryAt: Math.max(now + wait, asked) };
}

/** A wait longer than any that we set means that the clock was put back. */
export const hasWaited = ({ nextTryAt }, now) => !nextTryAt || nextTryAt <= now || nextTryAt > now + HOUR;

export const renewed = ({ error: _, nextTryAt: __, ...item }) => ({
  ...item,
  status: 'pending',
  attempts: 0,
  cut: false,
});
