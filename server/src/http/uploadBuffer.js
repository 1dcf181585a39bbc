import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { copyInto } from '../external/copyInto.js';
import { scratchFolder } from '../external/media/scratch.js';

const SLOTS = 32;
const SLOT_BYTES = 2 * 1024 * 1024;

// Reused, since a fresh buffer for each upload keeps the garbage collector busier than the upload itself. Shared, so
// that a worker thread can read one without a copy. The system commits only the pages that get written.
const freeSlots = Array.from({ length: SLOTS }, () => Buffer.from(new SharedArrayBuffer(SLOT_BYTES)));
// Ordinary photos go to disk when the server is busiest, so they must not queue as narrowly as huge files do.
const [readBackOrdinary, readBackHuge] = [pLimit(16), pLimit(3)];

/**
 * Holds one upload while it arrives: in memory if it fits a free slot, and on disk otherwise. So any number of slow
 * phones costs the same memory, and none has to wait for another. The bytes are good only until `discard`.
 */
export function uploadBuffer(config) {
  let slot = freeSlots.pop();
  let length = 0;
  let spill = null;

  function giveSlotBack() {
    if (slot) freeSlots.push(slot);
    slot = undefined;
  }

  async function moveToDisk() {
    const path = join(scratchFolder(config), randomUUID());
    await mkdir(dirname(path), { recursive: true });
    spill = { path, handle: await open(path, 'wx') };
    if (slot) await spill.handle.writeFile(slot.subarray(0, length));
    giveSlotBack();
  }

  return {
    async fillFrom(stream) {
      if (!slot) await moveToDisk();
      for await (const chunk of stream) {
        if (slot && length + chunk.length > SLOT_BYTES) await moveToDisk();
        if (slot) copyInto(slot, length, chunk);
        else await spill.handle.writeFile(chunk);
        length += chunk.length;
      }
    },
    withBytes(receive) {
      if (slot) return receive(slot.subarray(0, length));
      const inTurn = length > SLOT_BYTES ? readBackHuge : readBackOrdinary;
      return inTurn(async () => receive(await readFile(spill.path)));
    },
    async discard() {
      giveSlotBack();
      if (!spill) return;
      await spill.handle.close();
      await rm(spill.path, { force: true });
    },
  };
}
