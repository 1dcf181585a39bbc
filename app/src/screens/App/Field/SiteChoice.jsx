import { useTranslation } from 'react-i18next';
import { formatDistance } from '@proof/domain/geo/distance';
import Tag from '../../../components/atoms/Tag';
import RowCard from '../../../components/molecules/RowCard';
import { tones } from '../../../core/theme';

/** One row of the site picker. */
export default function SiteChoice({ entry: { site, distanceM }, startable, onPress }) {
  const { t } = useTranslation();
  const isHere = distanceM <= site.radiusM;
  const isDue = startable.some((visit) => visit.siteId === site.id);
  return (
    <RowCard
      title={site.name}
      lines={[site.address, isDue && t('field.quick.dueToday')]}
      badge={isHere && <Tag tone={tones.success} label={t('field.quick.here')} />}
      corner={distanceM === undefined ? undefined : formatDistance(distanceM)}
      tone={isHere ? tones.success : tones.primary}
      tinted={isHere}
      onPress={onPress}
    />
  );
}
