// On a cheap phone a stamp in the making slows the next shot, so stamping waits for a gap between shots.
const GAP_MS = 300;
let gap = Promise.resolve();

/** Holds stamping back until a moment after `shot` has settled. */
export function makeWayFor(shot) {
  gap = Promise.allSettled([shot]).then(() => new Promise((resolve) => setTimeout(resolve, GAP_MS)));
}

export async function gapBetweenShots() {
  let awaited;
  while (awaited !== gap) await (awaited = gap);
}
