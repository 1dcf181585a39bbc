import { invalid } from '../errors.js';

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const FITS = {
  string: (value) => typeof value === 'string' && !value.includes('\0'),
  number: (value) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
  float: Number.isFinite,
};

function parse(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The values of a cursor, each checked against its type: `string`, `number` (a whole one) or `float`. */
export function decodeCursor(cursor, types, field = 'cursor') {
  const values = parse(cursor);
  if (Array.isArray(values) && values.length === types.length && types.every((type, at) => FITS[type](values[at]))) {
    return values;
  }
  throw invalid({ [field]: { code: 'not_a_cursor' } });
}

/** One page of a select, ordered by the `by` columns. Together they must be unique, and none may be null. */
export async function readPage(select, { limit, cursor }, { by, direction = 'asc', numeric = [], floats = [] }) {
  let page = by.reduce((ordered, column) => ordered.orderBy(column, direction), select).limit(limit + 1);
  if (cursor) {
    const typeOf = (column) => (floats.includes(column) ? 'float' : numeric.includes(column) ? 'number' : 'string');
    const last = decodeCursor(cursor, by.map(typeOf));
    page = page.where((eb) => eb(eb.refTuple(...by), direction === 'asc' ? '>' : '<', eb.tuple(...last)));
  }
  const rows = await page.execute();
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? encodeCursor(by.map((column) => items.at(-1)[column.split('.').at(-1)])) : null;
  return { items, next };
}
