import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { localDate } from '@proof/domain/time/localTime';
import ActionButton from '../../../components/atoms/ActionButton';
import ListHeading from '../../../components/atoms/ListHeading';
import EmptyState from '../../../components/molecules/EmptyState';
import CardList from '../../../components/organisms/CardList';
import VisitCard from '../../../components/organisms/VisitCard';
import { useTodaysVisits } from '../../../hooks/field/useTodaysVisits';

const section = (title, visits) =>
  visits.length === 0
    ? []
    : [{ id: title, kind: 'heading', title }, ...visits.map((visit) => ({ id: visit.id, visit }))];

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useTodaysVisits();
  const { now, underWay, due, over, later, upcoming } = query;
  const isFree = due.length + over.length + later.length === 0;
  const rest = due.filter(({ id }) => id !== underWay?.id);
  const rows = [
    ...(isFree && upcoming.length > 0 ? [{ id: 'free', kind: 'free' }] : []),
    ...section(t('field.today.underWay'), underWay ? [underWay] : []),
    ...section(t('field.today.visits'), rest),
    ...section(t('field.today.over'), over),
    ...section(t('field.today.later'), later),
    ...section(t('field.today.upcoming'), upcoming),
  ];
  const free = <EmptyState icon={faCalendarCheck} title={t('field.today.none')} message={t('field.today.noneHint')} />;

  function renderRow({ kind, title, visit }) {
    if (kind === 'free') return free;
    if (kind === 'heading') return <ListHeading>{title}</ListHeading>;
    const open = () => navigation.navigate('VisitRun', { id: visit.id });
    const showDate = visit.date !== localDate(now, visit.site.offsets);
    return <VisitCard visit={visit} showDate={showDate} onPress={open} />;
  }

  return (
    <CardList
      query={query}
      items={rows}
      renderItem={renderRow}
      empty={free}
      footer={
        <ActionButton
          icon={faLocationDot}
          label={t('field.quick.title')}
          onPress={() => navigation.navigate('QuickCheckIn')}
        />
      }
    />
  );
}
