import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import Caption from '../../../../components/atoms/Caption';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';

const EXPLAINED_BY = { check_in_unverified: 'checkIn', check_out_unverified: 'checkOut', unfinished: 'unfinished' };

export default function FlagNotices({ visit }) {
  const { t } = useTranslation();
  const reasonsFor = (flag) =>
    visit.attendance
      .map((entry) => ({ ...entry, reason: entry[EXPLAINED_BY[flag]]?.reason }))
      .filter(({ reason }) => reason);
  // Held work has a section of its own.
  return visit.flags
    .filter((flag) => flag !== 'held')
    .map((flag) => (
      <Notice
        key={flag}
        tone={tones.warning}
        icon={faFlag}
        title={t(`office.flags.${flag}.name`)}
        message={t(`office.flags.${flag}.meaning`)}
      >
        {reasonsFor(flag).map(({ userId, name, reason }) => (
          <Caption key={userId}>{t('office.visit.reason', { name, reason })}</Caption>
        ))}
      </Notice>
    ));
}
