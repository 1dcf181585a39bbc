import { notFound } from '../../access/lookup.js';
import { mayHandIn } from '../../access/rules.js';
import { hashOfSecret, newToken } from '../../access/tokens.js';
import { refusal } from '../../errors.js';
import { listPendingInvites, usersOf } from './memberships.js';

/** Stores a new session, and gives its token. */
export async function openSession(trx, { email, userId }, now) {
  const token = newToken();
  const at = now.toISOString();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashOfSecret(token), email, userId, createdAt: at, lastUsedAt: at })
    .execute();
  return token;
}

/** The user that a fresh sign-in acts as: the active one chosen last, or else one that has work to hand in. */
export async function usualUserId(db, email, now) {
  const users = await usersOf(db, email).selectAll('users').orderBy('users.chosenAt', 'desc').execute();
  const active = users.find((user) => user.active);
  if (active) return active.id;
  if ((await listPendingInvites(db, email)).length > 0) return null;
  return users.find((user) => mayHandIn(user, now))?.id ?? null;
}

const noteChoice = (trx, userId, now) =>
  trx.updateTable('users').set({ chosenAt: now.toISOString() }).where('id', '=', userId).execute();

/** Makes the actor's token act as this user from now on. */
export async function actAs(trx, actor, userId, now) {
  await noteChoice(trx, userId, now);
  await trx.updateTable('sessions').set({ userId }).where('tokenHash', '=', actor.tokenHash).execute();
}

/** A second token, so that work queued under the first is still sent to the company that it was done for. */
export async function switchCompany({ db, clock }, { email }, companyId) {
  const now = clock.now();
  const user = await usersOf(db.read, email)
    .selectAll('users')
    .where('companies.id', '=', companyId)
    .executeTakeFirst();
  if (!user) throw notFound('companyId');
  if (!user.active && !mayHandIn(user, now)) throw refusal('account_deactivated');
  return db.write(async (trx) => {
    await noteChoice(trx, user.id, now);
    return { token: await openSession(trx, { email, userId: user.id }, now) };
  });
}

export async function signOut({ db }, { tokenHash }) {
  await db.write((trx) => trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}
