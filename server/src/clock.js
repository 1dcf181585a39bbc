/** The one source of time. It is passed in everywhere, so that tests can move it. */
export const systemClock = { now: () => new Date() };
