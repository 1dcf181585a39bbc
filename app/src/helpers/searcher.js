import { fold, rowsMatching } from '@proof/domain/text/fold';

/** Folds each row's text once, and gives a function that finds the rows matching what was typed. */
export function searcher(rows, textOf) {
  const texts = [];
  return (typed) => rowsMatching(rows, typed, (row, index) => (texts[index] ??= fold(textOf(row))));
}
