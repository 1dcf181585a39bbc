import { useCallback, useState } from 'react';

/** A refresh that the person asked for, whose spinner no background refresh should show. */
export function usePull(reload) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await reload().finally(() => setRefreshing(false));
  }, [reload]);
  return { refresh, refreshing };
}
