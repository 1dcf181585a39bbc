import { developPhoto } from './developPhoto';
import { fixWaitMs } from './shotFacts';

const RETRY_MS = 500;
const LONGEST_RETRY_MS = 60_000;

/**
 * Develops every draft photo, those left by an earlier run included, until the returned function is
 * called. It takes one at a time, because two large images at once exhaust a cheap phone's memory.
 */
export function runWorkshop({ files, fieldWork, easel }) {
  const setbacks = new Map();
  let stopped = false;
  let working = false;
  let timer;

  const waitMs = (draft) => Math.max(fixWaitMs(draft), (setbacks.get(draft.id)?.until ?? 0) - performance.now());

  async function tryDraft({ id }) {
    try {
      await fieldWork.withDraft(id, (draft) => developPhoto(draft, { files, fieldWork, easel }));
      setbacks.delete(id);
    } catch {
      const delay = Math.min(LONGEST_RETRY_MS, 2 * (setbacks.get(id)?.delay ?? RETRY_MS / 2));
      setbacks.set(id, { delay, until: performance.now() + delay });
    }
  }

  async function work() {
    if (stopped || working) return;
    clearTimeout(timer);
    const drafts = fieldWork.drafts('photo');
    const due = drafts.find((draft) => waitMs(draft) === 0);
    if (due) {
      working = true;
      await tryDraft(due);
      working = false;
      timer = setTimeout(work);
    } else if (drafts.length > 0) {
      timer = setTimeout(work, Math.min(...drafts.map(waitMs)));
    }
  }

  const unsubscribe = fieldWork.subscribe(work);
  work();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
