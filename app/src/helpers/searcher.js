import { fold, searchWords } from '@proof/domain/text/fold';

/** Folds each row's text once, and gives a function that finds the rows matching what was typed. */
export function searcher(rows, textOf) {
  let texts;
  return (typed) => {
    const words = searchWords(typed);
    if (words.length === 0) return rows;
    texts ??= rows.map((row) => fold(textOf(row)));
    return rows.filter((row, index) => words.every((word) => texts[index].includes(word)));
  };
}
