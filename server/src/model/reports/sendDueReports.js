import { setTimeout } from 'node:timers/promises';
import { claimReport, underLease } from './leases.js';
import { sendReport } from './sendReport.js';

const MOST_AT_ONCE = 4;
const LOOK_AGAIN_MS = 100;

/** Sends due reports, a few at a time so that one slow mail server holds up no other, until none is left. */
export async function sendDueReports(deps, stopping) {
  const running = new Map();
  function start(claim) {
    const sending = underLease(deps, claim, () => sendReport(deps, claim))
      .catch((error) => deps.log.error({ err: error, visitId: claim.visitId }, 'A report will be tried again'))
      .finally(() => running.delete(claim.visitId));
    running.set(claim.visitId, sending);
  }

  try {
    while (!stopping.aborted) {
      const wasIdle = running.size === 0;
      const claim = running.size < MOST_AT_ONCE && (await claimReport(deps, [...running.keys()]));
      if (claim) start(claim);
      else if (wasIdle) return;
      else await Promise.race([...running.values(), setTimeout(LOOK_AGAIN_MS)]);
    }
  } finally {
    await Promise.all(running.values());
  }
}
