import { clockDisagrees, flagIf, withFlag } from './flags.js';
import { mergeCheckIn, mergeCheckOut, mergeUnfinished } from './mergeAttendance.js';
import { mergeTick } from './mergeTick.js';
import { isOnSite } from './standing.js';
import { withPhotoProgress } from './visitPhotos.js';

const MERGERS = { checkIn: mergeCheckIn, tick: mergeTick, checkOut: mergeCheckOut, unfinished: mergeUnfinished };

/** The actions in one request, as `{kind, work}`, in the order in which they happen. */
export const actionsIn = ({ checkIn, checklist, checkOut, unfinished }) =>
  [
    { kind: 'checkIn', work: checkIn },
    ...(checklist ?? []).map((tick) => ({ kind: 'tick', work: tick })),
    { kind: 'checkOut', work: checkOut },
    { kind: 'unfinished', work: unfinished },
  ].filter(({ work }) => work);

function stateOfStarted(visit) {
  if (visit.checkOut) return 'completed';
  if (visit.cancelledAt) return 'cancelled';
  const someoneStays = visit.attendance.some((entry) => isOnSite(entry) && visit.crewIds.includes(entry.userId));
  return !someoneStays && visit.attendance.some((entry) => entry.unfinished) ? 'cancelled' : 'in_progress';
}

/** The state that follows from who has come and gone. */
export function withStateOfWork(visit) {
  if (!visit.checkIn) return visit;
  const state = stateOfStarted(visit);
  const stated = withFlag({ ...visit, state }, 'unfinished', state === 'cancelled' && !visit.cancelledAt);
  // The gate is judged as the phone saw it, so a change that it had not heard of can leave a gap.
  const hasGap = state === 'completed' && visit.checklist.some(({ required, done }) => required && !done);
  return withFlag(stated, 'required_undone', hasGap);
}

/**
 * Merges one action. Besides `user` and `now`, the context may hold the request's `seen`, `clockRanBackwards` and
 * `deviceTime`; `known`, the site and checklist as that phone had them; and `released`, for work a manager let in.
 */
export function mergeAction(visit, { kind, work }, context) {
  const now = new Date(context.now).toISOString();
  const merged = MERGERS[kind](visit, work, { ...context, now });
  if (merged === visit) return visit;
  const clockIsOff = context.clockRanBackwards || clockDisagrees({ at: work.at, deviceTime: context.deviceTime, now });
  return withPhotoProgress(withStateOfWork(flagIf(merged, 'clock_mismatch', clockIsOff)));
}

/** Merges the body of a visit write. The phone lays unsent work over its copy with the rules that the server stores by. */
export const mergeWork = (visit, body, context) =>
  actionsIn(body).reduce(
    (merged, action) =>
      mergeAction(merged, action, { seen: body.seen, clockRanBackwards: body.clockRanBackwards, ...context }),
    visit,
  );
