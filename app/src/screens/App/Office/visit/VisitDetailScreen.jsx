import Loaded from '../../../../components/molecules/Loaded';
import Page from '../../../../components/molecules/Page';
import { isManager } from '../../../../data/roles';
import { useVisit } from '../../../../hooks/office/useVisits';
import { usePull } from '../../../../hooks/usePull';
import { useRefreshAll } from '../../../../hooks/useRefreshAll';
import { useSession } from '../../../../hooks/useSession';
import LiveArea from '../shared/LiveArea';
import ChecklistSection from './ChecklistSection';
import FlagNotices from './FlagNotices';
import HeldWorkSection from './HeldWorkSection';
import LocationSection from './LocationSection';
import PhotosSection from './PhotosSection';
import ReportSection from './ReportSection';
import SummarySection from './SummarySection';
import TimelineSection from './TimelineSection';
import VisitActions from './VisitActions';

export default function VisitDetailScreen({ route }) {
  const manages = isManager(useSession().user);
  const query = useVisit(route.params.id);
  const { refresh, refreshing } = usePull(useRefreshAll());
  return (
    <Loaded query={query}>
      {(visit) => (
        <LiveArea filters={{ siteId: visit.siteId, from: visit.date, to: visit.date }}>
          <Page onRefresh={refresh} refreshing={refreshing}>
            <SummarySection visit={visit} />
            <FlagNotices visit={visit} />
            {visit.heldCount > 0 && <HeldWorkSection visit={visit} />}
            <VisitActions visit={visit} />
            {visit.state === 'completed' && <ReportSection visit={visit} manages={manages} />}
            {(visit.checkIn || visit.photos.length > 0) && <PhotosSection visit={visit} />}
            <ChecklistSection visit={visit} />
            {(visit.checkIn || visit.cancelledAt || visit.missedStarts || visit.state === 'missed') && (
              <TimelineSection visit={visit} />
            )}
            <LocationSection visit={visit} manages={manages} />
          </Page>
        </LiveArea>
      )}
    </Loaded>
  );
}
