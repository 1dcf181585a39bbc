import { millis } from '../time/localTime.js';
import { itemPhotoIds } from './checkOutGate.js';
import { isInTheFuture } from './flags.js';
import { WorkRefusal } from './refusal.js';
import { acceptsWorkAt } from './standing.js';
import { isHiddenPhoto, withoutProof } from './visitPhotos.js';

const findItem = (checklist, itemId) => checklist?.find((item) => item.itemId === itemId);

/** An item that asks no more of a phone than the version of the template which that phone had. */
export function asKnown(item, { known }) {
  if (!known?.checklist) return item;
  const old = findItem(known.checklist, item.itemId);
  return {
    ...item,
    required: item.required && Boolean(old?.required),
    needsPhoto: item.needsPhoto && Boolean(old?.needsPhoto),
  };
}

/** The later change wins. Where the order is known for certain, it counts for more than the phones' clocks. */
function isLater(tick, item, { user, now, seen, clockRanBackwards }) {
  if (!item.at || seen?.visitVersion >= item.changedIn) return true;
  if (clockRanBackwards && item.changedBy === user.id) return true;
  const believable = (at, receivedAt) => millis(isInTheFuture(at, receivedAt) ? receivedAt : at);
  if (item.changedBy === user.id) return millis(tick.at) >= millis(item.at);
  return believable(tick.at, now) >= believable(item.at, item.receivedAt);
}

function changed(visit, item, tick, context) {
  const sentIds = (tick.photoIds ?? []).filter((id) => !isHiddenPhoto(visit, id));
  const withPhotos = (kept) => itemPhotoIds(visit, { ...item, photoIds: [...kept, ...sentIds] });
  const note = tick.note === undefined ? item.note : tick.note?.trim() || null;
  // Its `done` is only what that phone showed, which says nothing against a colleague's tick.
  if (tick.noteOnly) return { ...item, note: visit.checkOut ? (item.note ?? note) : note };
  const stamp = {
    at: new Date(tick.at).toISOString(),
    receivedAt: context.now,
    changedBy: context.user.id,
    changedIn: visit.version + 1,
  };
  const onlyAdded = { ...item, note: item.note ?? note, photoIds: withPhotos(item.photoIds) };

  if (!isLater(tick, item, context)) return item.changedBy === context.user.id ? item : onlyAdded;
  if (visit.checkOut) return tick.done && !item.done ? { ...onlyAdded, ...stamp, done: true } : onlyAdded;
  // A person's own list replaces their last one, which drops a photo discarded before it was sent.
  const replacesOwn = tick.photoIds && item.changedBy === context.user.id;
  const kept = item.photoIds.filter((id) => !replacesOwn || visit.photos.some((photo) => photo.id === id));
  return { ...item, ...stamp, done: tick.done, note, photoIds: withPhotos(kept) };
}

export function mergeTick(visit, tick, context) {
  if (!visit.checkIn) throw new WorkRefusal('not_checked_in');
  const listed = findItem(visit.checklist, tick.itemId);
  const fromOtherVersion = findItem(context.known?.otherItems, tick.itemId);
  if (!listed && !fromOtherVersion) throw new WorkRefusal('unknown_item', { field: 'checklist.itemId' });
  if (!context.released && !acceptsWorkAt(visit, context.user.id, tick.at)) throw new WorkRefusal('visit_closed');

  const item = listed ?? { ...fromOtherVersion, required: false };
  let next = changed(visit, item, tick, context);
  if (next.done && !item.done && asKnown(item, context).needsPhoto && next.photoIds.length === 0) {
    if (!tick.photoIds?.length) throw new WorkRefusal('photo_required', { label: item.label });
    // Its photo was hidden while the tick travelled.
    next = withoutProof(visit, next);
  }
  if (JSON.stringify(next) === JSON.stringify(listed)) return visit;
  const checklist = listed
    ? visit.checklist.map((each) => (each === listed ? next : each))
    : [...visit.checklist, next];
  return { ...visit, checklist };
}
