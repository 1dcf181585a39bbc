import pTimeout from 'p-timeout';

const PAINT_TIMEOUT_MS = 20_000;

/** One thread that runs public/photoWorker.js. The shutter and the stamp have one each, so neither waits for the other. */
export function createPhotoWorker() {
  let worker;
  const start = () => (worker ??= Object.assign(new Worker('/app/photoWorker.js'), { onerror: () => (worker = null) }));

  /**
   * A JPEG of `picture`, an ImageBitmap that this uses up, for each `{width, height, quality}` of `outputs`.
   * `stamp` is a layout for the first, from which the others are shrunk.
   */
  async function paintJpegs({ picture, stamp, outputs }) {
    const { port1, port2 } = new MessageChannel();
    const reply = new Promise((resolve) => (port1.onmessage = resolve));
    start().postMessage({ picture, stamp, outputs }, [picture, port2]);
    const { data } = await pTimeout(reply, { milliseconds: PAINT_TIMEOUT_MS }).finally(() => port1.close());
    if (data.problem) throw new Error(data.problem);
    return data.jpegs;
  }

  return { start, paintJpegs };
}
