/** Timers over a time that the test moves. Nothing fires until `fireDue`. */
export function virtualClock(now, elapsed = now) {
  const timers = new Set();
  return {
    now,
    setTimeout(work, ms) {
      const timer = { work, at: elapsed() + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),

    /** Says whether any fired. */
    fireDue() {
      const due = [...timers].filter(({ at }) => at <= elapsed());
      due.forEach((timer) => timers.delete(timer) && timer.work());
      return due.length > 0;
    },
  };
}
