import { millis } from '@proof/domain/time/localTime';
import { MISSED_AFTER } from '@proof/domain/visit/state';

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
    {
      kind: 'overdue',
      at: visit.state === 'missed' && new Date(millis(visit.scheduledAt) + MISSED_AFTER).toISOString(),
    },
    { kind: 'cancelled', at: visit.cancelledAt },
  ]
    .filter(({ at }) => at)
    .sort((a, b) => millis(a.at) - millis(b.at));
