import { HOUR, millis } from '@proof/domain/time/localTime';
import { LRUCache } from 'lru-cache';
import { refusal } from '../errors.js';
import { loadAccess } from './loadAccess.js';
import { hashOfSecret, TOKEN_LIFE } from './tokens.js';

// A person counts as one, and so does each site that their access lists.
const CACHE_SIZE = 250_000;
const sizeOf = ({ teamSiteIds, siteIds }) => 20 + teamSiteIds.size + (siteIds?.length ?? 0);

/**
 * Gives a function from an Authorization header to the actor. It costs one query, which also reads the number of
 * the company's last setup change; cached access is used only while that number is the one it was built at.
 * So a change of access holds from the next request, whichever process made it.
 */
export function authenticator({ db, clock, log }) {
  const accessByUser = new LRUCache({ maxSize: CACHE_SIZE, sizeCalculation: sizeOf });
  const sessionQuery = db.read
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .select(['sessions.email', 'sessions.userId', 'sessions.lastUsedAt', 'companies.seq', 'companies.setupSeq'])
    .where('tokenHash', '=', '')
    .compile();

  // A token's last use is noted once an hour, and a failure to note it must not stop a read.
  const noteUse = (tokenHash, now) =>
    db
      .write((trx) =>
        trx.updateTable('sessions').set({ lastUsedAt: now.toISOString() }).where('tokenHash', '=', tokenHash).execute(),
      )
      .catch((error) => log.warn({ err: error }, 'The use of a token could not be noted'));

  async function accessOf({ userId, setupSeq }) {
    const known = accessByUser.get(userId);
    if (known?.setupSeq === setupSeq) return known;
    const access = { ...(await loadAccess(db.read, userId)), setupSeq };
    accessByUser.set(userId, access);
    return access;
  }

  return async function authenticate(authorization = '') {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    if (!token) throw refusal('unauthenticated');
    const tokenHash = hashOfSecret(token);
    const [session] = (await db.read.executeQuery({ ...sessionQuery, parameters: [tokenHash] })).rows;
    const now = clock.now();
    const idleFor = session && now - millis(session.lastUsedAt);
    if (!session || idleFor > TOKEN_LIFE) throw refusal('unauthenticated');
    if (idleFor > HOUR) await noteUse(tokenHash, now);

    const access = session.userId ? await accessOf(session) : { userId: null };
    return { ...access, email: session.email, tokenHash, companySeq: session.seq };
  };
}
