import { isDeparture, isUpload, perLane } from './items.js';
import { nextBatches } from './plan.js';
import { errorOf, hasWaited, judgeFailure, postponed } from './retries.js';

const STORAGE_TROUBLE_WAIT_MS = 30_000;

const waitingIn = perLane((lane) => lane.filter((item) => item.status === 'pending' && item.nextTryAt));

/** Drains the queue under the one sending lock. `onDrained` is called after a round in which something was tried. */
export function createSender({ queue, deliver, siblings, clock, onChange, onDelivered, onDrained }) {
  const flights = new Map();
  // Items let through ahead of their time: id → whether it is an early try, which does not count as an attempt.
  const woken = new Map();
  const alone = new Set();
  let state = 'running';
  let round = null;
  let nudge = () => {};
  let timer;

  const waiting = () => queue.lanes().flatMap(waitingIn);
  const isDue = (item) => woken.has(item.id) || hasWaited(item, clock.now());

  function wakeEarly(deserves) {
    waiting().forEach(
      (item) => deserves(item) && !flights.has(item.id) && !woken.has(item.id) && woken.set(item.id, true),
    );
  }

  // Read again from storage, where another tab may have sent or changed it. A photo is marked before it is tried,
  // since from then on the server may have it.
  const claim = ({ id }) =>
    queue.advance(id, (item) => (item.kind === 'photo' && !item.tried ? { ...item, tried: true } : item));

  async function recordFailure(items, failure, early) {
    const verdict = judgeFailure(failure);
    const change = (changed) =>
      queue.advance(items[0].id, (item) => (item.status === 'pending' ? changed(item) : item));
    if (verdict === 'signed_out') state = state === 'running' ? 'paused' : state;
    else if (verdict !== 'refused') await change((item) => postponed(item, failure, { now: clock.now(), early }));
    // Sent one by one, only the item at fault fails.
    else if (items.length > 1) items.forEach(({ id }) => alone.add(id) && woken.set(id, false));
    else await change((item) => ({ ...item, status: 'failed', error: errorOf(failure) }));
  }

  async function fly(batch, flight) {
    const items = [];
    for (const item of batch) items.push(await claim(item));
    if (items.some((item) => item?.status !== 'pending') || !isDue(items[0])) return;
    const early = woken.get(items[0].id) && !hasWaited(items[0], clock.now());
    woken.delete(items[0].id);
    const onProgress = (progress) => {
      flight.progress = progress;
      onChange();
    };
    try {
      await deliver(items, { signal: flight.stop.signal, onProgress });
      const leftAVisit = items.some(isDeparture);
      wakeEarly((item) => item.cut || (leftAVisit && item.error.code === 'visit_in_progress'));
      onDelivered(items);
    } catch (failure) {
      if (flight.stop.signal.aborted) woken.set(items[0].id, false);
      else await recordFailure(items, failure, early);
    }
  }

  async function drain() {
    let tried = false;
    let broken = false;
    for (;;) {
      const nudged = new Promise((resolve) => (nudge = resolve));
      for (const batch of state === 'running' && !broken ? upNext() : []) {
        const flight = { item: batch[0], batch, progress: 0, stop: new AbortController() };
        flights.set(flight.item.id, flight);
        tried = true;
        fly(batch, flight)
          .catch(() => (broken = true))
          .then(() => {
            flights.delete(flight.item.id);
            nudge();
          });
      }
      onChange();
      if (!flights.size) return { tried, broken };
      await nudged;
    }
  }

  const upNext = () =>
    nextBatches(queue.lanes(), {
      flying: [...flights.values()].map(({ item }) => item),
      queued: queue.get,
      isFlying: (item) => flights.has(item.id),
      goesAlone: (item) => alone.has(item.id),
      isDue,
    });

  function setTimer(longest = Infinity) {
    clock.clearTimeout(timer);
    const waits = waiting().map((item) => (isDue(item) ? Infinity : item.nextTryAt - clock.now()));
    const wait = Math.min(longest, ...waits);
    if (state === 'running' && wait < Infinity) timer = clock.setTimeout(send, wait);
  }

  /** Sends whatever is due. Resolves when nothing more can go for now. */
  function send() {
    nudge();
    if (!round && state === 'running' && upNext().length) {
      round = siblings.exclusive('send', drain).then(({ tried, broken }) => {
        round = null;
        if (broken) return setTimer(STORAGE_TROUBLE_WAIT_MS);
        if (tried && state === 'running') onDrained();
        return send();
      });
    }
    setTimer();
    return round ?? Promise.resolve();
  }

  return {
    send,
    isPaused: () => state === 'paused',
    flights: () => [...flights.values()],

    /** Something reached the server, so whatever the network cut off gets its early try. */
    gotThrough() {
      wakeEarly((item) => item.cut);
      return send();
    },

    /** With `restart`, small requests still hanging on the network that was lost are started again. */
    sendNow({ restart = false } = {}) {
      if (state === 'paused') state = 'running';
      waiting().forEach((item) => !flights.has(item.id) && woken.set(item.id, false));
      if (restart) flights.forEach(({ item, stop }) => !isUpload(item) && stop.abort());
      return send();
    },

    stop() {
      state = 'stopped';
      flights.forEach(({ stop }) => stop.abort());
      return send();
    },
  };
}
