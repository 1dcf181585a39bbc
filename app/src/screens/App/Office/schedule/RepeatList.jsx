import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import EmptyState from '../../../../components/molecules/EmptyState';
import RowCard from '../../../../components/molecules/RowCard';
import CardList from '../../../../components/organisms/CardList';
import { weekdayOptions } from '../../../../helpers/weekdays';
import { useSchedules } from '../../../../hooks/office/useSchedules';
import { useToday } from '../../../../hooks/office/useToday';

export default function RepeatList({ viewChips, addButton }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useSchedules();
  const running = (query.data ?? [])
    .filter(({ repeat, endDate }) => repeat !== 'none' && !(endDate && endDate < today))
    .sort((a, b) => a.siteName.localeCompare(b.siteName) || a.startTime.localeCompare(b.startTime));

  function renderSchedule({ id, siteName, repeat, weekdays, startDate, endDate, startTime }) {
    const days = weekdayOptions(i18n.language).filter(({ value }) => weekdays.includes(value));
    const rhythm = t(`office.schedule.rhythm.${repeat}`, {
      days: days.map(({ label }) => label).join(', '),
      day: Number(startDate.slice(8)),
    });
    const span = t(endDate ? 'office.schedule.between' : 'office.schedule.since', {
      from: formatDate(startDate, i18n.language),
      to: endDate && formatDate(endDate, i18n.language),
    });
    const edit = () => navigation.navigate('ScheduleEditor', { id });
    return <RowCard title={siteName} lines={[rhythm, span]} corner={startTime} onPress={edit} />;
  }

  return (
    <CardList
      query={query}
      items={running}
      renderItem={renderSchedule}
      header={viewChips}
      empty={
        <EmptyState
          icon={faRepeat}
          title={t('office.schedule.noRepeats')}
          message={t('office.schedule.noRepeatsHint')}
        />
      }
      footer={addButton}
    />
  );
}
