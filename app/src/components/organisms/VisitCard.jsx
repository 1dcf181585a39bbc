import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faSquare } from '@fortawesome/free-solid-svg-icons/faSquare';
import { faSquareCheck } from '@fortawesome/free-solid-svg-icons/faSquareCheck';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import { palette, stateTones, tones } from '../../core/theme';
import { crewOf } from '../../helpers/crewOf';
import { namesOf } from '../../helpers/namesOf';
import { hoursText } from '../../helpers/visitTimes';
import Cluster from '../atoms/Cluster';
import Glyph from '../atoms/Glyph';
import StateBadge from '../atoms/StateBadge';
import Tag from '../atoms/Tag';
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
      leading={
        selected !== undefined && (
          <Glyph icon={selected ? faSquareCheck : faSquare} size={24} color={selected ? palette.navy : palette.white} />
        )
      }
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
