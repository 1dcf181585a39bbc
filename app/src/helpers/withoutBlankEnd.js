/** A form's rows without the empty ones at the end. The first always stays, so that it can show its error. */
export function withoutBlankEnd(rows, textOf = (row) => row) {
  const lastFilled = rows.findLastIndex((row) => textOf(row).trim() !== '');
  return rows.slice(0, Math.max(lastFilled, 0) + 1);
}
