import { t } from 'i18next';
import { errorText } from './errorText';

function troubleOf({ code, status, network }) {
  if (code === 'not_answered' || (!code && status < 500 && ![408, 413, 425, 429].includes(status)))
    return 'not_answered';
  if (network || status === 408) return 'network';
  if (status === 413) return 'too_large';
  if (status === 425 || status === 429) return 'busy';
  return status >= 500 ? 'server' : code;
}

const troubleText = (error) => t(`outbox.troubles.${troubleOf(error)}`, { defaultValue: errorText(error) });

function stateOf(item) {
  if (item.progress !== undefined) return 'sending';
  if (item.status !== 'pending') return item.status;
  return item.nextTryAt ? 'waiting' : 'queued';
}

/** A visit's unsent items as a few lines: those of one kind that are in the same state share one. */
export function outboxRows(items) {
  const rows = new Map();
  for (const item of items) {
    const state = stateOf(item);
    const trouble = item.error && state !== 'sending' ? troubleText(item.error) : null;
    const key = [item.kind, state, trouble].join();
    if (!rows.has(key)) rows.set(key, { key, kind: item.kind, state, trouble, ids: [], nextTryAt: Infinity });
    const row = rows.get(key);
    row.ids.push(item.id);
    row.nextTryAt = Math.min(row.nextTryAt, item.nextTryAt ?? Infinity);
  }
  return [...rows.values()].map((row) => ({ ...row, what: t(`outbox.kinds.${row.kind}`, { count: row.ids.length }) }));
}
