import { hashKey } from '@tanstack/react-query';
import { usePull } from './usePull';
import { useWorkspace } from './useWorkspace';

/** The options that start a query from the screen cache and keep `toStore(data)` there. */
export function useStoredOptions(queryKey, { persist = true, ...options }, toStore) {
  const { screenCache } = useWorkspace();
  if (!persist) return { queryKey, ...options };
  const initialData = () => screenCache.read(hashKey(queryKey));
  return { queryKey, initialData, initialDataUpdatedAt: 0, meta: { toStore }, ...options };
}

/** A failed refresh is no reason to hide a cached copy, so `error` is set only when there is nothing to show. */
export function useQueryState({ data, error, isLoading, refetch }) {
  const empty = data === undefined;
  return { loading: isLoading, error: empty ? error : null, staleError: empty ? null : error, ...usePull(refetch) };
}
