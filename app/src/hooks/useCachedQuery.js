import { useQuery } from '@tanstack/react-query';
import { useQueryState } from './useQueryState';
import { useStoredOptions } from './useStoredOptions';

const whole = (data) => data;

/** The cached copy at once, refreshed behind it. `options` are TanStack Query's, plus `persist: false`. */
export function useCachedQuery(key, fetcher, options = {}) {
  const query = useQuery({ queryFn: () => fetcher(), ...useStoredOptions(key, options, whole) });
  return { data: query.data, ...useQueryState(query) };
}
