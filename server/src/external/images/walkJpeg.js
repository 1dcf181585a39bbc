import { BITS_MASK, ENDS_BLOCK, PASSED_SHIFT, WINDOW_BITS } from './huffman.js';
import { jpegLayout } from './jpegLayout.js';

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

/** The position, in bits, after the block that starts at `start`. */
function skipBlock(view, start, dc, single, joined) {
  const first = dc[(view.getInt32(start >>> 3) << (start & 7)) >>> 16];
  if (first === 0) return FAILED;
  let at = start + first;
  for (let passed = 1; passed < COEFFICIENTS;) {
    const bits = view.getInt32(at >>> 3) << (at & 7);
    let step = joined[bits >>> (32 - WINDOW_BITS)];
    if (step === 0 || passed + (step >> PASSED_SHIFT) > COEFFICIENTS) {
      step = single[bits >>> 16];
      if (step === 0 || passed + (step >> PASSED_SHIFT) > COEFFICIENTS) return FAILED;
    }
    at += step & BITS_MASK;
    if (step & ENDS_BLOCK) break;
    passed += step >> PASSED_SHIFT;
  }
  return at;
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
  const ends = unstuff(scratch, bytes.copy(scratch, 0, layout.start));
  const { blocks, units, unitsPerRun } = layout;
  if (ends?.length !== Math.ceil(units / unitsPerRun)) return false;

  const view = new DataView(scratch.buffer, scratch.byteOffset, scratch.length);
  return ends.every((to, run) =>
    fillsRun(view, { blocks, units: Math.min(unitsPerRun, units - run * unitsPerRun), from: ends[run - 1] ?? 0, to }),
  );
}
