import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { scratchFolder } from '../external/media/scratch.js';

const MOST_BYTES_IN_MEMORY = 24 * 1024 * 1024;
const readBackInTurn = pLimit(4);
let bytesInMemory = 0;

/** One buffer that shares its memory with no other, so that it can be lent to a worker thread. */
function joined(chunks, length) {
  const bytes = Buffer.allocUnsafeSlow(length);
  chunks.reduce((at, chunk) => at + chunk.copy(bytes, at), 0);
  return bytes;
}

/**
 * Holds one upload while it arrives. It stays in memory until all the uploads under way fill their allowance, and
 * then waits on disk, so that any number of slow phones costs the same memory and none has to wait for another.
 */
export function uploadBuffer(config) {
  const chunks = [];
  let counted = 0;
  let spill = null;

  function stopCounting() {
    bytesInMemory -= counted;
    counted = 0;
  }

  async function moveToDisk() {
    const path = join(scratchFolder(config), randomUUID());
    await mkdir(dirname(path), { recursive: true });
    spill = { path, handle: await open(path, 'wx') };
    await spill.handle.writeFile(chunks.splice(0));
    stopCounting();
  }

  async function readBack() {
    const bytes = await readFile(spill.path);
    return bytes.length === bytes.buffer.byteLength ? bytes : joined([bytes], bytes.length);
  }

  return {
    async fillFrom(stream) {
      for await (const chunk of stream) {
        if (!spill && bytesInMemory + chunk.length > MOST_BYTES_IN_MEMORY) await moveToDisk();
        if (spill) {
          await spill.handle.writeFile(chunk);
        } else {
          chunks.push(chunk);
          counted += chunk.length;
          bytesInMemory += chunk.length;
        }
      }
    },
    withBytes: (use) =>
      spill ? readBackInTurn(async () => use(await readBack())) : use(joined(chunks.splice(0), counted)),
    async discard() {
      stopCounting();
      if (!spill) return;
      await spill.handle.close();
      await rm(spill.path, { force: true });
    },
  };
}
