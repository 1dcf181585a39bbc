import { useMemo, useState } from 'react';
import { searcher } from '../../helpers/searcher';

/** Searches records on the device. `textOf` must keep its identity between renders. */
export function useSearch(records, textOf) {
  const [typed, setTyped] = useState('');
  const search = useMemo(() => searcher(records ?? [], textOf), [records, textOf]);
  return { found: search(typed), box: { value: typed, onChangeText: setTyped } };
}
