import { workerPool } from '../workerPool.js';

/** Turns HTML into a PDF, off the main thread. */
export function openRenderer() {
  const worker = workerPool(new URL('./renderPdf.js', import.meta.url), 1);
  return {
    /** Starts the worker, so that it is ready by the time the pictures are. `render` reports any failure. */
    prepare() {
      if (!worker.isRunning()) worker.run(null, { name: 'warmUp' }).catch(() => {});
    },
    async render(document) {
      const pdf = await worker.run(document);
      return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length);
    },
    close: worker.close,
  };
}
