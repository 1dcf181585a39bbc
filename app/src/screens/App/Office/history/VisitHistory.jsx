import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDaysToDate } from '@proof/domain/time/localTime';
import EmptyState from '../../../../components/molecules/EmptyState';
import CardList from '../../../../components/organisms/CardList';
import VisitCard from '../../../../components/organisms/VisitCard';
import { useToday } from '../../../../hooks/office/useToday';
import { useVisitPages } from '../../../../hooks/office/useVisits';
import LiveArea from '../shared/LiveArea';

/** Visits, newest first. `onClear` is given while filters narrow them. */
export default function VisitHistory({ filters, header, onClear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Sixty days of planned visits would bury the past. Tomorrow is asked for because at some sites it has begun.
  const upToNow = !filters.to && filters.state !== 'scheduled';
  const query = useVisitPages(upToNow ? { ...filters, to: addDaysToDate(today, 1) } : filters);
  const open = ({ id }) => navigation.navigate('VisitDetail', { id });
  const words = onClear ? 'office.history.noMatch' : 'office.history.empty';
  return (
    <LiveArea>
      <CardList
        query={query}
        items={query.items.filter((visit) => !upToNow || visit.date <= today || visit.checkIn)}
        renderItem={(visit) => <VisitCard visit={visit} showDate onPress={() => open(visit)} />}
        header={header}
        headerScrolls
        empty={
          <EmptyState
            icon={faClockRotateLeft}
            title={t(words)}
            message={t(`${words}Hint`)}
            actionLabel={onClear && t('office.history.clear')}
            onAction={onClear}
          />
        }
      />
    </LiveArea>
  );
}
