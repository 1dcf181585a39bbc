import { randomUUID } from 'node:crypto';
import { readPage } from '../../db/paging.js';
import { managedVisit } from '../visits/findVisit.js';

const roundDeliveries = (db, { visitId, roundId }) =>
  db
    .selectFrom('deliveries')
    .selectAll()
    .where((eb) => eb.and({ visitId, roundId }))
    .orderBy('recipient')
    .execute();

export const updateDelivery = (trx, id, changes) =>
  trx.updateTable('deliveries').set(changes).where('id', '=', id).execute();

export const isPending = ({ status }) => status === 'pending';

/** Makes a round's rows match the client's addresses, which can change between tries. Gives the rows of those. */
export async function alignDeliveries(trx, seq, round, { recipients, now }) {
  const known = await roundDeliveries(trx, round);
  for (const { id } of known.filter((row) => isPending(row) && !recipients.includes(row.recipient))) {
    await updateDelivery(trx, id, { status: 'failed', nextTryAt: null, error: 'No longer one of the report emails' });
  }
  const common = { visitId: round.visitId, roundId: round.roundId, seq, status: 'pending', attempts: 0 };
  const added = recipients
    .filter((recipient) => !known.some((row) => row.recipient === recipient))
    .map((recipient) => ({ id: randomUUID(), recipient, ...common, createdAt: now.toISOString() }));
  if (added.length > 0) await trx.insertInto('deliveries').values(added).execute();
  return [...known.filter((row) => recipients.includes(row.recipient)), ...added];
}

export async function listDeliveries(db, actor, visitId, query) {
  await managedVisit(db, actor, visitId);
  const rows = db.selectFrom('deliveries').selectAll().where('visitId', '=', visitId);
  const { items, next } = await readPage(rows, query, { by: ['seq', 'id'], direction: 'desc', numeric: ['seq'] });
  return { items: items.map(({ recipient, seq: _, ...delivery }) => ({ ...delivery, to: [recipient] })), next };
}
