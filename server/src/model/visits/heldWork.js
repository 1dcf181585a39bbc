import { managedVisit } from './findVisit.js';
import { saveVisit, withInternal } from './store.js';
import { logWork, siftRepeats } from './workLog.js';

export const receiptFor = (visit) => ({ id: visit.id, held: true });

/** Keeps actions aside for a manager. Gives the visit, still to be saved. */
export async function holdActions(trx, seq, visit, actions, context, cause) {
  await logWork(trx, seq, visit.id, actions, context, cause);
  const { id } = context.user;
  const arrives =
    actions.some(({ kind }) => kind === 'checkIn') && !visit.attendance.some(({ userId }) => userId === id);
  return withInternal(
    { ...visit, heldCount: visit.heldCount + actions.length },
    // A visit that its schedule took back has to be seen again, or nobody could decide.
    { withdrawn: false, heldCheckIns: { ...visit.internal.heldCheckIns, ...(arrives && { [id]: cause }) } },
  );
}

export async function holdPhoto(deps, trx, seq, visit, { caller, cause, photo }) {
  const { fresh } = await siftRepeats(trx, visit.id, caller.userId, [{ kind: 'photo', work: photo }]);
  if (fresh.length === 0) return visit;
  const context = { user: { id: caller.userId, name: caller.name }, now: deps.clock.now() };
  return saveVisit(deps, trx, seq, visit, await holdActions(trx, seq, visit, fresh, context, cause));
}

export async function listHeldWork(deps, actor, id) {
  await managedVisit(deps.db.read, actor, id);
  const rows = await deps.db.read
    .selectFrom('visitWork')
    .select(['digest as id', 'kind', 'status', 'cause', 'userId', 'userName', 'at', 'receivedAt', 'decidedAt', 'body'])
    .where('visitId', '=', id)
    .where('status', '!=', 'merged')
    .orderBy('at')
    .orderBy('seq')
    .orderBy('digest')
    .execute();
  return { items: rows.map(({ body, ...row }) => ({ ...row, work: JSON.parse(body).work })), next: null };
}
