// A visit can be given another site while a phone works at the old one. One client must never get another's evidence.
import { managesVisit } from '../../access/visits.js';
import { withSite } from './copySetup.js';

const siteNamedBy = (row) => JSON.parse(row.body).seen?.siteId;
const arrivalsElsewhere = (visit, rows) =>
  rows.filter((row) => row.kind === 'checkIn' && (siteNamedBy(row) ?? visit.siteId) !== visit.siteId);

/** Takes a visit that has not started back to a former site of its own, if that is where the held work was done. */
export async function atSiteOfWork(trx, setup, actor, visit, rows) {
  const [siteId] = arrivalsElsewhere(visit, rows).map(siteNamedBy);
  const hasWorkHere = visit.checkIn || rows.some((row) => siteNamedBy(row) === visit.siteId);
  if (!siteId || hasWorkHere || !managesVisit(actor, { ...visit, siteId })) return visit;
  const wasThere = await trx
    .selectFrom('visitPasts')
    .select('id')
    .where((eb) => eb.and({ id: visit.id, siteId }))
    .executeTakeFirst();
  return wasThere ? withSite(setup, visit, siteId) : visit;
}

/** The people whose held work is of another site than the visit's, as `{userId: cause}`. */
export function peopleElsewhere(visit, rows) {
  const earlier = Object.keys(visit.internal.heldCheckIns).filter((userId) => {
    const hasArrival = rows.some((row) => row.kind === 'checkIn' && row.userId === userId);
    return visit.internal.heldCheckIns[userId] === 'site_changed' && !hasArrival;
  });
  const userIds = [...earlier, ...arrivalsElsewhere(visit, rows).map(({ userId }) => userId)];
  return Object.fromEntries(userIds.map((userId) => [userId, 'site_changed']));
}
