import { sharp, whenFree } from './sharp.js';

async function stampLayers(stamp) {
  if (!stamp || stamp.band.top < 0) return [];
  // Nearly every photo arrives stamped, so the painter and its fonts load only when one does not.
  const { paintStamp } = await import('./paintStamp.js');
  return [await paintStamp(stamp)];
}

/** An upright JPEG of the given size, with `stamp` (a layout of that size) drawn on it if there is one. */
export const drawCopy = (readOriginal, { width, height, quality, stamp }) =>
  whenFree(async () =>
    sharp(await readOriginal(), { failOn: 'none', autoOrient: true })
      .resize(width, height, { fit: 'fill' })
      .composite(await stampLayers(stamp))
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer(),
  );
