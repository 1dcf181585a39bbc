import { t } from 'i18next';

const AREAS_WITH_CODES = ['errors', 'outbox', 'photos'];

/** One field's problem, `{code, ...params}`, in the user's language. */
export function problemText(problem, fallback = t('errors.problems.invalid')) {
  if (typeof problem === 'string') return problem;
  return t([`errors.problems.${problem.code}`, `errors.codes.${problem.code}`], {
    replace: problem,
    defaultValue: fallback,
  });
}

/** Any failure, in the user's language where its code is known. */
export function errorText(error) {
  if (error?.network) return t('errors.network');
  const [problem] = Object.values(error?.problems ?? {});
  if (error?.code === 'invalid' && problem) return problemText(problem, error.message);
  const keys = AREAS_WITH_CODES.map((area) => `${area}.codes.${error?.code}`);
  return (
    t(keys, { replace: error?.details, defaultValue: '' }) ||
    (error?.status < 500 && error.message) ||
    t('errors.unexpected')
  );
}

/** What the server said of each field, by the field's path. */
export function fieldTexts({ fields = {}, problems = {} }) {
  const paths = Object.keys({ ...fields, ...problems });
  return Object.fromEntries(paths.map((path) => [path, problemText(problems[path] ?? fields[path], fields[path])]));
}
