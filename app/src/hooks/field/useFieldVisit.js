import { useCallback, useEffect, useState } from 'react';
import { usePull } from '../usePull';
import { useWorkspace } from '../useWorkspace';
import { useWorkspaceValue } from '../useWorkspaceValue';

/** One visit with this phone's unsent work applied. One that is not on the phone is fetched and kept. */
export function useFieldVisit(id) {
  const { fieldWork, sync, openVisit } = useWorkspace();
  const data = useWorkspaceValue(() => fieldWork.visit(id));
  const [failure, setFailure] = useState(null);
  const missing = !data;
  const open = useCallback(() => openVisit(id).then(() => setFailure(null), setFailure), [id, openVisit]);

  useEffect(() => {
    open();
  }, [open, missing]);

  const error = missing ? failure : null;
  const pull = usePull(useCallback(() => Promise.all([open(), sync()]), [open, sync]));
  return { data, loading: missing && !error, error, ...pull };
}
