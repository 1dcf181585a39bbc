import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import sharp from 'sharp';

// No picture is read twice in a row, so libvips' cache and its own threads would only cost memory.
sharp.cache(false);
sharp.concurrency(1);

/** Decoding shares Node's four pool threads with the disk, so one is always left for uploads. */
export const whenFree = pLimit(Math.min(3, availableParallelism()));

export { sharp };
