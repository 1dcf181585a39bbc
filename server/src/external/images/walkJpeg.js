import { copyInto } from '../copyInto.js';
import * as steps from './huffman.js';
import { jpegLayout } from './jpegLayout.js';

// V8 reads an imported name from memory at each use, but compiles a module's own constant into the loop.
const { BITS_MASK, BLOCK_END, PASSED_SHIFT, WINDOW_BITS } = steps;
const [FIRST_RESTART, END_OF_IMAGE] = [0xd0, 0xd9];
const COEFFICIENTS = 64;
// More than the longest block, so that reading on past the data's end stays inside the buffer.
const SLACK = 512;
const FAILED = -1;

let scratch = Buffer.alloc(0);

/** Moves the scan's data to the front of `data` without its stuffed zeros. Gives where each run ends, or null. */
function unstuff(data, length) {
  const ends = [];
  let [from, to] = [0, 0];
  for (let at = data.indexOf(0xff); at >= 0 && at + 1 < length; at = data.indexOf(0xff, from)) {
    const marker = data[at + 1];
    const end = marker === 0 ? at + 1 : at;
    data.copyWithin(to, from, end);
    to += end - from;
    from = at + 2;
    if (marker === 0) continue;
    if (marker === END_OF_IMAGE) return [...ends, to];
    if (marker !== FIRST_RESTART + (ends.length % 8)) return null;
    ends.push(to);
  }
  return null;
}

const bitsAt = (view, at) => view.getInt32(at >> 3) << (at & 7);
const fitsBlock = (passed) => (passed & ~BLOCK_END) <= COEFFICIENTS;

/** The position, in bits, after the block that starts at `start`. */
function skipBlock(view, start, dc, single, joined) {
  const first = dc[bitsAt(view, start) >>> 16];
  if (first > BITS_MASK) return FAILED;
  let at = start + first;
  let passed = 1;
  while (passed < COEFFICIENTS) {
    let bits, step;
    do {
      bits = bitsAt(view, at);
      step = joined[bits >>> (32 - WINDOW_BITS)];
      at = (at + (step & BITS_MASK)) | 0;
      passed = (passed + (step >> PASSED_SHIFT)) | 0;
    } while (passed < COEFFICIENTS);
    if (fitsBlock(passed)) return at;
    // The window held a long code, or ran on into the next block, so its step is swapped for that of one code.
    const shorter = single[bits >>> 16];
    at += (shorter & BITS_MASK) - (step & BITS_MASK);
    passed += (shorter >> PASSED_SHIFT) - (step >> PASSED_SHIFT);
  }
  return fitsBlock(passed) ? at : FAILED;
}

function fillsRun(view, { blocks, units, from, to }) {
  let at = from * 8;
  for (let unit = 0; unit < units; unit += 1) {
    for (let index = 0; index < blocks.length; index += 1) {
      const { dc, ac } = blocks[index];
      at = skipBlock(view, at, dc.single, ac.single, ac.joined);
      if (at === FAILED || at > to * 8) return false;
    }
  }
  return Math.ceil(at / 8) === to;
}

/**
 * True when every block of an ordinary JPEG is present and well formed, and the data ends exactly where the picture
 * does. It reads every code but works out no pixel, at a fraction of a decoder's cost. False proves nothing: the
 * file may be damaged, or of a rarer kind.
 */
export function walksToTheEnd(bytes) {
  const layout = jpegLayout(bytes);
  if (!layout || layout.start >= bytes.length) return false;
  if (scratch.length < bytes.length + SLACK) scratch = Buffer.alloc(bytes.length + SLACK);
  const ends = unstuff(scratch, copyInto(scratch, 0, bytes.subarray(layout.start)));
  const { blocks, units, unitsPerRun } = layout;
  if (ends?.length !== Math.ceil(units / unitsPerRun)) return false;

  const view = new DataView(scratch.buffer, scratch.byteOffset, scratch.length);
  return ends.every((to, run) =>
    fillsRun(view, { blocks, units: Math.min(unitsPerRun, units - run * unitsPerRun), from: ends[run - 1] ?? 0, to }),
  );
}
