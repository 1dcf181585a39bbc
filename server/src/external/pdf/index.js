import { workerPool } from '../workerPool.js';

const LONGEST_RENDER_MS = 60_000;

/** Turns HTML into a PDF, off the main thread. */
export function openRenderer() {
  const worker = workerPool(new URL('./renderPdf.js', import.meta.url), 1);
  // Aborting a task ends its worker, so one that is stuck cannot hold up the reports behind it.
  const run = (name, task) => worker.run(task, { name, signal: AbortSignal.timeout(LONGEST_RENDER_MS) });
  return {
    /** Starts the worker, so that it is ready by the time the pictures are. `render` reports any failure. */
    prepare() {
      if (worker.threads.length === 0) run('warmUp').catch(() => {});
    },
    async render(document) {
      const pdf = await run('default', document);
      return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length);
    },
    close: () => worker.destroy(),
  };
}
