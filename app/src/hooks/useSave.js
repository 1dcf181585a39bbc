import { useState } from 'react';
import { useRefreshAll } from './useRefreshAll';
import { useToast } from './useToast';

/** Runs a change on the server, then refreshes every list. `save` rethrows a failure; `attempt` shows it. */
export function useSave() {
  const refreshAll = useRefreshAll();
  const { showDone, showError } = useToast();
  const [saving, setSaving] = useState(false);

  async function save(change, doneMessage) {
    setSaving(true);
    try {
      const result = await change();
      refreshAll();
      if (doneMessage) showDone(doneMessage);
      return result;
    } finally {
      setSaving(false);
    }
  }

  async function attempt(change, doneMessage) {
    try {
      return (await save(change, doneMessage)) || true;
    } catch (error) {
      showError(error);
    }
  }

  return { save, attempt, saving };
}
