import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { formatDistance } from '@proof/domain/geo/distance';
import { tones } from '../../core/theme';
import Notice from '../molecules/Notice';

/** How far the phone is from the site against its radius, and what that means for a check-in or check-out. */
export default function VerdictNotice({ verdict: { verified, cause, distanceM }, fix, radiusM }) {
  const { t } = useTranslation();
  const words = `field.verdict.${cause ?? 'verified'}`;
  const where = fix && [
    t('field.presence.distance', { distance: formatDistance(distanceM), radius: formatDistance(radiusM) }),
    fix.accuracyM !== null && t('field.position.accuracy', { accuracy: formatDistance(fix.accuracyM) }),
  ];
  return (
    <Notice
      tone={verified ? tones.success : tones.warning}
      icon={verified ? faCircleCheck : faFlag}
      title={t(`${words}.title`)}
      message={where?.filter(Boolean).join('. ')}
    >
      {!verified && <Text variant="bodyMedium">{t(`${words}.advice`)}</Text>}
    </Notice>
  );
}
