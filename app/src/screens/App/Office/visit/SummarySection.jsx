import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import { timeOnSiteText } from '@proof/domain/visit/timeOnSite';
import Cluster from '../../../../components/atoms/Cluster';
import StateBadge from '../../../../components/atoms/StateBadge';
import Tag from '../../../../components/atoms/Tag';
import FactRows from '../../../../components/molecules/FactRows';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { crewOf } from '../../../../helpers/crewOf';
import { namesOf } from '../../../../helpers/namesOf';
import { hoursText } from '../../../../helpers/visitTimes';

export default function SummarySection({ visit }) {
  const { t, i18n } = useTranslation();
  const facts = {
    client: visit.clientName,
    address: visit.site.address,
    date: formatDate(visit.date, i18n.language, 'long'),
    time: hoursText(visit),
    onSite: timeOnSiteText(visit),
    crew: namesOf(crewOf(visit)) || t('office.visit.nobody'),
    siteNotes: visit.site.notes,
  };
  return (
    <SectionCard title={visit.site.name} icon={faBuilding}>
      <Cluster>
        <StateBadge state={visit.state} />
        {visit.adHoc && (
          <Tag tone={tones.neutral} label={t(visit.reopenedFromId ? 'office.visit.reopened' : 'office.visit.adHoc')} />
        )}
      </Cluster>
      <FactRows labelsKey="office.fields" facts={facts} />
    </SectionCard>
  );
}
