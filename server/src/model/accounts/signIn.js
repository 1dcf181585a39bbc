import { invalid, refusal } from '../../errors.js';
import { refusalsOf } from '../../external/mail/failures.js';
import { longCodeEmail, signInEmail } from '../emails/accountEmails.js';
import { refundQuotas, resetQuotas, spendQuota, trySpending } from '../quotas.js';
import { LONG_CODE, USUAL_CODE, issueCode, redeemCode, withdrawCode } from './codes.js';
import { languageOf } from './memberships.js';
import { openSession, usualUserId } from './sessions.js';

const UNUSED_CODE_QUOTAS = ['unusedCodes', 'unusedCodesDaily'];

async function mailCode({ mailer, log }, email, message) {
  try {
    await mailer.send({ to: email, ...message });
  } catch (error) {
    const [{ permanent }] = refusalsOf(error, [email]);
    // A mail server's answer may quote the subject, which holds the code.
    log.error({ cause: error.code, responseCode: error.responseCode }, 'A sign-in code could not be mailed');
    if (permanent) throw invalid({ email: { code: 'undeliverable' } });
    throw refusal('unavailable', { message: 'The code could not be mailed. Try again shortly', retryAfterS: 30 });
  }
}

/** A usual `code`, or once the address has had its fill of those, the wait for more and a long code if it has none. */
async function nextCode(deps, trx, email, address) {
  const now = deps.clock.now();
  await spendQuota(deps, trx, 'codesByAddress', address);
  for (const quota of UNUSED_CODE_QUOTAS) {
    const { allowed, retryAfterS } = await trySpending(deps, trx, quota, email);
    if (allowed) continue;
    return { kind: LONG_CODE, code: await issueCode(trx, LONG_CODE, email, now, { keepLive: true }), retryAfterS };
  }
  return { kind: USUAL_CODE, code: await issueCode(trx, USUAL_CODE, email, now) };
}

async function deliverCode(deps, { email, language }, { kind, code }) {
  const compose = kind === USUAL_CODE ? signInEmail : longCodeEmail;
  try {
    await mailCode(deps, email, compose(language ?? (await languageOf(deps.db.read, email)), code));
  } catch (error) {
    // Asking again during an outage must not lock anyone out. A code that was guessed at stays counted.
    await deps.db.write(async (trx) => {
      const withdrawn = await withdrawCode(trx, kind, email);
      if (withdrawn && kind === USUAL_CODE) await refundQuotas(trx, UNUSED_CODE_QUOTAS, email);
    });
    throw error;
  }
  deps.onSignInCode?.(email, code);
}

/** Mails a new code, which replaces any earlier one. Past the limit it refuses, having mailed a long code instead. */
export async function startSignIn(deps, request, address) {
  const { retryAfterS, ...next } = await deps.db.write((trx) => nextCode(deps, trx, request.email, address));
  if (next.code) await deliverCode(deps, request, next);
  if (next.kind === USUAL_CODE) return { sent: true };
  const message = 'Too many codes were asked for. Sign in with the long code that was mailed in the last hour';
  throw refusal('rate_limited', { message, details: { longCode: true }, retryAfterS });
}

export async function finishSignIn(deps, { email, code }, address) {
  const now = deps.clock.now();
  const token = await deps.db.write(async (trx) => {
    await spendQuota(deps, trx, 'guessesByAddress', address);
    if (!deps.acceptAnyCode && !(await redeemCode(trx, { email, code }, now))) return null;
    await resetQuotas(trx, UNUSED_CODE_QUOTAS, email);
    return openSession(trx, { email, userId: await usualUserId(trx, email, now) }, now);
  });
  // Thrown once the transaction has committed, or the failed try would be rolled back with it.
  if (!token) throw refusal('wrong_code', { problems: { code: { code: 'wrong_code' } } });
  return { token };
}
