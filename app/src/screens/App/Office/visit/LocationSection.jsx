import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { formatDistance, formatPosition, hasPosition } from '@proof/domain/geo/distance';
import SectionCard from '../../../../components/molecules/SectionCard';
import PinMap from '../../../../components/organisms/PinMap';
import { tones } from '../../../../core/theme';
import { fieldEvents } from '../../../../helpers/visitTimeline';
import SectionEntry from './SectionEntry';

export default function LocationSection({ visit, manages }) {
  const { t } = useTranslation();
  const { site } = visit;
  const fixes = fieldEvents(visit, ['checkIn', 'checkOut']).map((fix) => ({
    ...fix,
    label: t(`office.location.${fix.kind}`, { name: fix.attendance.name }),
  }));

  function linesOf(fix) {
    const verdict = t(fix.verified ? 'office.location.verified' : 'office.location.unverified');
    const source = manages && fix.source && t(`office.location.sources.${fix.source}`);
    if (!hasPosition(fix)) return [`${verdict} · ${t('office.location.noGps')}`, source];
    return [
      `${verdict} · ${t('office.location.distance', { distance: formatDistance(fix.distanceM) })}`,
      formatPosition(fix) + (fix.accuracyM === null ? '' : ` ±${formatDistance(fix.accuracyM)}`),
      source,
    ];
  }

  return (
    <SectionCard title={t('office.location.title')} icon={faLocationDot}>
      <PinMap pins={[{ ...site, label: site.name }, ...fixes.filter(hasPosition)]} radiusM={site.radiusM} />
      <SectionEntry
        icon={faLocationDot}
        tone={tones.neutral}
        title={t('office.fields.site')}
        lines={[formatPosition(site), t('office.location.radius', { distance: formatDistance(site.radiusM) })]}
      />
      {fixes.map((fix) => (
        <SectionEntry
          key={`${fix.kind} ${fix.attendance.userId}`}
          icon={fix.verified ? faCircleCheck : faFlag}
          tone={fix.verified ? tones.success : tones.warning}
          title={fix.label}
          lines={linesOf(fix)}
        />
      ))}
    </SectionCard>
  );
}
