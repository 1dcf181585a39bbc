import { randomInt } from 'node:crypto';
import { MINUTE, instantAfter } from '@proof/domain/time/localTime';
import { hashOfSecret, newToken } from '../../access/tokens.js';
import { invalid, refusal } from '../../errors.js';
import { refusalsOf } from '../../external/mail/failures.js';
import { signInEmail } from '../emails/accountEmails.js';
import { refundQuotas, resetQuotas, spendQuota } from '../quotas.js';
import { languageOf } from './memberships.js';
import { openSession, usualUserId } from './sessions.js';

const CODE_LIFE = 10 * MINUTE;
const MOST_TRIES = 5;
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

function storeCode(trx, email, code, now) {
  const salt = newToken();
  const expiresAt = instantAfter(now, CODE_LIFE);
  const stored = { salt, codeHash: hashOfSecret(salt + code), tries: 0, expiresAt };
  return trx
    .insertInto('signInCodes')
    .values({ email, ...stored })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(stored))
    .execute();
}

/** Mails a new code, which replaces any earlier one. */
export async function startSignIn(deps, { email, language }, address) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const message = signInEmail(language ?? (await languageOf(deps.db.read, email)), code);
  await deps.db.write(async (trx) => {
    await spendQuota(deps, trx, 'codesByAddress', address);
    for (const quota of UNUSED_CODE_QUOTAS) await spendQuota(deps, trx, quota, email);
    await storeCode(trx, email, code, deps.clock.now());
  });
  try {
    await mailCode(deps, email, message);
  } catch (error) {
    // Asking again during an outage must not lock anyone out. A code that was guessed at stays counted.
    await deps.db.write(async (trx) => {
      const unused = trx.deleteFrom('signInCodes').where((eb) => eb.and({ email, tries: 0 }));
      if (await unused.returning('email').executeTakeFirst()) await refundQuotas(trx, UNUSED_CODE_QUOTAS, email);
    });
    throw error;
  }
  deps.onSignInCode?.(email, code);
  return { sent: true };
}

// The try is counted and the row locked in one statement, so guesses sent together share the five tries.
async function redeemCode(trx, { email, code }, now) {
  const stored = await trx
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', now.toISOString())
    .returning(['salt', 'codeHash'])
    .executeTakeFirst();
  if (!stored || stored.codeHash !== hashOfSecret(stored.salt + code)) return false;
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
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
