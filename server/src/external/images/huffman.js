// Tables for stepping over a JPEG's Huffman codes without decoding their values (ITU T.81, annexes C and F).
// A step packs the bits to skip, whether the block ends there, and the number of coefficients passed. 0 is no code.

export const WINDOW_BITS = 13;
export const BITS_MASK = 0x3f;
export const ENDS_BLOCK = 0x80;
export const PASSED_SHIFT = 8;
const SIXTEEN_ZEROS = 0xf0;
const LONGEST_CODE = 16;

const dcStep = (length, size) => (size > 11 ? 0 : length + size);

function acStep(length, symbol) {
  const size = symbol & 15;
  if (size === 0 && symbol !== SIXTEEN_ZEROS) return length | ENDS_BLOCK | (1 << PASSED_SHIFT);
  return (length + size) | (((symbol >> 4) + 1) << PASSED_SHIFT);
}

/** The step and the length of the code that each 16 bits begin with. */
function listCodes(definition, stepOf) {
  const steps = new Uint16Array(1 << LONGEST_CODE);
  const lengths = new Uint8Array(1 << LONGEST_CODE);
  let [from, symbolAt] = [0, LONGEST_CODE];
  for (let length = 1; length <= LONGEST_CODE; length += 1) {
    for (let count = definition[length - 1]; count > 0; count -= 1) {
      const to = from + (1 << (LONGEST_CODE - length));
      const step = stepOf(length, definition[symbolAt]);
      if (to >= steps.length || step === 0) return null;
      steps.fill(step, from, to);
      lengths.fill(length, from, to);
      [from, symbolAt] = [to, symbolAt + 1];
    }
  }
  return { steps, lengths };
}

/** For each window of bits, the sum of all the steps whose codes lie within it. */
function joinSteps({ steps, lengths }) {
  const joined = new Uint16Array(1 << WINDOW_BITS);
  for (let window = 0; window < joined.length; window += 1) {
    let total = 0;
    for (let skipped = 0; skipped < WINDOW_BITS && !(total & ENDS_BLOCK); skipped = total & BITS_MASK) {
      const code = (window << (LONGEST_CODE - WINDOW_BITS + skipped)) & 0xffff;
      if (lengths[code] === 0 || skipped + lengths[code] > WINDOW_BITS) break;
      total += steps[code];
    }
    joined[window] = total;
  }
  return joined;
}

/** `definition` is a table as the file gives it: 16 counts, then the symbols. Null if it is not a valid one. */
export function huffmanTable(definition, isAc) {
  const codes = listCodes(definition, isAc ? acStep : dcStep);
  return codes && { single: codes.steps, joined: isAc ? joinSteps(codes) : null };
}
