import { useEffect, useState } from 'react';
import { useWorkspace } from './useWorkspace';

// Uploads report their progress many times a second.
const REDRAW_MS = 150;

/** The unsent items by visit, and what can be done with failed ones. */
export function useOutboxGroups() {
  const { outbox, subscribe } = useWorkspace();
  const [groups, setGroups] = useState(outbox.groups);

  useEffect(() => {
    let timer;
    function redrawSoon() {
      timer ??= setTimeout(() => {
        timer = undefined;
        setGroups(outbox.groups());
      }, REDRAW_MS);
    }
    redrawSoon();
    const unsubscribe = subscribe(redrawSoon);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [outbox, subscribe]);

  return { groups, retry: outbox.retry, discard: outbox.discard };
}
