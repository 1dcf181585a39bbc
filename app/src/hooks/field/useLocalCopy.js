import { usePull } from '../usePull';
import { useWorkspace } from '../useWorkspace';
import { useWorkspaceValue } from '../useWorkspaceValue';

/** `read()` from the device's copy, as a screen's query. Until `isThere()`, it is waiting for the first sync. */
export function useLocalCopy(read, isThere) {
  const { sync, syncError } = useWorkspace();
  const data = useWorkspaceValue(() => (isThere() ? read() : undefined));
  const error = useWorkspaceValue(() => (isThere() ? null : syncError()));
  return { data, loading: data === undefined && !error, error, ...usePull(sync) };
}
