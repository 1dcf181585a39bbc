import { isOutage } from '../db/isOutage.js';
import { isRefusal, refusal } from '../errors.js';

const CODES_BY_STATUS = { 403: 'forbidden', 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };
const DUPLICATE_KEY = ['23505', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE'];
const OUTAGE_RETRY_S = 30;

function asRefusal(error, request) {
  if (isRefusal(error)) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode];
    return code ? refusal(code) : refusal('invalid', { message: error.message });
  }
  if (DUPLICATE_KEY.includes(error.code)) return refusal('conflict');
  request.log.error({ err: error }, 'A request failed');
  return isOutage(error) ? refusal('unavailable', { retryAfterS: OUTAGE_RETRY_S }) : refusal('internal');
}

/** Answers any error in the API's one shape. Only a refusal's own words reach the caller. */
export function answerError(error, request, reply) {
  const refused = asRefusal(error, request);
  if (refused.retryAfterS) reply.header('retry-after', refused.retryAfterS);
  reply.code(refused.statusCode).header('cache-control', 'no-store').type('application/json').send(refused.toJSON());
}
