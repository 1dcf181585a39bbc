import { availableParallelism } from 'node:os';
import { workerPool } from '../workerPool.js';
import { sharp, whenFree } from './sharp.js';

const MOST_MEGAPIXELS = 52;
// A progressive JPEG cannot be decoded row by row, so it takes far more memory.
const MOST_PROGRESSIVE_MEGAPIXELS = 16;

const workers = workerPool(new URL('./checkWorker.js', import.meta.url), Math.min(3, availableParallelism()));

const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;

const readHeader = (bytes) =>
  sharp(bytes, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(() => null);

const decodesCleanly = (bytes) =>
  whenFree(() => sharp(bytes, { failOn: 'warning' }).resize(8, 8, { fit: 'fill' }).raw().toBuffer()).then(
    () => true,
    () => false,
  );

async function judge(bytes, header, provenWhole) {
  if (!header) return { fault: 'not_a_jpeg' };
  const max = header.isProgressive ? MOST_PROGRESSIVE_MEGAPIXELS : MOST_MEGAPIXELS;
  if (header.width * header.height > max * 1e6) return { fault: 'too_many_pixels', max };
  return provenWhole || (await decodesCleanly(bytes)) ? header.autoOrient : { fault: 'not_a_jpeg' };
}

/** Hashes a file and proves it a whole JPEG, off the main thread: `sha256`, with the upright size or a `fault`. */
export async function inspectJpeg(bytes) {
  const [{ sha256, whole }, header] = await Promise.all([workers.run(bytes), isJpeg(bytes) && readHeader(bytes)]);
  return { sha256, ...(await judge(bytes, header, whole)) };
}
