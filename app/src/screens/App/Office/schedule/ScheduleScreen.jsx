import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useToday } from '../../../../hooks/office/useToday';
import CalendarList from './CalendarList';
import RepeatList from './RepeatList';
import ViewChips from './ViewChips';

export default function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { view = 'week', date = today, clientId, siteId, teamId, crewId } = route.params ?? {};
  const List = view === 'repeats' ? RepeatList : CalendarList;
  const add = () => navigation.navigate('ScheduleEditor', date > today ? { date } : {});
  return (
    <List
      date={date}
      days={view === 'day' ? 1 : 7}
      scope={{ clientId, siteId, teamId, crewId }}
      onChange={navigation.setParams}
      viewChips={<ViewChips view={view} onChange={(chosen) => navigation.setParams({ view: chosen })} />}
      addButton={<ActionButton icon={faPlus} label={t('office.schedule.add')} onPress={add} />}
    />
  );
}
