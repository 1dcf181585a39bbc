import { usePull } from './usePull';

/** A failed refresh is no reason to hide a cached copy, so `error` is set only when there is nothing to show. */
export function useQueryState({ data, error, isLoading, refetch }) {
  return { loading: isLoading, error: data === undefined ? error : null, ...usePull(refetch) };
}
