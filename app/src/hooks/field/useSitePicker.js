import { useMemo, useState } from 'react';
import { distanceM } from '@proof/domain/geo/distance';
import { indexSites, searchSites, nearestFirst, withinRadius } from '@proof/domain/site/sitePicker';
import { useFieldSites } from './useFieldSites';

const DRIFT_M = 25;

// GPS wanders a few metres every second, and rows must not swap places under a thumb.
function useSteadyPosition(fix) {
  const [steady, setSteady] = useState(fix);
  if (fix && (!steady || distanceM(steady, fix) > DRIFT_M)) setSteady(fix);
  return steady;
}

/** The phone's copy of the sites as picker entries: those that match the search, and those that `fix` is inside. */
export function useSitePicker(fix, search = '') {
  const query = useFieldSites();
  const position = useSteadyPosition(fix);
  const indexed = useMemo(() => indexSites(query.data ?? []), [query.data]);
  const sorted = useMemo(() => nearestFirst(indexed, position), [indexed, position]);
  const found = useMemo(() => searchSites(sorted, search), [sorted, search]);
  const here = useMemo(() => withinRadius(sorted), [sorted]);
  return { ...query, found, here };
}
