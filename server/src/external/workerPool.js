import { Piscina } from 'piscina';

const IDLE_MS = 30_000;

/** Worker threads for one module. They start on demand, and give their memory back when idle. */
export function workerPool(moduleUrl, maxThreads) {
  const pool = new Piscina({ filename: moduleUrl.href, minThreads: 0, maxThreads, idleTimeout: IDLE_MS });
  // A worker that dies between tasks is replaced. Unheard, its error would end the server.
  pool.on('error', (error) => process.emitWarning(error));
  return pool;
}
