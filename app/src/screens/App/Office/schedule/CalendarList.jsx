import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDaysToDate, formatDate } from '@proof/domain/time/localTime';
import ActionButton from '../../../../components/atoms/ActionButton';
import Cluster from '../../../../components/atoms/Cluster';
import EmptyState from '../../../../components/molecules/EmptyState';
import CardList from '../../../../components/organisms/CardList';
import VisitCard from '../../../../components/organisms/VisitCard';
import { withDayHeadings } from '../../../../helpers/withDayHeadings';
import { useVisitPages } from '../../../../hooks/office/useVisits';
import { canPick, useVisitSelection } from '../../../../hooks/office/useVisitSelection';

import LiveArea from '../shared/LiveArea';
import PersonChip from '../shared/PersonChip';
import ScopeChips from '../shared/ScopeChips';
import SelectionBar from '../shared/SelectionBar';
import DateStepper from './DateStepper';
import DayHeading from './DayHeading';

export default function CalendarList({ date, days, scope, onChange, viewChips, addButton }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const period = { from: date, to: addDaysToDate(date, days - 1) };
  const filters = { ...scope, ...period, order: 'asc' };
  const query = useVisitPages(filters);
  const selection = useVisitSelection(filters);
  const picking = selection.ids !== null;

  function renderDay({ date: day }) {
    const title = formatDate(day, i18n.language, 'weekday');
    const anyToPick = query.items.some((visit) => visit.date === day && canPick(visit));
    return (
      <DayHeading title={title}>
        {anyToPick && (
          <ActionButton
            kind="plain"
            label={t(picking ? 'office.select.day' : 'office.select.start')}
            accessibilityLabel={t(picking ? 'office.select.dayNamed' : 'office.select.startNamed', { day: title })}
            onPress={() => (picking ? selection.addDay(day) : selection.start())}
          />
        )}
      </DayHeading>
    );
  }

  function renderVisit(visit) {
    const pick = canPick(visit) ? () => selection.toggle(visit.id) : undefined;
    if (picking) return <VisitCard visit={visit} selected={pick && selection.ids.includes(visit.id)} onPress={pick} />;
    return (
      <VisitCard
        visit={visit}
        onLongPress={pick}
        onPress={() => navigation.navigate('VisitDetail', { id: visit.id })}
      />
    );
  }

  const header = (
    <>
      {viewChips}
      <DateStepper period={period} days={days} onChange={(chosen) => onChange({ date: chosen })} />
      <Cluster>
        <ScopeChips filters={scope} onChange={onChange} />
        <PersonChip value={scope.crewId} onChange={(crewId) => onChange({ crewId })} />
      </Cluster>
    </>
  );
  const firstPicked = query.items.find(({ id }) => selection.ids?.includes(id));
  return (
    <LiveArea>
      <CardList
        query={query}
        items={withDayHeadings(query.items)}
        renderItem={(row) => (row.kind === 'day' ? renderDay(row) : renderVisit(row))}
        extraData={selection.ids}
        header={picking ? null : header}
        headerScrolls
        empty={
          <EmptyState
            icon={faCalendarDays}
            title={t('office.schedule.empty')}
            message={t('office.schedule.emptyHint')}
          />
        }
        footer={picking ? <SelectionBar selection={selection} fromDate={firstPicked?.date ?? date} /> : addButton}
      />
    </LiveArea>
  );
}
