import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '@proof/domain/geo/distance';
import { isPrecise } from '@proof/domain/visit/verdict';
import { tones } from '../../core/theme';
import Tag from '../atoms/Tag';

function describe({ status, fix, latest }) {
  if (fix?.mocked) return ['mocked', tones.danger];
  if (fix?.accuracyM === null) return ['found', tones.warning];
  if (fix) return ['within', isPrecise(fix) ? tones.success : tones.warning];
  if (status === 'asking' || status === 'searching') return ['searching', tones.neutral];
  return latest ? ['lost', tones.warning] : ['none', tones.danger];
}

function GpsState(location) {
  const { t } = useTranslation();
  const [state, tone] = describe(location);
  const label = t(`photos.gps.${state}`, { accuracy: formatDistance(location.fix?.accuracyM ?? 0) });
  return <Tag icon={faLocationCrosshairs} tone={tone} label={label} />;
}

export default memo(GpsState);
