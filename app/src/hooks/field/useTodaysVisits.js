import { useMemo } from 'react';
import { earliestFirst, stateAt } from '@proof/domain/visit/state';
import { standingOn, visitInProgress } from '@proof/domain/visit/standing';
import { partOfToday, todaysVisits } from '@proof/domain/visit/today';
import { useFieldVisits } from './useFieldVisits';
import { useSession } from '../useSession';
import { useNow } from './useNow';

function sortOut(visits, { now, userId }) {
  const today = todaysVisits(visits, { now, userId });
  const todaysIds = new Set(today.map(({ id }) => id));
  const part = (name) => today.filter((visit) => partOfToday(visit, { now, userId }) === name);
  return {
    now,
    due: part('due'),
    over: part('over'),
    later: part('later'),
    startable: today.filter((visit) => standingOn(visit, { now, userId }) === 'can_check_in'),
    upcoming: visits
      .filter((visit) => !todaysIds.has(visit.id) && visit.crewIds.includes(userId))
      .filter((visit) => stateAt(visit, now) === 'scheduled')
      .sort(earliestFirst),
    underWay: visitInProgress(visits, userId),
  };
}

/** This person's visits: today's as `due`, `over` and `later`, those `startable`, the `upcoming` week, the one `underWay`. */
export function useTodaysVisits() {
  const query = useFieldVisits();
  const userId = useSession().user.id;
  const now = useNow();
  const sorted = useMemo(() => sortOut(query.data ?? [], { now, userId }), [query.data, now, userId]);
  return { ...query, ...sorted };
}
