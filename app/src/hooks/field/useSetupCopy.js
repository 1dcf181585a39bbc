import { useEffect } from 'react';
import { useLocalCopy } from './useLocalCopy';
import { useWorkspace } from '../useWorkspace';

const NONE = [];

/** A list from the offline copy of the setup. With no copy and no network it is empty, so "New site here" still works. */
export function useSetupCopy(read) {
  const { fieldWork, loadSetup, hasSetupCopy, sync, syncError } = useWorkspace();
  useEffect(() => {
    loadSetup().then(sync, sync);
  }, [loadSetup, sync]);
  return useLocalCopy(
    () => read() ?? NONE,
    () => hasSetupCopy() || Boolean(syncError() && fieldWork.sites()),
  );
}
