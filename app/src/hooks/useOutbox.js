import { useSyncExternalStore } from 'react';
import { useWorkspace } from './useWorkspace';

/** `{pendingCount, failedCount, unsentCount, online, sending, paused, heldAt, sendNow}` */
export function useOutbox() {
  const { outbox, subscribe } = useWorkspace();
  return { ...useSyncExternalStore(subscribe, outbox.summary), sendNow: outbox.sendNow };
}
