import { Piscina } from 'piscina';

const IDLE_MS = 60_000;

/** Turns HTML into a PDF in a worker thread, which starts on demand and gives its memory back when idle. */
export function openRenderer() {
  const pool = new Piscina({
    filename: new URL('./renderPdf.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  return {
    /** Starts the worker, so that it is ready by the time the pictures are. `render` reports any failure. */
    prepare() {
      if (pool.threads.length === 0) pool.run(null, { name: 'warmUp' }).catch(() => {});
    },
    async render(document) {
      const pdf = await pool.run(document);
      return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length);
    },
    close: () => pool.destroy(),
  };
}
