import { visitsApi } from '../api/visits';

async function catchUp(filters, bookmark) {
  let changed = false;
  let answer = { since: bookmark.since, more: true };
  while (answer.more) {
    answer = await visitsApi.page({ ...filters, since: answer.since, limit: 500 });
    changed ||= answer.items.length + answer.removed.length > 0;
  }
  bookmark.since = answer.since;
  return changed;
}

/**
 * Asks what changed after `bookmark.since`, now and then every `everyMs`, and tells `onAnswer` whether anything did.
 * Returns the function that stops it.
 */
export function watchVisits({ filters, bookmark, everyMs, onAnswer }) {
  let timer;
  let stopped = false;

  async function poll() {
    // A poll that fails leaves the bookmark where it was, so the next one makes up for it.
    await catchUp(filters, bookmark).then(onAnswer, () => {});
    if (!stopped) timer = setTimeout(poll, everyMs);
  }

  poll();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
