import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { refreshQueries } from '../services/workspace/queryClient';
import { useWorkspace } from './useWorkspace';

/** Resolves once the queries on screen are fresh. The offline copy catches up behind them. */
export function useRefreshAll() {
  const queryClient = useQueryClient();
  const { sync } = useWorkspace();
  return useCallback(() => {
    sync();
    return refreshQueries(queryClient);
  }, [queryClient, sync]);
}
