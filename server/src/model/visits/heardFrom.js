import { clockDisagrees, flagIf } from '@proof/domain/visit/flags';

/** Notes that a person's phone got through, and whether its clock was right. */
export function heardFrom(visit, { userId, at, deviceTime, now }) {
  const lastHeardAt = new Date(now).toISOString();
  const attendance = visit.attendance.map((entry) => (entry.userId === userId ? { ...entry, lastHeardAt } : entry));
  return flagIf({ ...visit, attendance }, 'clock_mismatch', clockDisagrees({ at, deviceTime, now }));
}
