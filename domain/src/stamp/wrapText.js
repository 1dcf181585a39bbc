// Every painter must break lines at the same places, and each has its own fonts. So widths are
// estimated here, on the generous side, in multiples of the font size.

const LETTER_WITH_MARKS = /[^\p{M}][\p{M}\u200d]*/gu;
const NARROW = /[ .,:;!'|()·fijlrtI-]/;
const BROAD = /[mwMW@%&жмфшщыюЖМФШЩЫЮ]/;
const LAST_ALPHABETIC = 0x8ff;

function letterWidth(letter) {
  if (letter.codePointAt(0) > 0xffff) return 1.3;
  if (letter.codePointAt(0) > LAST_ALPHABETIC || BROAD.test(letter)) return 1;
  if (NARROW.test(letter)) return 0.38;
  return letter === letter.toLowerCase() ? 0.62 : 0.76;
}

function countFitting(letters, width) {
  let used = 0;
  const overflow = letters.findIndex((letter) => (used += letterWidth(letter)) > width);
  return overflow === -1 ? letters.length : Math.max(1, overflow);
}

/** Breaks at a space where there is one, and ends with an ellipsis when `mostLines` is not enough. */
export function wrapText(text, width, mostLines) {
  const letters = text.match(LETTER_WITH_MARKS) ?? [];
  const fitting = countFitting(letters, width);
  if (fitting === letters.length) return [text];
  const join = (from, to) => letters.slice(from, to).join('').trim();
  if (mostLines === 1) return [`${join(0, countFitting(letters, width - 1))}…`];
  const space = letters.lastIndexOf(' ', fitting);
  const cut = space > fitting / 2 ? space : fitting;
  return [join(0, cut), ...wrapText(join(cut), width, mostLines - 1)];
}
