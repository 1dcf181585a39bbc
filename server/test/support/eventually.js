import { setTimeout } from 'node:timers/promises';

/** Asks again and again until `read` gives something truthy, and resolves with that. */
export async function eventually(read, timeoutMs = 60_000) {
  for (const deadline = performance.now() + timeoutMs; performance.now() < deadline; await setTimeout(20)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${read}`);
}
