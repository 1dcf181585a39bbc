import { choice, email, formatted, id, record, text } from './fields.js';
import { LONGEST } from './lengths.js';

const code = formatted(
  'not_a_code',
  (value) => /^\d{6}$/.test(value),
  (typed) => typed.normalize('NFKC').replace(/[\s.-]/g, ''),
);

export const signInStart = record({ email: email().required(), language: choice(['en', 'es']) });
export const signInVerify = record({ email: email().required(), code: code.required() });
export const companyChoice = record({ companyId: id().required() });
export const ownProfile = record({ name: text(LONGEST.name).required() });
