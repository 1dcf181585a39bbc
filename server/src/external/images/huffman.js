// Tables for stepping over a JPEG's Huffman codes without decoding their values (ITU T.81, annexes C and F).
// A step packs the number of bits to skip and, above them, the number of coefficients passed.

export const WINDOW_BITS = 13;
export const BITS_MASK = 0x1f;
export const PASSED_SHIFT = 5;
/** Added to the coefficients passed by a step that ends its block. Bits that begin with no code pass twice as many. */
export const BLOCK_END = 0x200;

const SIXTEEN_ZEROS = 0xf0;
const LONGEST_CODE = 16;
const UNKNOWN = (2 * BLOCK_END) << PASSED_SHIFT;

const dcStep = (length, size) => (size > 11 ? UNKNOWN : length + size);

function acStep(length, symbol) {
  const size = symbol & 15;
  if (size === 0 && symbol !== SIXTEEN_ZEROS) return length | ((BLOCK_END + 1) << PASSED_SHIFT);
  return (length + size) | (((symbol >> 4) + 1) << PASSED_SHIFT);
}

const lengths = new Uint8Array(1 << LONGEST_CODE);

/** Fills in the step, and the length of the code, that each 16 bits begin with. False for a table that is not valid. */
function listCodes(single, definition, stepOf) {
  let [from, symbolAt] = [0, LONGEST_CODE];
  for (let length = 1; length <= LONGEST_CODE; length += 1) {
    for (let count = definition[length - 1]; count > 0; count -= 1) {
      const to = from + (1 << (LONGEST_CODE - length));
      const step = stepOf(length, definition[symbolAt]);
      if (to >= single.length || step === UNKNOWN) return false;
      single.fill(step, from, to);
      lengths.fill(length, from, to);
      from = to;
      symbolAt += 1;
    }
  }
  single.fill(UNKNOWN, from);
  lengths.fill(LONGEST_CODE, from);
  return true;
}

/** For each window of bits, the sum of all the steps whose codes lie within it. */
function joinSteps({ single, joined }) {
  for (let window = 0; window < joined.length; window += 1) {
    let total = 0;
    for (let skipped = 0; skipped < WINDOW_BITS && total >> PASSED_SHIFT < BLOCK_END; skipped = total & BITS_MASK) {
      const code = (window << (LONGEST_CODE - WINDOW_BITS + skipped)) & 0xffff;
      if (skipped + lengths[code] > WINDOW_BITS) break;
      total += single[code];
    }
    joined[window] = total || UNKNOWN;
  }
}

// One table for each place that a file can name, refilled for every file, since making them anew is slow.
const PLACES = [0x00, 0x01, 0x02, 0x03, 0x10, 0x11, 0x12, 0x13];
const tables = new Map(
  PLACES.map((place) => [
    place,
    { single: new Uint16Array(1 << LONGEST_CODE), joined: new Uint16Array(1 << WINDOW_BITS) },
  ]),
);

/** `definition` is 16 counts and then the symbols. The table is good until its place is defined again. Null if invalid. */
export function huffmanTable(place, definition) {
  const [table, isAc] = [tables.get(place), place >= 0x10];
  if (!table || !listCodes(table.single, definition, isAc ? acStep : dcStep)) return null;
  if (isAc) joinSteps(table);
  return table;
}
