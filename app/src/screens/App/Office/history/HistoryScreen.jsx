import HistoryFilters from './HistoryFilters';
import VisitHistory from './VisitHistory';

const FILTERS = ['from', 'to', 'clientId', 'siteId', 'teamId', 'crewId', 'state', 'figure'];

export default function HistoryScreen({ navigation, route: { params = {} } }) {
  const filters = Object.fromEntries(FILTERS.filter((name) => params[name]).map((name) => [name, params[name]]));
  const filtered = Object.keys(filters).length > 0;
  return (
    <VisitHistory
      filters={filters}
      header={<HistoryFilters filters={filters} onChange={navigation.setParams} />}
      onClear={filtered ? () => navigation.replaceParams({}) : undefined}
    />
  );
}
