import { addDaysToDate } from '@proof/domain/time/localTime';

const A_SUNDAY = '2023-01-01';

/** The days of the week from Monday, numbered as the API numbers them. */
export function weekdayOptions(language) {
  const names = new Intl.DateTimeFormat(language, { weekday: 'short', timeZone: 'UTC' });
  return [1, 2, 3, 4, 5, 6, 0].map((value) => ({
    value,
    label: names.format(new Date(addDaysToDate(A_SUNDAY, value))),
  }));
}
