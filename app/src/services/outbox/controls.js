import { isFailed } from './items.js';
import { countItems, groupItems } from './overview.js';
import { renewed } from './retries.js';

/** What the banner and the Outbox screen show and do. */
export function outboxControls({ queue, heldNotice, exchange }) {
  const { sender } = exchange;
  let summary = {};

  return {
    sendNow: exchange.sendNow,
    dismissHeld: heldNotice.clear,
    groups: () => groupItems(queue, sender.flights()),

    /** The same object for as long as nothing in it changes. */
    summary() {
      const next = {
        ...countItems(queue),
        online: exchange.status().online,
        heldAt: heldNotice.siteNames(),
        sending: sender.flights().length > 0,
        paused: sender.isPaused(),
      };
      if (Object.keys(next).some((key) => next[key] !== summary[key])) summary = next;
      return summary;
    },

    async retry(ids) {
      for (const id of ids) await queue.update(id, (item) => (isFailed(item) && item.payload ? renewed(item) : item));
      await sender.send();
    },

    /** Only failed items can be discarded. A photo takes along the edits that were waiting for it. */
    async discard(ids) {
      for (const { id, visitId } of ids.map(queue.get).filter((item) => item && isFailed(item))) {
        const edits = queue.lane(visitId).filter((item) => item.payload.photoId === id);
        for (const edit of edits) await queue.remove(edit.id);
        await queue.update(id, (item) => (isFailed(item) ? null : item));
      }
    },
  };
}
