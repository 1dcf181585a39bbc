// Counters kept in the database, so that every server process shares them.
import { DAY, MINUTE, instantAfter, millis } from '@proof/domain/time/localTime';
import { sql } from 'kysely';
import { refusal } from '../errors.js';

const QUOTAS = {
  codesByAddress: { most: 300, per: MINUTE },
  guessesByAddress: { most: 600, per: MINUTE },
  unusedCodes: { most: 10, per: 15 * MINUTE },
  unusedCodesDaily: { most: 60, per: DAY },
  companiesByAddress: { most: 60, per: MINUTE },
  companiesByEmail: { most: 20, per: DAY },
  invites: { most: 300, per: DAY },
};
const DAILY_MAIL = { atFirst: 1000, moreEachDay: 500, most: 20_000 };

async function spend(trx, name, amount, { most, per }, now) {
  const hasReset = sql`quotas."resetsAt" <= ${now.toISOString()}`;
  const spent = await trx
    .insertInto('quotas')
    .values({ name, spent: amount, resetsAt: instantAfter(now, per) })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({
          spent: sql`excluded.spent + case when ${hasReset} then 0 else quotas.spent end`,
          resetsAt: sql`case when ${hasReset} then excluded."resetsAt" else quotas."resetsAt" end`,
        })
        .where(sql`(${hasReset} or quotas.spent + excluded.spent <= ${most})`),
    )
    .returning('name')
    .executeTakeFirst();
  if (spent) return { allowed: true };
  const { resetsAt } = await trx.selectFrom('quotas').select('resetsAt').where('name', '=', name).executeTakeFirst();
  return { allowed: false, retryAfterS: Math.ceil((millis(resetsAt) - now) / 1000) };
}

/** Counts one use of a quota by a subject, such as an email or a network address. Gives `{allowed, retryAfterS}`. */
export const trySpending = ({ clock }, trx, quota, subject) =>
  spend(trx, `${quota} ${subject}`, 1, QUOTAS[quota], clock.now());

/** The same, but throws 429 where that is not allowed. */
export async function spendQuota(deps, trx, quota, subject, code = 'rate_limited') {
  const { allowed, retryAfterS } = await trySpending(deps, trx, quota, subject);
  if (!allowed) throw refusal(code, { retryAfterS });
}

const setSpent = (trx, quotas, subject, spent) =>
  trx
    .updateTable('quotas')
    .set({ spent })
    .where(
      'name',
      'in',
      quotas.map((quota) => `${quota} ${subject}`),
    )
    .execute();

export const resetQuotas = (trx, quotas, subject) => setSpent(trx, quotas, subject, 0);
export const refundQuotas = (trx, quotas, subject) => setSpent(trx, quotas, subject, sql`spent - 1`);

/** Counts a report's recipients against the company's daily allowance, which grows with the company's age. */
export async function spendMailQuota({ clock }, trx, companyId, recipientCount) {
  const now = clock.now();
  const { createdAt } = await trx
    .selectFrom('companies')
    .select('createdAt')
    .where('id', '=', companyId)
    .executeTakeFirst();
  const ageInDays = Math.max(0, Math.floor((now - millis(createdAt)) / DAY));
  const most = Math.min(DAILY_MAIL.most, DAILY_MAIL.atFirst + ageInDays * DAILY_MAIL.moreEachDay);
  return spend(trx, `mail ${companyId}`, recipientCount, { most, per: DAY }, now);
}
