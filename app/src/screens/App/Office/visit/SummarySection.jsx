import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import { timeOnSiteText } from '@proof/domain/visit/timeOnSite';
import Cluster from '../../../../components/atoms/Cluster';
import StateBadge from '../../../../components/atoms/StateBadge';
import Tag from '../../../../components/atoms/Tag';
import LabelledRow from '../../../../components/molecules/LabelledRow';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { hoursText } from '../../../../helpers/visitTimes';

export default function SummarySection({ visit }) {
  const { t, i18n } = useTranslation();
  const facts = {
    client: visit.clientName,
    address: visit.site.address,
    date: formatDate(visit.date, i18n.language, 'long'),
    time: hoursText(visit),
    onSite: timeOnSiteText(visit),
    crew: visit.crew.map(({ name }) => name).join(', ') || t('office.visit.nobody'),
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
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <LabelledRow key={name} label={t(`office.fields.${name}`)} value={value} />
        ))}
    </SectionCard>
  );
}
