import { hash } from 'node:crypto';
import { insertMany } from '../../db/batches.js';

const sortedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

/** The same for every repeat of an action. A photo goes by its id. */
const digestOf = (userId, { kind, work }) =>
  hash('sha256', JSON.stringify([userId, kind, kind === 'photo' ? work.id : work], sortedKeys)).slice(0, 32);

/** Parts actions into those that are `fresh`, and the statuses of those that were handed in before. */
export async function siftRepeats(trx, visitId, userId, actions) {
  const byDigest = new Map(actions.map((action) => [digestOf(userId, action), action]));
  const logged = await trx
    .selectFrom('visitWork')
    .select(['digest', 'status'])
    .where('visitId', '=', visitId)
    .where('digest', 'in', [...byDigest.keys()])
    .execute();
  for (const { digest } of logged) byDigest.delete(digest);
  return { fresh: [...byDigest.values()], repeated: logged.map(({ status }) => status) };
}

/** Records actions as merged, or as held when there is a `cause`. */
export function logWork(trx, seq, visitId, actions, { user, now, seen, clockRanBackwards, deviceTime }, cause = null) {
  const rows = actions.map((action) => ({
    visitId,
    digest: digestOf(user.id, action),
    userId: user.id,
    userName: user.name,
    kind: action.kind,
    status: cause ? 'held' : 'merged',
    cause,
    at: action.work.at ?? action.work.takenAt,
    receivedAt: now.toISOString(),
    seq,
    body: JSON.stringify({ work: action.work, seen, clockRanBackwards, deviceTime }),
  }));
  return insertMany(trx, 'visitWork', rows);
}
