// The building blocks of every form and request. Yup would turn 12 into "12" and "1 2" into 12, so each
// builder casts from the original value itself. A rule fails with `{code, ...params}`; problems.js has the words.
import { array, boolean, number, object, setLocale, string } from 'yup';

setLocale({
  mixed: {
    default: { code: 'invalid' },
    required: { code: 'required' },
    defined: { code: 'required' },
    notNull: { code: 'required' },
    notType: ({ type }) => ({ code: `not_${type}` }),
    oneOf: ({ values }) => ({ code: 'not_a_choice', choices: values }),
  },
  string: { min: ({ min }) => ({ code: 'too_short', min }), max: ({ max }) => ({ code: 'too_long', max }) },
  number: {
    min: ({ min }) => ({ code: 'too_small', min }),
    max: ({ max }) => ({ code: 'too_large', max }),
    integer: { code: 'not_whole' },
  },
  array: { min: ({ min }) => ({ code: 'too_few', min }), max: ({ max }) => ({ code: 'too_many', max }) },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL =
  /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+)*@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;
const INSTANT = /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/i;
const NUMERIC = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
// NUL, which PostgreSQL cannot store, and the other control characters but for tabs and line breaks.
const CONTROLS = /[^\P{Cc}\t\n\r]/gu;
const HALF_CHARACTERS = /\p{Cs}/gu;
const INVISIBLES = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

export const isId = (value) => UUID.test(value);

const blankFor = (schema) => (schema.spec.nullable ? null : undefined);

const tidied = (tidy) =>
  string().transform((_, typed, schema) => {
    if (typeof typed !== 'string') return typed;
    const value = tidy(typed.replace(CONTROLS, '').replace(HALF_CHARACTERS, '\ufffd')).trim();
    return value === '' && schema.spec.nullable ? null : value;
  });

/** Text of a fixed format, where a copy and paste may have brought invisible characters along. */
export const formatted = (code, isValid, tidy = (typed) => typed) =>
  tidied((typed) => tidy(typed.replace(INVISIBLES, '').trim())).test({
    name: 'format',
    message: { code },
    skipAbsent: true,
    test: (value, { createError }) => (value === '' ? createError({ message: { code: 'required' } }) : isValid(value)),
  });

const lowerCase = (typed) => typed.toLowerCase();

function isDate(value) {
  if (!/^(19[7-9]|2\d\d)\d-\d\d-\d\d$/.test(value)) return false;
  const day = new Date(value);
  return !Number.isNaN(day.getTime()) && day.toISOString().startsWith(value);
}

const isInstant = (value) => isDate(INSTANT.exec(value)?.[1] ?? '') && !Number.isNaN(Date.parse(value));

// Asking Intl is slow, and an import asks for every row.
const zonesSeen = new Map();

function knownZone(name) {
  if (!/^[a-z][\w/+-]{0,60}$/i.test(name)) return null;
  const key = name.toLowerCase();
  try {
    if (!zonesSeen.has(key))
      zonesSeen.set(key, new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
    return zonesSeen.get(key);
  } catch {
    return null;
  }
}

// Intl also swaps a zone for its older alias (Asia/Kolkata for Asia/Calcutta), so only its capitals are taken.
function tidyZone(typed) {
  const name = typed.replace(/ /g, '_');
  const known = knownZone(name);
  return known?.toLowerCase() === name.toLowerCase() ? known : name;
}

export const record = (shape) => object(shape).default(undefined);

// One item past the limit is enough to refuse a list, and spares checking the rest.
export const list = (of, max) =>
  array(of.defined())
    .transform((_, given) => (Array.isArray(given) ? given.slice(0, max + 1) : given))
    .max(max);

/** A list that drops repeats. It compares items as they were cast, so two spellings of an email are one. */
export const uniqueList = (of, max) =>
  list(of, max).transform((items) =>
    Array.isArray(items) && items.length <= max
      ? [...new Set(items.map((item) => of.cast(item, { assert: false })))]
      : items,
  );

export const text = (max) => tidied((typed) => typed.replace(/[\t\n\r]+/g, ' ').normalize('NFC')).max(max);
export const paragraph = (max) => tidied((typed) => typed.replace(/\r\n?/g, '\n').normalize('NFC')).max(max);
export const choice = (values) => tidied((typed) => typed).oneOf(values);
export const language = () => choice(['en', 'es']);
export const id = () => formatted('not_an_id', isId, lowerCase);
export const idList = (max) => uniqueList(id(), max);
export const email = () => formatted('not_an_email', (value) => value.length <= 254 && EMAIL.test(value), lowerCase);
export const sha256 = () => formatted('not_a_checksum', (value) => /^[0-9a-f]{64}$/.test(value), lowerCase);
export const date = () => formatted('not_a_date', isDate);
export const timeZone = () => formatted('not_a_time_zone', (value) => knownZone(value) !== null, tidyZone);

export const instant = () =>
  formatted('not_an_instant', isInstant, (typed) => (isInstant(typed) ? new Date(typed).toISOString() : typed));

export const timeOfDay = () =>
  formatted(
    'not_a_time',
    (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
    (typed) => typed.replace(/^\d:/, '0$&'),
  );

export const colour = () =>
  formatted(
    'not_a_colour',
    (value) => /^#[0-9A-F]{6}$/.test(value),
    (typed) =>
      typed
        .toUpperCase()
        .replace(/^(?=\w)/, '#')
        .replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3'),
  );

export const decimal = (min, max) =>
  number()
    .transform((_, given, schema) => {
      if (typeof given !== 'string') return given;
      const typed = given.trim().replace('\u2212', '-');
      if (typed === '') return blankFor(schema);
      return typed.length <= 40 && NUMERIC.test(typed) ? Number(typed.replace(',', '.')) : NaN;
    })
    .min(min)
    .max(max);

export const integer = (min, max) => decimal(min, max).integer();
export const latitude = () => decimal(-90, 90);
export const longitude = () => decimal(-180, 180);

export const flag = () => boolean().transform((_, given) => given);

/** A flag in a query string or a multipart field, where everything is text. */
export const textFlag = () => boolean().transform((cast, given) => (typeof given === 'string' ? cast : given));

export const pageFields = { limit: integer(1, 500).default(50), cursor: text(4000) };
