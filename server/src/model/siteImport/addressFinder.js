import pLimit from 'p-limit';

const AT_ONCE = 4;
const TIME_ALLOWED_MS = 40_000;
const MOST_FAILURES = 3;

/**
 * Looks up the addresses of one import, and keeps each answer in `places` as `{lat, lng}` or `{problem}`.
 * It stops asking once the geocoder has failed a few times or its time is up, so that the request still answers.
 */
export function addressFinder({ geocoder, log }) {
  const places = new Map();
  const limit = pLimit(AT_ONCE);
  const timeUp = AbortSignal.timeout(TIME_ALLOWED_MS);
  let failures = 0;

  async function locate(address) {
    if (!geocoder) return { problem: { code: 'no_position' } };
    if (failures >= MOST_FAILURES || timeUp.aborted) return { problem: { code: 'not_looked_up' } };
    try {
      return (await geocoder.locate(address)) ?? { problem: { code: 'no_such_address' } };
    } catch (error) {
      failures += 1;
      log.warn({ err: error }, 'The geocoder failed');
      return { problem: { code: 'not_looked_up' } };
    }
  }

  const note = async (address) => places.set(address, await locate(address));
  return { places, find: (addresses) => Promise.all([...new Set(addresses)].map((address) => limit(note, address))) };
}
