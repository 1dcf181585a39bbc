import { describeProblem } from '@proof/domain/schemas/problems';

const CATALOGUE = {
  invalid: [400, 'The request is not valid'],
  wrong_code: [400, 'The code is wrong or has expired. Check it, or ask for a new one'],
  reason_required: [400, 'The position could not be verified, so a reason is required'],
  check_out_incomplete: [400, 'The visit is not ready for check-out'],
  checksum_mismatch: [400, 'The file was damaged on the way. Send it again'],
  not_utf8: [400, 'The file is not UTF-8 text. In your spreadsheet, choose Save As and the format "CSV UTF-8"'],
  csv_unreadable: [400, 'The file cannot be read as CSV'],
  csv_no_header: [400, 'No header row was found. The file needs a "name" column and a "client" column'],
  csv_repeated_column: [400, 'The header has the same column twice'],
  unauthenticated: [401, 'Sign in to continue'],
  forbidden: [403, 'Your role does not allow this'],
  no_company: [403, 'Create or join a company first'],
  account_deactivated: [403, 'Your account in this company has been deactivated'],
  not_found: [404, 'Not found'],
  address_not_found: [404, 'No place matches that address'],
  conflict: [409, 'This conflicts with what is already stored'],
  id_taken: [409, 'That id is already in use'],
  already_member: [409, 'This person already belongs to the company'],
  already_invited: [409, 'Someone else has already invited this person'],
  invite_closed: [409, 'The invite has already been accepted or revoked'],
  last_owner: [409, 'A company needs an owner. Make someone else an owner first'],
  client_has_sites: [409, 'The client still has sites. Move or delete them first'],
  visit_in_progress: [409, 'Another visit is still in progress. Finish it first'],
  visit_closed: [409, 'The visit is closed'],
  visit_not_completed: [409, 'The visit has no report until it is completed'],
  photos_pending: [409, 'Some photos have not arrived yet. Wait for them, or send the report without them'],
  photo_limit: [409, 'One person can add at most 60 photos to a visit'],
  photo_required: [400, 'The item needs a photo before it can be ticked'],
  unknown_item: [404, 'The checklist has no such item'],
  not_checked_in: [409, 'Check in first'],
  visit_started: [409, 'The visit has started, so its site, time and checklist can no longer change'],
  cannot_reopen: [409, 'Only a missed or unfinished visit can be reopened'],
  too_large: [413, 'The request is too large'],
  too_many_rows: [413, 'The file has more than 10,000 rows. Split it and import each part'],
  rate_limited: [429, 'Too many requests. Try again shortly'],
  mail_quota: [429, 'The company has sent all the mail that it may for now. Try again later'],
  internal: [500, 'Something went wrong on the server. Try again'],
  unavailable: [503, 'The server cannot do this just now. Try again shortly'],
  geocoder_unavailable: [503, 'Addresses cannot be looked up just now. Use your location or type the coordinates'],
};

class Refusal extends Error {
  constructor(code, { message, problems, details, retryAfterS }) {
    const [statusCode, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage);
    Object.assign(this, { code, statusCode, problems, details, retryAfterS });
  }

  toJSON() {
    const { code, message, problems, details } = this;
    return { error: { code, message, fields: problems && describeAll(problems), problems, details } };
  }
}

const describeAll = (problems) =>
  Object.fromEntries(Object.entries(problems).map(([path, problem]) => [path, describeProblem(problem)]));

/** An error that the caller is meant to see. `problems` is `{path: {code, ...params}}`. */
export const refusal = (code, extras = {}) => new Refusal(code, extras);

export const isRefusal = (error) => error instanceof Refusal;

export function invalid(problems) {
  const [[path, problem]] = Object.entries(problems);
  return refusal('invalid', { problems, message: `${path}: ${describeProblem(problem)}` });
}
