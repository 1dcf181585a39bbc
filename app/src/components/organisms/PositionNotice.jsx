import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';
import { formatDistance, formatPosition } from '@proof/domain/geo/distance';
import { tones } from '../../core/theme';
import ActionButton from '../atoms/ActionButton';
import Notice from '../molecules/Notice';

const TONES = { denied: tones.danger, approximate: tones.warning, timed_out: tones.warning, found: tones.success };

/** What the phone knows of its position, and the way out when a permission stands in the way. */
export default function PositionNotice({ position: { status, fix, approximate, openSettings, retry } }) {
  const { t } = useTranslation();
  const state = approximate && status !== 'denied' ? 'approximate' : status.replace('asking', 'searching');
  const needsPermission = state === 'denied' || state === 'approximate';
  const adviceKey =
    needsPermission && !openSettings ? 'field.position.allowInBrowser' : `field.position.${state}.advice`;
  const accuracy = fix?.accuracyM && t('field.position.accuracy', { accuracy: formatDistance(fix.accuracyM) });

  return (
    <Notice
      tone={TONES[state]}
      icon={faLocationCrosshairs}
      title={t(`field.position.${state}.title`)}
      message={state === 'found' ? [formatPosition(fix), accuracy].filter(Boolean).join(' · ') : t(adviceKey)}
    >
      {needsPermission && openSettings && (
        <ActionButton kind="secondary" label={t('field.position.openSettings')} onPress={openSettings} />
      )}
      {(needsPermission || state === 'timed_out') && (
        <ActionButton kind="plain" label={t('common.retry')} onPress={retry} />
      )}
    </Notice>
  );
}
