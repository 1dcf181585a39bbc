import { expressionBuilder } from 'kysely';
import { mayFilterByFlag, withinScope } from '../../access/visits.js';
import { listsAny, oneOf } from '../../db/conditions.js';

const eb = expressionBuilder();

const marked = (table, mark) => eb(`${table}.marks`, 'like', `% ${mark} %`);
const inState = (table, state) => eb(`${table}.state`, '=', state);

/** The visits behind each dashboard figure. The count and the list that it opens both come from here. */
export const FIGURES = {
  scheduled: (table) => eb.not(eb.or([marked(table, 'ad_hoc'), marked(table, 'called_off')])),
  completed: (table) => eb.and([inState(table, 'completed'), eb.not(marked(table, 'ad_hoc'))]),
  adHocCompleted: (table) => eb.and([inState(table, 'completed'), marked(table, 'ad_hoc')]),
  missed: (table) => inState(table, 'missed'),
  flaggedCheckIns: (table) => marked(table, 'check_in_unverified'),
};

function withinDates({ from, to, open }, table) {
  const bounds = [from && eb(`${table}.date`, '>=', from), to && eb(`${table}.date`, '<=', to)].filter(Boolean);
  return open && bounds.length > 0 ? [eb.or([eb.and(bounds), marked(table, 'underway')])] : bounds;
}

/** The condition that a row of visit facts is within a scope and passes the filters. */
export function matching({ scope, filters }, table) {
  const { crewId, teamId, state, flag, mark, figure } = filters;
  const sameIds = ['siteId', 'clientId', 'scheduleId'].filter((name) => filters[name]);
  return eb.and(
    [
      ...withinScope(scope, table),
      ...withinDates(filters, table),
      ...sameIds.map((name) => eb(`${table}.${name}`, '=', filters[name])),
      crewId && listsAny(`${table}.crewIds`, [crewId]),
      teamId && listsAny(`${table}.teamIds`, [teamId]),
      state && oneOf(`${table}.state`, state.split(',')),
      flag && (mayFilterByFlag(scope, flag) ? marked(table, flag) : eb.or([])),
      mark && marked(table, mark),
      figure && FIGURES[figure](table),
    ].filter(Boolean),
  );
}
