import { addDaysToDate, formatDate } from '@proof/domain/time/localTime';

export const lastDays = (today, count) => ({ from: addDaysToDate(today, 1 - count), to: today });

/** The calendar month that lies `monthsBack` before today's, never reaching past today. */
export function monthBefore(today, monthsBack) {
  const [year, month] = today.split('-').map(Number);
  const firstOf = (index) => new Date(Date.UTC(year, index)).toISOString().slice(0, 10);
  const to = monthsBack === 0 ? today : addDaysToDate(firstOf(month - monthsBack), -1);
  return { from: firstOf(month - 1 - monthsBack), to };
}

export function periodText({ from, to }, language) {
  if (from === to) return formatDate(from, language);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, language, sameYear ? 'short' : 'medium')} – ${formatDate(to, language)}`;
}
