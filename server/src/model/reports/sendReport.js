import { HOUR, MINUTE, instantAfter } from '@proof/domain/time/localTime';
import { isOutage } from '../../db/isOutage.js';
import { refusalsOf } from '../../external/mail/failures.js';
import { spendMailQuota } from '../quotas.js';
import { loadVisit, saveVisit } from '../visits/store.js';
import { alignDeliveries, isPending, updateDelivery } from './deliveries.js';
import { readyAt } from './readiness.js';
import { reportEmail } from './reportEmail.js';
import { currentPdf } from './reportFiles.js';
import { describeReport } from './reportHashes.js';
import { reportProblem } from './reportProblems.js';
import { reportRow, updateReportRow, withReportStatus } from './reportRows.js';

const WAITS = [5_000, 15_000, 30_000, 2 * MINUTE, 10 * MINUTE];
// After those waits a try is hourly, so this gives a mail server three days to come back.
const MOST_TRIES = WAITS.length + 72;
const MOST_RENDER_TRIES = 3;

const fromNow = ({ clock }, wait) => instantAfter(clock.now(), wait);
const nextTry = (deps, attempts) => fromNow(deps, WAITS[attempts] ?? HOUR);

/** One write for a claimed report, skipped if another process has taken it over. `settle` records where it stands. */
const step = (deps, { companyId, visitId, leaseId }, work) =>
  deps.db.writeCompany(companyId, async (trx, seq) => {
    const row = await reportRow(trx, visitId);
    if (row.leaseId !== leaseId) return undefined;
    const visit = await loadVisit(trx, visitId);
    async function settle(changes, status, problem, { hasPdf = true } = {}) {
      await updateReportRow(trx, visitId, changes);
      const linked = hasPdf && !visit.reportUrl ? { ...visit, reportUrl: `/visits/${visitId}/report` } : visit;
      await saveVisit(deps, trx, seq, visit, withReportStatus(linked, status, problem && reportProblem(problem)));
    }
    return work({ trx, seq, row, visit, settle });
  });

const finished = (stage = 'settled') => ({ stage, dueAt: null });

const finish = (settle, deliveries) =>
  deliveries.some(({ status }) => status === 'failed')
    ? settle(finished(), 'failed', 'refused')
    : settle(finished(), 'sent');

async function recipientsOf(trx, clientId) {
  const client = await trx.selectFrom('clients').select('reportEmails').where('id', '=', clientId).executeTakeFirst();
  return JSON.parse(client.reportEmails);
}

/** The sender's address is the operator's, so a client's answer is steered to the company's first owner. */
async function replyAddressOf(db, companyId) {
  const owner = await db
    .selectFrom('users')
    .select('email')
    .where((eb) => eb.and({ companyId, role: 'owner', active: 1 }))
    .orderBy('createdAt')
    .orderBy('id')
    .executeTakeFirst();
  return owner?.email;
}

/** Gives the round's deliveries if some are to be tried now. The visit may have moved on while its PDF was made. */
async function prepare(deps, pdf, { trx, seq, row, visit, settle }) {
  const now = deps.clock.now();
  const dueAt = row.stage === 'waiting' ? await readyAt(trx, visit, row, now) : now.toISOString();
  const isReady = dueAt !== null && dueAt <= now.toISOString();
  if (!isReady || describeReport(visit, pdf.company).factsHash !== pdf.factsHash) {
    return void (await updateReportRow(trx, visit.id, { dueAt }));
  }
  if (!visit.clientId) return settle(finished('no_client'), 'failed', 'no_client');

  const recipients = await recipientsOf(trx, visit.clientId);
  const deliveries = await alignDeliveries(trx, seq, row, { recipients, now });
  if (recipients.length === 0) return settle(finished(), 'failed', 'no_emails');
  if (!deliveries.some(isPending)) return finish(settle, deliveries);

  const untried = deliveries.filter(({ attempts }) => attempts === 0).length;
  const quota = untried > 0 ? await spendMailQuota(deps, trx, visit.companyId, untried) : { allowed: true };
  if (!quota.allowed) {
    return settle({ stage: 'sending', dueAt: fromNow(deps, quota.retryAfterS * 1000) }, 'generated', 'mail_quota');
  }
  await settle({ stage: 'sending' }, 'generated', row.attempts > 0 ? 'retrying' : undefined);
  return deliveries;
}

async function recordOutcome(deps, { deliveries, messageId, refused }, { trx, row, settle }) {
  const dueAt = nextTry(deps, row.attempts);
  function outcomeFor({ recipient }) {
    const refusal = refused.find(({ address }) => address === recipient);
    const sentAt = deps.clock.now().toISOString();
    if (!refusal) return { status: 'sent', sentAt, providerMessageId: messageId, error: null, nextTryAt: null };
    const isFinal = refusal.permanent || row.attempts + 1 >= MOST_TRIES;
    return { status: isFinal ? 'failed' : 'pending', error: refusal.reason, nextTryAt: isFinal ? null : dueAt };
  }

  const outcomes = deliveries.filter((delivery) => !isPending(delivery));
  for (const delivery of deliveries.filter(isPending)) {
    outcomes.push({ ...outcomeFor(delivery), attempts: delivery.attempts + 1 });
    await updateDelivery(trx, delivery.id, outcomes.at(-1));
  }
  if (!outcomes.some(isPending)) return finish(settle, outcomes);
  return settle({ dueAt, attempts: row.attempts + 1 }, 'generated', 'retrying');
}

function recordRenderFailure(deps, error, { trx, row, settle }) {
  deps.log.error({ err: error, visitId: row.visitId }, 'A report could not be made');
  return !isOutage(error) && row.attempts + 1 >= MOST_RENDER_TRIES
    ? settle(finished(), 'failed', 'render_failed', { hasPdf: false })
    : updateReportRow(trx, row.visitId, { dueAt: nextTry(deps, row.attempts), attempts: row.attempts + 1 });
}

/** Takes a claimed report as far as it can go now: the PDF, a delivery row for each address, and one email. */
export async function sendReport(deps, claim) {
  const visit = await loadVisit(deps.db.read, claim.visitId);
  const pdf = await currentPdf(deps, visit, { rebrand: true }).catch(async (error) => {
    await step(deps, claim, (at) => recordRenderFailure(deps, error, at));
  });
  const deliveries = pdf && (await step(deps, claim, (at) => prepare(deps, pdf, at)));
  if (!deliveries) return;

  const addresses = (rows) => rows.map(({ recipient }) => recipient);
  const deliverTo = addresses(deliveries.filter(isPending));
  const replyTo = await replyAddressOf(deps.db.read, claim.companyId);
  const result = await deps.mailer
    .send({ ...reportEmail(deps.config, pdf, deliveries[0].roundId), to: addresses(deliveries), deliverTo, replyTo })
    .catch((error) => ({ refused: refusalsOf(error, deliverTo) }));
  await step(deps, claim, (at) => recordOutcome(deps, { deliveries, refused: [], ...result }, at));
}
