import { addDaysToDate, formatDate } from '@proof/domain/time/localTime';

const A_SUNDAY = '2023-01-01';

/** The days of the week from Monday, numbered as the API numbers them. */
export const weekdayOptions = (language) =>
  [1, 2, 3, 4, 5, 6, 0].map((value) => ({
    value,
    label: formatDate(addDaysToDate(A_SUNDAY, value), language, 'dayName'),
  }));
