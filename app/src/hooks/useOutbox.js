import { useWorkspace } from './useWorkspace';
import { useWorkspaceValue } from './useWorkspaceValue';

/** `{pendingCount, failedCount, unsentCount, online, sending, paused, heldAt, sendNow, dismissHeld}` */
export function useOutbox() {
  const { outbox } = useWorkspace();
  return { ...useWorkspaceValue(outbox.summary), sendNow: outbox.sendNow, dismissHeld: outbox.dismissHeld };
}
