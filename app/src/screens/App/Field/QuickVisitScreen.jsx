import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import ListHeading from '../../../components/atoms/ListHeading';
import EmptyState from '../../../components/molecules/EmptyState';
import Loaded from '../../../components/molecules/Loaded';
import RowCard from '../../../components/molecules/RowCard';
import VisitCard from '../../../components/organisms/VisitCard';
import { useOpenVisit } from '../../../hooks/field/useOpenVisit';
import { useTodaysVisits } from '../../../hooks/field/useTodaysVisits';
import { useFieldSites } from '../../../hooks/field/useFieldSites';
import QuickVisitForm from './QuickVisitForm';

/** An unscheduled visit to a known site. Today's scheduled visits there are offered first. */
export default function QuickVisitScreen({ route }) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const sites = useFieldSites();
  const openVisit = useOpenVisit();
  const due = useTodaysVisits().startable.filter((visit) => visit.siteId === siteId);

  function form(site) {
    if (!site) return <EmptyState icon={faLocationDot} title={t('field.quick.siteGone')} />;
    return (
      <QuickVisitForm siteAt={() => site} saveSite={() => site}>
        {due.length > 0 && <ListHeading>{t('field.quick.scheduledInstead')}</ListHeading>}
        {due.map((visit) => (
          <VisitCard key={visit.id} visit={visit} onPress={() => openVisit(visit.id)} />
        ))}
        <ListHeading>{t(due.length > 0 ? 'field.quick.orExtra' : 'field.quick.unscheduled')}</ListHeading>
        <RowCard title={site.name} lines={[site.address, site.notes]} />
      </QuickVisitForm>
    );
  }

  return <Loaded query={sites}>{(all) => form(all.find(({ id }) => id === siteId))}</Loaded>;
}
