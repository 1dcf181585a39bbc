import { isUnsent } from '../outbox/items.js';

/**
 * Clears items that were sent before the sync that just ended, and which the visit's copy therefore shows by itself.
 * A photo's files stay until the report has gone. Nothing unsent is ever touched.
 */
export async function clearSent(sentBefore, { queue, copies }) {
  function isStillUseful(item) {
    const visit = copies.get(item.visitId)?.visit;
    const visitHasUnsent = queue.lane(item.visitId).some(isUnsent);
    // Held work is not in the copy, and what was recorded after it still builds on it.
    if (item.held) return visitHasUnsent;
    const isShown = item.kind === 'photo' && visit?.photos.some(({ id, hidden }) => id === item.id && !hidden);
    return isShown && (visitHasUnsent || visit.reportStatus !== 'sent');
  }

  for (const item of sentBefore) {
    if (!isStillUseful(item)) await queue.update(item.id, (stored) => (isUnsent(stored) ? stored : null));
  }
}
