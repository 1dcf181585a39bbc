import { useState } from 'react';
import { toggled } from '../../helpers/toggled';
import { visitsApi } from '../../services/api/visits';
import { useToast } from '../useToast';

// A rained-off morning may already count as missed by the time that it is moved.
const UNSTARTED = ['scheduled', 'missed'];
export const canPick = ({ state }) => UNSTARTED.includes(state);

const NOTHING = { list: null, ids: null };

/** The visits picked from a list. `ids` is null until picking starts, and again once the list's filters change. */
export function useVisitSelection(filters) {
  const { showError } = useToast();
  const [picked, setPicked] = useState(NOTHING);
  const list = JSON.stringify(filters);
  // Nobody should change a visit that is no longer in front of them.
  if (picked.list !== null && picked.list !== list) setPicked(NOTHING);
  const update = (change) => setPicked(({ ids }) => ({ list, ids: change(ids ?? []) }));

  // The day may run on into pages that have not been loaded.
  const addDay = (date) =>
    visitsApi
      .all({ ...filters, from: date, to: date, state: UNSTARTED.join() })
      .then((visits) => update((ids) => [...new Set([...ids, ...visits.map(({ id }) => id)])]), showError);

  return {
    ids: picked.ids,
    addDay,
    start: () => update((ids) => ids),
    toggle: (id) => update((ids) => toggled(ids, id)),
    stop: () => setPicked(NOTHING),
  };
}
