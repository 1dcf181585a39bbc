import { randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@proof/domain/limits';
import { HOUR, MINUTE, instantAfter } from '@proof/domain/time/localTime';
import { hashOfSecret, newToken } from '../../access/tokens.js';

// An address can have one code of each kind, each under its own key. Anyone can replace a usual code or use up its
// tries. The long one is too long to guess, so it needs no limit on tries and nobody can spoil it.
export const USUAL_CODE = { digits: CODE_DIGITS.usual, life: 10 * MINUTE, mostTries: 5, keyOf: (email) => email };
export const LONG_CODE = { digits: CODE_DIGITS.long, life: HOUR, keyOf: (email) => `${email} long` };

/** Stores a new code and gives it. With `keepLive`, one that is still valid stays, and nothing is given. */
export async function issueCode(trx, kind, email, now, { keepLive = false } = {}) {
  const code = Array.from({ length: kind.digits }, () => randomInt(10)).join('');
  const salt = newToken();
  const stored = { salt, codeHash: hashOfSecret(salt + code), tries: 0, expiresAt: instantAfter(now, kind.life) };
  const issued = await trx
    .insertInto('signInCodes')
    .values({ email: kind.keyOf(email), ...stored })
    .onConflict((conflict) => {
      const replace = conflict.column('email').doUpdateSet(stored);
      return keepLive ? replace.where('signInCodes.expiresAt', '<=', now.toISOString()) : replace;
    })
    .returning('email')
    .executeTakeFirst();
  return issued && code;
}

/** Takes back a code that could not be mailed, and says whether it did. One that has used a limited try stays. */
export async function withdrawCode(trx, kind, email) {
  const withdrawn = await trx
    .deleteFrom('signInCodes')
    .where('email', '=', kind.keyOf(email))
    .$if(Boolean(kind.mostTries), (codes) => codes.where('tries', '=', 0))
    .returning('email')
    .executeTakeFirst();
  return Boolean(withdrawn);
}

export const forgetCodes = (trx, email) =>
  trx
    .deleteFrom('signInCodes')
    .where('email', 'in', [USUAL_CODE.keyOf(email), LONG_CODE.keyOf(email)])
    .execute();

// The try is counted and the row locked in one statement, so guesses sent together share the five tries.
export async function redeemCode(trx, { email, code }, now) {
  const kind = code.length === LONG_CODE.digits ? LONG_CODE : USUAL_CODE;
  const stored = await trx
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', kind.keyOf(email))
    .$if(Boolean(kind.mostTries), (codes) => codes.where('tries', '<', kind.mostTries))
    .where('expiresAt', '>', now.toISOString())
    .returning(['salt', 'codeHash'])
    .executeTakeFirst();
  if (!stored || stored.codeHash !== hashOfSecret(stored.salt + code)) return false;
  await forgetCodes(trx, email);
  return true;
}
