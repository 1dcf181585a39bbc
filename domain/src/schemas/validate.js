import { ValidationError } from 'yup';

const MOST_DEPTH = 12;
const MOST_PROBLEMS = 60;

const isTooDeep = (value, depth = 1) =>
  typeof value === 'object' &&
  value !== null &&
  (depth > MOST_DEPTH || Object.values(value).some((inner) => isTooDeep(inner, depth + 1)));

// Yup throws on keys such as `constructor` and `toString`, and no schema has a field by those names.
function plainCopy(value) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(plainCopy);
  const copy = {};
  for (const key of Object.keys(value)) if (!(key in copy)) copy[key] = plainCopy(value[key]);
  return copy;
}

/** Gives `{value}`, tidied and without unknown keys, or `{problems}` with the first problem of each field. */
export function validate(schema, input) {
  if (isTooDeep(input)) return { problems: { body: { code: 'too_deep', max: MOST_DEPTH } } };
  try {
    const options = { abortEarly: false, stripUnknown: true, disableStackTrace: true };
    return { value: schema.validateSync(plainCopy(input), options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = {};
    const failures = error.inner.length > 0 ? error.inner.slice(0, MOST_PROBLEMS) : [error];
    for (const { path, errors } of failures) problems[path || 'body'] ??= errors[0];
    return { problems };
  }
}
