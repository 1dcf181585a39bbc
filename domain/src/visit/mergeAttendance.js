import { hasPosition } from '../geo/distance.js';
import { localDate, millis } from '../time/localTime.js';
import { missingForCheckOut } from './checkOutGate.js';
import { arrivesLate, clockDisagrees, flagIf } from './flags.js';
import { asKnown } from './mergeTick.js';
import { WorkRefusal } from './refusal.js';
import { acceptsWorkAt, attendanceOf, departureOf } from './standing.js';
import { LOOK_AHEAD } from './state.js';
import { isValidReason, judgeFix } from './verdict.js';
import { isHiddenPhoto, listedAtCheckOuts } from './visitPhotos.js';

const sameInstant = (first, second) => Boolean(first) && millis(first.at) === millis(second.at);

function judged(visit, fix, part, { now, known, released }) {
  const { distanceM, verified } = judgeFix(fix, visit.site);
  const phoneSawNoNeed = known?.site && judgeFix(fix, known.site).verified;
  if (!verified && !phoneSawNoNeed && !released && !isValidReason(fix.reason)) {
    throw new WorkRefusal('reason_required', { field: `${part}.reason` });
  }
  const located = hasPosition(fix);
  return {
    at: new Date(fix.at).toISOString(),
    receivedAt: now,
    lat: located ? fix.lat : null,
    lng: located ? fix.lng : null,
    accuracyM: located ? (fix.accuracyM ?? null) : null,
    distanceM,
    verified,
    source: fix.source ?? null,
    ...(fix.reason?.trim() && { reason: fix.reason.trim() }),
    ...(typeof fix.mocked === 'boolean' && { mocked: fix.mocked }),
  };
}

function withAttendance(visit, { user, clockRanBackwards }, facts) {
  const changes = { ...facts, ...(clockRanBackwards && { clockRanBackwards }) };
  const own = attendanceOf(visit, user.id);
  const blank = {
    userId: user.id,
    name: user.name,
    checkIn: null,
    checkOut: null,
    unfinished: null,
    lastHeardAt: null,
  };
  const attendance = own
    ? visit.attendance.map((entry) => (entry === own ? { ...own, ...changes } : entry))
    : [...visit.attendance, { ...blank, ...changes }];
  return { ...visit, attendance };
}

function withFixFlags(visit, fix, unverifiedFlag) {
  return flagIf(flagIf(visit, unverifiedFlag, !fix.verified), 'mock_location', fix.mocked);
}

/** Someone who came after a colleague had finished, with a phone that had not heard of it. */
const unawareOfCompletion = (visit, sent, { now, seen }) =>
  seen ? seen.visitVersion < visit.version : arrivesLate(sent.at, now);

/** A visit is listed on the day of its check-in if it had no plan, or was done before it was due on anyone's Today. */
function dayOf(visit, { at }, { deviceTime, now }) {
  const date = localDate(at, visit.site.offsets);
  if (!visit.scheduledAt || visit.startedEarly) return { date };
  const isEarly = date < visit.date && millis(visit.scheduledAt) - millis(at) > LOOK_AHEAD;
  return isEarly && !clockDisagrees({ deviceTime, now }) && { date, startedEarly: true };
}

export function mergeCheckIn(visit, sent, context) {
  const { user, released } = context;
  const own = attendanceOf(visit, user.id);
  if (sameInstant(own?.checkIn, sent)) return visit;
  const excused = released || (!own && visit.checkOut && unawareOfCompletion(visit, sent, context));
  if (!excused && !acceptsWorkAt(visit, user.id, sent.at)) throw new WorkRefusal('visit_closed');
  if (own?.checkIn && (departureOf(own) || millis(own.checkIn.at) < millis(sent.at))) return visit;

  const fix = judged(visit, sent, 'checkIn', context);
  const isEarliest = !visit.checkIn || millis(fix.at) < millis(visit.checkIn.at);
  const joins = !released && !visit.crewIds.includes(user.id);
  const started = {
    ...withAttendance(visit, context, { checkIn: fix }),
    ...(isEarliest && { checkIn: fix }),
    ...(isEarliest && dayOf(visit, fix, context)),
    ...(joins && { crewIds: [...visit.crewIds, user.id], crew: [...visit.crew, { id: user.id, name: user.name }] }),
  };
  return withFixFlags(started, fix, 'check_in_unverified');
}

/** Whether someone else unticked the item, or hid its photo, behind this phone's back. */
function changedUnseen(item, sent, { user, seen }) {
  if (item.proofLostIn > seen?.visitVersion) return true;
  if (!item.changedBy || item.changedBy === user.id) return false;
  return seen ? item.changedIn > seen.visitVersion : millis(item.at) > millis(sent.at);
}

/** The gate, as it stood on the phone that checked out. */
function assertComplete(visit, sent, context) {
  const checklist = visit.checklist
    .filter((item) => !changedUnseen(item, sent, context))
    .map((item) => asKnown(item, context));
  const listed = [...sent.photos, ...listedAtCheckOuts(visit)];
  const onTheirWay = listed.filter(({ id }) => {
    const received = visit.photos.find((photo) => photo.id === id);
    return !received || (isHiddenPhoto(visit, id) && context.seen?.visitVersion < visit.version);
  });
  const missing = missingForCheckOut({ ...visit, checklist }, onTheirWay);
  if (missing.length > 0) throw new WorkRefusal('check_out_incomplete', { missing });
}

export function mergeCheckOut(visit, { photos = [], reportFrom = 'server', ...sent }, context) {
  const { user, released } = context;
  const own = attendanceOf(visit, user.id);
  if (sameInstant(own?.checkOut, sent)) return visit;
  if (!visit.checkIn) throw new WorkRefusal('not_checked_in');
  if (departureOf(own) || (!released && !acceptsWorkAt(visit, user.id, sent.at))) throw new WorkRefusal('visit_closed');
  if (!visit.checkOut) assertComplete(visit, { ...sent, photos }, context);

  const fix = judged(visit, sent, 'checkOut', context);
  const left = {
    ...withAttendance(visit, context, { checkOut: fix, photos: photos.map(({ id, phase }) => ({ id, phase })) }),
    ...(!visit.checkOut && { checkOut: fix, reportFrom }),
  };
  const clockWentBack = Boolean(own?.checkIn) && millis(fix.at) < millis(own.checkIn.at);
  return withFixFlags(flagIf(left, 'clock_mismatch', clockWentBack), fix, 'check_out_unverified');
}

export function mergeUnfinished(visit, sent, context) {
  const { user, now } = context;
  const own = attendanceOf(visit, user.id);
  if (sameInstant(own?.unfinished, sent)) return visit;
  if (departureOf(own)) throw new WorkRefusal('visit_closed');
  if (!own) throw new WorkRefusal(visit.checkOut ? 'visit_closed' : 'not_checked_in');
  if (!isValidReason(sent.reason)) throw new WorkRefusal('reason_required', { field: 'unfinished.reason' });
  const unfinished = { at: new Date(sent.at).toISOString(), receivedAt: now, reason: sent.reason.trim() };
  return withAttendance(visit, context, { unfinished });
}
