// Letters that Unicode does not split into a base and an accent, and the quotes that phones type for "'".
const PLAIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'", '‘': "'" };

/** Text as search compares it: without case, accents or spare spaces. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς’‘]/g, (letter) => PLAIN[letter])
    .replace(/\s+/g, ' ')
    .trim();

/** A search matches when every one of these words occurs in the folded text. */
export const searchWords = (query) =>
  fold(query)
    .split(/[ ,]/)
    .filter((word) => word !== '');

/** The rows whose folded text, from `foldedTextOf(row, index)`, holds every word of the query. */
export function rowsMatching(rows, query, foldedTextOf) {
  const words = searchWords(query);
  return words.length === 0
    ? rows
    : rows.filter((row, index) => words.every((word) => foldedTextOf(row, index).includes(word)));
}
