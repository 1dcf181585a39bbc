import { MINUTE, instantAfter } from '@proof/domain/time/localTime';
import { loadCompany } from '../../db/loadCompany.js';
import { refusalsOf } from '../../external/mail/failures.js';
import { inviteEmail } from '../emails/accountEmails.js';

const RETRY_AFTER = 5 * MINUTE;

// Moving the due time is both the claim against other processes and the next try, should this one fail.
const claim = ({ db, clock }, { id, mailDueAt }) =>
  db.write((trx) =>
    trx
      .updateTable('invites')
      .set({ mailDueAt: instantAfter(clock.now(), RETRY_AFTER) })
      .where((eb) => eb.and({ id, mailDueAt }))
      .returningAll()
      .executeTakeFirst(),
  );

async function mailInvite({ db, mailer, config, log }, invite) {
  const company = await loadCompany(db.read, invite.companyId);
  try {
    await mailer.send({ to: invite.email, ...inviteEmail(company, invite, config.publicUrl) });
  } catch (error) {
    log.warn({ err: error, inviteId: invite.id }, 'An invite could not be mailed');
    if (!refusalsOf(error, [invite.email])[0].permanent) return false;
  }
  await db.write((trx) => trx.updateTable('invites').set({ mailDueAt: null }).where('id', '=', invite.id).execute());
  return true;
}

export async function mailDueInvites(deps, stopping) {
  const due = await deps.db.read
    .selectFrom('invites')
    .select(['id', 'mailDueAt'])
    .where('mailDueAt', '<=', deps.clock.now().toISOString())
    .orderBy('mailDueAt')
    .execute();
  for (const candidate of due) {
    if (stopping.aborted) return;
    const invite = await claim(deps, candidate);
    // With the mail server away, the rest wait for the next run and do not each sit out a timeout.
    if (invite && !(await mailInvite(deps, invite))) return;
  }
}
