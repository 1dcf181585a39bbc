import Cluster from '../../../../components/atoms/Cluster';
import Loaded from '../../../../components/molecules/Loaded';
import Page from '../../../../components/molecules/Page';
import { lastDays } from '../../../../helpers/periods';
import { useDashboard } from '../../../../hooks/office/useDashboard';
import { useToday } from '../../../../hooks/office/useToday';
import { usePull } from '../../../../hooks/usePull';
import { useRefreshAll } from '../../../../hooks/useRefreshAll';
import LiveArea from '../shared/LiveArea';
import PeriodChip from '../shared/PeriodChip';
import ScopeChips from '../shared/ScopeChips';
import FigureTiles from './FigureTiles';
import NextStep from './NextStep';
import PerDayCard from './PerDayCard';

export default function DashboardScreen({ navigation, route }) {
  const lastWeek = lastDays(useToday(), 7);
  const { from = lastWeek.from, to = lastWeek.to, clientId, siteId, teamId } = route.params ?? {};
  const filters = { from, to, clientId, siteId, teamId };
  const query = useDashboard(filters);
  const { refresh, refreshing } = usePull(useRefreshAll());
  const openVisits = (narrowed) => navigation.push('History', { ...filters, ...narrowed });
  return (
    <LiveArea>
      <Page onRefresh={refresh} refreshing={refreshing}>
        <NextStep />
        <Cluster>
          <PeriodChip period={filters} onChange={navigation.setParams} />
          <ScopeChips filters={filters} onChange={navigation.setParams} />
        </Cluster>
        <Loaded query={query}>
          {(figures) => (
            <>
              <FigureTiles figures={figures} onOpen={openVisits} />
              <PerDayCard perDay={figures.perDay} onOpen={() => openVisits({ state: 'completed' })} />
            </>
          )}
        </Loaded>
      </Page>
    </LiveArea>
  );
}
