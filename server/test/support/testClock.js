/** A clock that a test can move. Given a start it stands still between moves; otherwise it runs. */
export function testClock(start) {
  const base = start === undefined ? Date.now : () => 0;
  let shift = start === undefined ? 0 : new Date(start).getTime();
  return {
    now: () => new Date(base() + shift),
    set(instant) {
      shift = new Date(instant).getTime() - base();
    },
    advance(ms) {
      shift += ms;
    },
  };
}
