import { usePull } from './usePull';

/** A failed refresh is no reason to hide a cached copy, so `error` is set only when there is nothing to show. */
export function useQueryState({ data, error, isLoading, refetch }) {
  const empty = data === undefined;
  return { loading: isLoading, error: empty ? error : null, staleError: empty ? null : error, ...usePull(refetch) };
}
