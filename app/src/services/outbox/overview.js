import { isFailed, isUnsent, perLane } from './items.js';

const countsOf = perLane((lane) => ({ unsent: lane.filter(isUnsent).length, failed: lane.filter(isFailed).length }));

export function countItems(queue) {
  const counts = queue.lanes().map(countsOf);
  const sum = (name) => counts.reduce((total, lane) => total + lane[name], 0);
  return { unsentCount: sum('unsent'), failedCount: sum('failed'), pendingCount: sum('unsent') - sum('failed') };
}

/** The unsent items by visit, oldest first. An item under way has its `progress`, from 0 to 1. */
export function groupItems(queue, flights) {
  const progress = new Map(flights.flatMap((flight) => flight.batch.map(({ id }) => [id, flight.progress])));
  return queue
    .lanes()
    .filter((lane) => countsOf(lane).unsent)
    .sort(([a], [b]) => a.order - b.order)
    .map((lane) => ({
      id: lane[0].visitId ?? lane[0].id,
      siteName: lane[0].siteName,
      recordedAt: lane[0].recordedAt,
      photosSent: lane.filter((item) => item.kind === 'photo' && !isUnsent(item)).length,
      photoCount: lane.filter((item) => item.kind === 'photo').length,
      items: lane.filter(isUnsent).map((item) => ({ ...item, progress: progress.get(item.id) })),
    }));
}
