import { hashKey } from '@tanstack/react-query';
import { useWorkspace } from './useWorkspace';

/** The options that start a query from the screen cache and keep `toStore(data)` there. */
export function useStoredOptions(queryKey, { persist = true, ...options }, toStore) {
  const { screenCache } = useWorkspace();
  if (!persist) return { queryKey, ...options };
  const initialData = () => screenCache.read(hashKey(queryKey));
  return { queryKey, initialData, initialDataUpdatedAt: 0, meta: { toStore }, ...options };
}
