import { DAY, addDaysToDate, localDate, millis } from '@proof/domain/time/localTime';
import { offsetsAround } from '@proof/domain/time/zones';
import { scopeOf } from '../../access/visits.js';
import { invalid } from '../../errors.js';
import { withinInstants } from '../visits/findRows.js';
import { FIGURES, matching } from '../visits/matching.js';
import { storeDueMisses } from '../visits/missed.js';

const USUAL_DAYS = 30;
const MOST_DAYS = 1100;

function datesOf({ from, to }, today) {
  const last = to ?? (from > today ? from : today);
  const first = from ?? addDaysToDate(last, 1 - USUAL_DAYS);
  const length = (millis(last) - millis(first)) / DAY + 1;
  if (length > MOST_DAYS) throw invalid({ to: { code: 'range_too_long', max: MOST_DAYS } });
  return Array.from({ length }, (_, index) => addDaysToDate(first, index));
}

const countByDay = (db, view) =>
  db
    .selectFrom('visits')
    .select(({ fn }) => [
      'date',
      ...Object.entries(FIGURES).map(([name, holds]) => fn.countAll().filterWhere(holds('visits')).as(name)),
      fn.count('minutesOnSite').as('timed'),
      fn.sum('minutesOnSite').as('minutes'),
    ])
    .where(withinInstants(view.filters, 'visits'))
    .where(matching(view, 'visits'))
    .groupBy('date')
    .execute();

export async function readDashboard(deps, actor, query) {
  const now = deps.clock.now();
  const dates = datesOf(query, localDate(now, offsetsAround(actor.company.timeZone, now, 1)));
  const range = { from: dates[0], to: dates.at(-1) };
  await storeDueMisses(deps, actor);
  const days = await countByDay(deps.db.read, { scope: scopeOf(actor), filters: { ...query, ...range } });

  const total = (name) => days.reduce((sum, day) => sum + Number(day[name]), 0);
  const done = new Map(days.map((day) => [day.date, Number(day.completed) + Number(day.adHocCompleted)]));
  return {
    ...range,
    ...Object.fromEntries(Object.keys(FIGURES).map((name) => [name, total(name)])),
    averageMinutesOnSite: total('timed') > 0 ? Math.round((total('minutes') / total('timed')) * 100) / 100 : null,
    perDay: dates.map((date) => ({ date, count: done.get(date) ?? 0 })),
  };
}
