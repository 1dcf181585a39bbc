import { validate } from '@proof/domain/schemas/validate';
import { invalid } from '../errors.js';

/** The input as the schema tidies it, or a 400 that names each field at fault. */
export function checked(schema, input) {
  const { value, problems } = validate(schema, input);
  if (problems) throw invalid(problems);
  return value;
}
