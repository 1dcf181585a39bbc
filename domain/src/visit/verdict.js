import { distanceM, hasPosition } from '../geo/distance.js';
import { REASON_LENGTH, WORST_VERIFIED_ACCURACY_M } from '../limits.js';

export const isPrecise = (fix) => Number.isFinite(fix?.accuracyM) && fix.accuracyM <= WORST_VERIFIED_ACCURACY_M;

function doubtAbout(fix, distance, radiusM) {
  if (fix.mocked) return 'mocked';
  if (!isPrecise(fix)) return 'inaccurate';
  return distance > radiusM ? 'too_far' : null;
}

/** Whether a position proves that someone is at the site, and if not, why. */
export function judgeFix(fix, site) {
  if (!hasPosition(fix)) return { distanceM: null, verified: false, cause: 'no_fix' };
  const distance = distanceM(fix, site);
  const cause = doubtAbout(fix, distance, site.radiusM);
  return { distanceM: Math.round(distance * 10) / 10, verified: cause === null, cause };
}

export function isValidReason(reason) {
  const { length } = reason?.trim() ?? '';
  return length >= REASON_LENGTH.min && length <= REASON_LENGTH.max;
}
