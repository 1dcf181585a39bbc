import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import { stateTones, tones } from '../../core/theme';
import { crewOf } from '../../helpers/crewOf';
import { namesOf } from '../../helpers/namesOf';
import { hoursText } from '../../helpers/visitTimes';
import Cluster from '../atoms/Cluster';
import StateBadge from '../atoms/StateBadge';
import Tag from '../atoms/Tag';
import TickBox from '../atoms/TickBox';
import RowCard from '../molecules/RowCard';

export default function VisitCard({ visit, showDate = false, selected, ...card }) {
  const { t, i18n } = useTranslation();
  const { site, state, flags } = visit;
  const names = namesOf(crewOf(visit)) || t('office.visit.nobody');
  const when = [showDate && formatDate(visit.date, i18n.language), hoursText(visit)];
  return (
    <RowCard
      title={site.name}
      lines={[site.address, names]}
      badge={<StateBadge state={state} />}
      corner={when.filter(Boolean).join(' · ')}
      tone={stateTones[state]}
      tinted
      selected={selected}
      leading={selected !== undefined && <TickBox checked={selected} />}
      {...card}
    >
      {flags.length > 0 && (
        <Cluster>
          {flags.map((flag) => (
            <Tag key={flag} icon={faFlag} tone={tones.warning} label={t(`office.flags.${flag}.name`)} />
          ))}
        </Cluster>
      )}
    </RowCard>
  );
}
