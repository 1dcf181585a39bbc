import { FRESH_FIX_S } from '@proof/domain/stamp/stampText';
import { locationAccess, watchPosition } from '../device/location';

const DEADLINE_MS = 15_000;

/**
 * Follows the phone's position until the returned function is called. `report` gets each change to
 * `{status, approximate, latest}`. The status is `found` only while the latest position is fresh.
 */
export function followPosition({ ask, insist, report }) {
  let stopped = false;
  let stopWatch;
  let timer;

  const tell = (change) => stopped || report(change);
  function giveUpAfter(ms) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => tell({ status: 'timed_out' }), ms);
  }
  function onDenied() {
    clearTimeout(timer);
    tell({ status: 'denied', latest: null });
  }
  function onPosition(latest) {
    const freshForMs = latest.at + FRESH_FIX_S * 1000 - Date.now();
    if (freshForMs <= 0) return tell({ latest });
    giveUpAfter(freshForMs);
    return tell({ status: 'found', latest });
  }

  async function start() {
    const { denied, approximate } = await locationAccess({ ask, insist });
    if (stopped) return;
    if (denied) return onDenied();
    tell({ status: 'searching', approximate });
    giveUpAfter(DEADLINE_MS);
    stopWatch = await watchPosition({ onPosition, onDenied });
    if (stopped) stopWatch();
  }
  // The watch is refused when location is switched off for the whole phone: there is no fix to wait for.
  start().catch(() => giveUpAfter(0));

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatch?.();
  };
}
