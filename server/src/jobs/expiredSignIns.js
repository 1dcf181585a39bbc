import { HOUR, instantAfter } from '@proof/domain/time/localTime';
import { TOKEN_LIFE } from '../access/tokens.js';

function forgetExpired({ db, clock }) {
  const now = clock.now();
  return db.write(async (trx) => {
    await trx.deleteFrom('signInCodes').where('expiresAt', '<', now.toISOString()).execute();
    await trx.deleteFrom('quotas').where('resetsAt', '<', now.toISOString()).execute();
    await trx.deleteFrom('sessions').where('lastUsedAt', '<', instantAfter(now, -TOKEN_LIFE)).execute();
  });
}

export const job = { name: 'expiredSignIns', everyMs: HOUR, run: forgetExpired };
