import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { t } from 'i18next';
import { tones } from '../core/theme';

function lookOf({ online, paused, pendingCount, failedCount }) {
  if (paused) return { tone: tones.warning, icon: faTriangleExclamation, hint: 'outbox.paused' };
  if (failedCount) return { tone: tones.danger, icon: faTriangleExclamation, hint: 'outbox.failedHint' };
  if (!online) return { tone: tones.warning, icon: faPlugCircleXmark, hint: 'outbox.savedHere' };
  if (pendingCount) return { tone: tones.primary, icon: faCloudArrowUp, hint: 'outbox.keepOpen' };
  return { tone: tones.success, icon: faCircleCheck, hint: 'outbox.allSentHint' };
}

/** The outbox's state in a line, for the banner and the top of the Outbox screen. */
export function outboxStatus(summary) {
  const { online, sending, pendingCount, failedCount } = summary;
  const parts = [
    !online && t('outbox.offline'),
    online && sending && pendingCount && t('outbox.sending'),
    pendingCount && t('outbox.pending', { count: pendingCount }),
    failedCount && t('outbox.failed', { count: failedCount }),
  ];
  const { hint, ...look } = lookOf(summary);
  return { ...look, title: parts.filter(Boolean).join(' · ') || t('outbox.allSent'), message: t(hint) };
}
