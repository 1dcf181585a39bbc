import { randomUUID } from 'node:crypto';
import { instantAfter } from '@proof/domain/time/localTime';

// Short, so that another process soon takes over from one that died. A live one keeps renewing it.
const LEASE_MS = 20_000;
const RENEW_EVERY_MS = 5_000;

const leaseEnd = (clock) => instantAfter(clock.now(), LEASE_MS);

const nextDue = (db, now) =>
  db
    .selectFrom('reports')
    .select('visitId')
    .where('dueAt', '<=', now)
    .where((eb) => eb.or([eb('leaseUntil', 'is', null), eb('leaseUntil', '<=', now)]))
    .orderBy('dueAt')
    .limit(1);

/** Takes one due report for this process alone, or gives undefined. `busyIds` are those it is already working on. */
export async function claimReport({ db, clock }, busyIds) {
  const now = clock.now().toISOString();
  const candidate = (source) =>
    nextDue(source, now).$if(busyIds.length > 0, (due) => due.where('visitId', 'not in', busyIds));
  if (!(await candidate(db.read).executeTakeFirst())) return undefined;
  return db.write((trx) =>
    trx
      .updateTable('reports')
      .set({ leaseId: randomUUID(), leaseUntil: leaseEnd(clock) })
      .where('visitId', '=', db.dialect === 'postgres' ? candidate(trx).forUpdate().skipLocked() : candidate(trx))
      .returningAll()
      .executeTakeFirst(),
  );
}

/** Keeps a claim for as long as `work` runs, then gives it up. */
export async function underLease({ db, clock, log }, { visitId, leaseId }, work) {
  const setLease = (lease) =>
    db
      .write((trx) =>
        trx
          .updateTable('reports')
          .set(lease)
          .where((eb) => eb.and({ visitId, leaseId }))
          .execute(),
      )
      .catch((error) => log.warn({ err: error, visitId }, 'The lease on a report could not be updated'));
  const renewal = setInterval(() => setLease({ leaseUntil: leaseEnd(clock) }), RENEW_EVERY_MS);
  try {
    await work();
  } finally {
    clearInterval(renewal);
  }
  // Not reached after a failure, when the lease's own end is the wait before the next try.
  await setLease({ leaseId: null, leaseUntil: null });
}
