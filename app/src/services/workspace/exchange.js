import { createCourier } from '../outbox/courier.js';
import { createSender } from '../outbox/sender.js';
import { createSync } from './sync.js';

const SYNC_EVERY_MS = 60_000;
// A report leaves a moment after the last upload, so the first syncs after sending come sooner.
const FOLLOW_UP_MS = [3000, 10_000];

const isMidVisit = ({ kind }) => kind === 'checklist' || kind === 'photo';

/** All traffic with the server: when to send, when to sync, and what is known about the connection. */
export function createExchange(parts, { onMe, onSent, forgetScreens }) {
  const { api, clock, onChange } = parts;
  let status = { online: true, syncError: null };
  let followUps = [];
  let delivered = [];
  let inFront = false;
  let closed = false;
  let timer;

  function setStatus(changes) {
    status = { ...status, ...changes };
    onChange();
  }

  function reached(online) {
    const reconnected = online && !status.online;
    setStatus({ online });
    if (reconnected) sender.sendNow();
    else if (online) sender.gotThrough();
  }

  function planNextSync() {
    clock.clearTimeout(timer);
    if (inFront) timer = clock.setTimeout(sync, followUps.shift() ?? SYNC_EVERY_MS);
  }

  const sender = createSender({
    ...parts,
    deliver: createCourier(parts),
    onDelivered(items) {
      delivered.push(...items);
      if (!status.online) reached(true);
    },
    onDrained() {
      const sent = delivered;
      delivered = [];
      if (sent.length > 0) {
        followUps = [...FOLLOW_UP_MS];
        onSent();
      }
      // Ticks and photos come in bursts, and a sync after each would cost more than they do.
      if (inFront && sent.length > 0 && sent.every(isMidVisit)) planNextSync();
      else sync();
    },
  });

  const syncer = createSync({
    ...parts,
    isClosed: () => closed,
    forgetScreens,
    report: {
      reached,
      me: onMe,
      synced(syncError) {
        setStatus({ syncError });
        planNextSync();
      },
    },
  });
  const { sync } = syncer;
  const sendNow = (options) => Promise.all([sender.sendNow(options), sync()]);

  return {
    sender,
    sync,
    forgetEverything: syncer.forgetEverything,
    status: () => status,
    sendNow: () => sendNow(),

    /** Resolves when nothing is being sent or synced. */
    async idle() {
      do await Promise.all([syncer.idle(), sender.send()]);
      while (syncer.idle() || sender.flights().length);
    },

    setInFront(isInFront) {
      inFront = isInFront;
      planNextSync();
      if (inFront) sendNow();
    },

    /** The system's word on the network. It starts a try and never prevents one. */
    hintConnected(connected) {
      setStatus({ online: connected });
      if (!connected) return;
      api.abandonReads();
      sendNow({ restart: true });
    },

    async close() {
      closed = true;
      inFront = false;
      planNextSync();
      api.abandonReads();
      await sender.stop();
    },
  };
}
