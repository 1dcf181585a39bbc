import { CODE_DIGITS } from '../limits.js';
import { email, formatted, id, language, record, text } from './fields.js';
import { LONGEST } from './lengths.js';

const code = (problem, lengths) =>
  formatted(
    problem,
    (value) => /^\d+$/.test(value) && lengths.includes(value.length),
    (typed) => typed.normalize('NFKC').replace(/[\s.-]/g, ''),
  ).required();

export const signInStart = record({ email: email().required(), language: language() });
export const signInVerify = record({ email: email().required(), code: code('not_a_code', Object.values(CODE_DIGITS)) });
export const longCodeEntry = record({ code: code('not_a_long_code', [CODE_DIGITS.long]) });
export const companyChoice = record({ companyId: id().required() });
export const ownProfile = record({ name: text(LONGEST.name).required() });
