import { useSyncExternalStore } from 'react';
import { usePull } from './usePull';
import { useWorkspace } from './useWorkspace';

/** `read()` from the device's copy, as a screen's query. Until `isThere()`, it is waiting for the first sync. */
export function useLocalCopy(read, isThere) {
  const { subscribe, sync, syncError } = useWorkspace();
  const data = useSyncExternalStore(subscribe, () => (isThere() ? read() : undefined));
  const error = useSyncExternalStore(subscribe, () => (isThere() ? null : syncError()));
  return { data, loading: data === undefined && !error, error, ...usePull(sync) };
}
