import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { refusal } from '../../errors.js';
import { columnName, columnsIn } from './headers.js';

const MOST_ROWS = 10_000;
const MOST_ROWS_WITH_BLANKS = 100_000;
const MOST_COLUMNS = 500;
const HEADER_WITHIN_LINES = 50;
const CHUNK_BYTES = 64 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];

const dialect = (delimiter) => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  ignore_last_delimiters: MOST_COLUMNS,
});

function textOf(bytes) {
  // UTF-16 without a byte order mark is valid UTF-8, but for being half NULs.
  if (!isUtf8(bytes) || bytes.subarray(0, 4).includes(0)) throw refusal('not_utf8');
  // Excel's "sep=;" line is no row of the sheet.
  return new TextDecoder().decode(bytes).replace(/^"?sep=."?(\r\n|\n|\r)/i, '');
}

/** The delimiter and row under which most headings are recognised, so a title above the header does no harm. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { ...dialect(delimiter), to: HEADER_WITHIN_LINES, skip_records_with_error: true };
    return parseAtOnce(text.slice(0, CHUNK_BYTES), options).map((cells, index) => {
      const columns = columnsIn(cells);
      return { delimiter, row: index + 1, width: cells.length, columns, score: Object.keys(columns).length };
    });
  });
  const header = candidates.reduce((best, next) => (next.score > best.score ? next : best), { score: 0 });
  if (!header.columns?.name || !header.columns.client) throw refusal('csv_no_header');

  const repeated = Object.keys(header.columns).find((field) => header.columns[field].length > 1);
  if (repeated) {
    const column = columnName(repeated);
    throw refusal('csv_repeated_column', {
      message: `The header has two "${column}" columns. Remove one`,
      details: { column },
    });
  }
  return header;
}

// Other requests are served between chunks.
async function* chunksOf(text) {
  const bytes = Buffer.from(text);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield nextTurn(bytes.subarray(at, at + CHUNK_BYTES));
}

const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

/** The file's rows as `{row, cells: {field: text}, overflows}`, where `row` is the number that a spreadsheet shows. */
export async function readSheet(bytes) {
  const text = textOf(bytes);
  const { delimiter, row: headerRow, width, columns } = findHeader(text);
  const rows = [];
  let row = 0;
  try {
    for await (const cells of Readable.from(chunksOf(text)).pipe(parse(dialect(delimiter)))) {
      row += 1;
      if (row > MOST_ROWS_WITH_BLANKS) throw refusal('too_many_rows');
      if (row <= headerRow || isBlank(cells)) continue;
      if (rows.length === MOST_ROWS) throw refusal('too_many_rows');
      const byField = Object.entries(columns).map(([field, [at]]) => [field, cells[at]?.trim() || undefined]);
      rows.push({ row, cells: Object.fromEntries(byField), overflows: !isBlank(cells.slice(width)) });
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const details = { row: error.records + 1 };
    throw refusal('csv_unreadable', {
      message: `Row ${details.row} has a quotation mark that is out of place or never closed`,
      details,
    });
  }
  return rows;
}
