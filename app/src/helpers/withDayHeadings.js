/** List rows: a `{kind: 'day'}` heading before each day's visits. */
export function withDayHeadings(visits) {
  // Sites in different zones interleave their days, and a day must still have one heading.
  const dates = [...new Set(visits.map(({ date }) => date))].sort();
  return dates.flatMap((date) => [{ kind: 'day', id: date, date }, ...visits.filter((visit) => visit.date === date)]);
}
