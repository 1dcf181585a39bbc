const VISIT_WRITES = ['checkIn', 'checklist', 'checkOut', 'unfinished'];

export const isVisitWrite = (item) => VISIT_WRITES.includes(item.kind);
export const isDeparture = (item) => item.kind === 'checkOut' || item.kind === 'unfinished';
export const isUpload = (item) => item.kind === 'photo' || item.kind === 'report';
export const isUnsent = (item) => item.status !== 'sent';
export const isFailed = (item) => item.status === 'failed';

/** One `PUT /visits/:id` body for a run of a visit's items. Each checklist item keeps its last tick and its last note. */
export function bodyOf(items) {
  const body = Object.assign({}, ...items.map(({ payload }) => payload));
  const ticks = new Map();
  for (const tick of items.flatMap(({ payload }) => payload.checklist ?? [])) {
    const earlier = ticks.get(tick.itemId);
    const latest = tick.noteOnly && earlier && !earlier.noteOnly ? earlier : tick;
    ticks.set(tick.itemId, { ...latest, note: tick.note === undefined ? earlier?.note : tick.note });
  }
  return ticks.size ? { ...body, checklist: [...ticks.values()] } : body;
}

/** Remembers what was worked out from a lane for as long as that lane is unchanged. */
export function perLane(derive) {
  const known = new WeakMap();
  return (lane) => {
    if (!known.has(lane)) known.set(lane, derive(lane));
    return known.get(lane);
  };
}
