import { millis } from '@proof/domain/time/localTime';

/** Each person's check-in, check-out or early end, with its `kind` and their `attendance`. */
export const fieldEvents = (visit, kinds = ['checkIn', 'checkOut', 'unfinished']) =>
  visit.attendance.flatMap((attendance) =>
    kinds.filter((kind) => attendance[kind]).map((kind) => ({ ...attendance[kind], kind, attendance })),
  );

/** What happened on a visit, in order. */
export const visitTimeline = (visit) =>
  [
    ...(visit.missedStarts ?? []).map((at) => ({ kind: 'missed', at })),
    { kind: 'due', at: visit.scheduledAt },
    ...fieldEvents(visit),
    { kind: 'cancelled', at: visit.cancelledAt },
  ]
    .filter(({ at }) => at)
    .sort((a, b) => millis(a.at) - millis(b.at));
