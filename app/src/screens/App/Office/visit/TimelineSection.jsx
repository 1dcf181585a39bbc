import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faRightToBracket } from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import { useTranslation } from 'react-i18next';
import { timeOnSiteText } from '@proof/domain/visit/timeOnSite';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { visitTimeline } from '../../../../helpers/visitTimeline';
import { momentText } from '../../../../helpers/visitTimes';
import SectionEntry from './SectionEntry';

const LOOKS = {
  missed: { icon: faClock, tone: tones.danger },
  overdue: { icon: faClock, tone: tones.danger },
  due: { icon: faCalendarDay, tone: tones.neutral },
  checkIn: { icon: faRightToBracket, tone: tones.success },
  checkOut: { icon: faRightFromBracket, tone: tones.success },
  unfinished: { icon: faBan, tone: tones.warning },
  cancelled: { icon: faBan, tone: tones.neutral },
};

export default function TimelineSection({ visit }) {
  const { t, i18n } = useTranslation();
  const moment = (instant) => momentText(instant, visit.site.offsets, i18n.language);

  function linesOf({ kind, at, receivedAt, attendance }) {
    if (!attendance) return [moment(at)];
    const duration = kind === 'checkOut' && timeOnSiteText(attendance);
    return [
      t('office.timeline.phoneTime', { moment: moment(at) }),
      t('office.timeline.serverTime', { moment: moment(receivedAt) }),
      duration && t('office.timeline.stayed', { duration }),
    ];
  }

  return (
    <SectionCard title={t('office.timeline.title')} icon={faClock}>
      {visitTimeline(visit).map((event) => (
        <SectionEntry
          key={`${event.kind} ${event.attendance?.userId ?? event.at}`}
          {...LOOKS[event.kind]}
          title={t(`office.timeline.${event.kind}`, { name: event.attendance?.name })}
          lines={linesOf(event)}
        />
      ))}
    </SectionCard>
  );
}
