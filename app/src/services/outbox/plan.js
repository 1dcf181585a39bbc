// Which items may be sent now, and in what order. Pure: the sender says what is due and what is under way.
import { isDeparture, isFailed, isUnsent, isUpload, isVisitWrite, perLane } from './items.js';

const EVENTS_AT_ONCE = 4;
const UPLOADS_AT_ONCE = 4;
const LONGEST_BATCH = 50;
// With this many of a visit's uploads waiting to be tried again, trying the rest would only drain the battery.
const MOST_WAITING_UPLOADS = 6;

const knowledgeOf = ({ payload }) => JSON.stringify([payload.seen, payload.clockRanBackwards]);

/** The visit writes at the front of a lane that were recorded knowing the same things, and can share one request. */
function leadingBatch(events) {
  const [first] = events;
  if (!first || !isVisitWrite(first)) return events.slice(0, 1);
  const end = events.findIndex((item) => !isVisitWrite(item) || knowledgeOf(item) !== knowledgeOf(first));
  return events.slice(0, Math.min(end < 0 ? events.length : end, LONGEST_BATCH));
}

const planOf = perLane((lane) => {
  const unsent = lane.filter(isUnsent);
  const checkIn = unsent.find((item) => item.kind === 'checkIn');
  if (checkIn && isFailed(checkIn)) return { batch: [], uploads: [] };

  const pending = unsent.filter((item) => item.status === 'pending');
  const departure = pending.find(isDeparture);
  const photoOf = (item) => item.kind === 'photoEdit' && unsent.find(({ id }) => id === item.payload.photoId);
  // A photo can be captioned or hidden only once it is there, and only until its taker has checked out.
  const edited = pending.map(photoOf).filter((photo) => photo && !isFailed(photo));
  const events = pending.filter((item) => !isUpload(item) && !photoOf(item) && !(edited.length && isDeparture(item)));

  const photos = pending.filter((item) => item.kind === 'photo');
  photos.sort((a, b) => edited.includes(b) - edited.includes(a) || a.attempts - b.attempts);
  const isLast = (item) => item.kind === 'report' && unsent.every((other) => other === item || isFailed(other));
  const uploads = checkIn ? [] : [...photos, ...pending.filter(isLast)];
  return { batch: leadingBatch(events), uploads, checkIn, departure, edited };
});

/** `queued(id)`, `isDue(item)`, `isFlying(item)` and `goesAlone(item)` describe the moment. Gives runs of items. */
export function nextBatches(lanes, { flying, queued, isDue, isFlying, goesAlone }) {
  const plans = lanes.map(planOf);
  const isMoving = (item) => item?.status === 'pending' && (isFlying(item) || isDue(item));
  const newSiteOf = ({ checkIn }) => checkIn && queued(checkIn.payload.siteId);
  // The server allows one visit in progress a person, so it hears of a departure before the next arrival. A departure
  // that is stuck is not waited for.
  const leaving = plans.filter((plan) => {
    const { departure, checkIn, batch, edited } = plan;
    const goesWhole = checkIn && batch.includes(departure);
    return departure && !goesWhole && [newSiteOf(plan) ?? batch[0], ...edited].some(isMoving);
  });
  const mustWait = (plan) =>
    newSiteOf(plan) || (plan.checkIn && leaving.some(({ departure }) => departure.order < plan.checkIn.order));

  const flyingEvents = flying.filter((item) => !isUpload(item));
  const isFree = (item) =>
    !flyingEvents.some((other) => other.id === item.id || (other.visitId && other.visitId === item.visitId));
  const events = plans
    .filter((plan) => plan.batch.length && isDue(plan.batch[0]) && isFree(plan.batch[0]) && !mustWait(plan))
    .map(({ batch }) => (goesAlone(batch[0]) ? batch.slice(0, 1) : batch))
    .sort(([a], [b]) => a.order - b.order);
  if (events.length || flyingEvents.length) return events.slice(0, EVENTS_AT_ONCE - flyingEvents.length);

  const room = UPLOADS_AT_ONCE - flying.length;
  const uploads = [];
  for (const plan of [...leaving, ...plans.filter((other) => !leaving.includes(other))]) {
    if (uploads.length >= room) break;
    const due = plan.uploads.filter((item) => isDue(item) && !isFlying(item));
    const waiting = plan.uploads.filter((item) => !isMoving(item)).length;
    uploads.push(...(waiting < MOST_WAITING_UPLOADS ? due : due.filter((item) => item.tried)));
  }
  return uploads.slice(0, room).map((item) => [item]);
}
