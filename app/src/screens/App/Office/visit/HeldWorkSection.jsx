import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Cluster from '../../../../components/atoms/Cluster';
import Loaded from '../../../../components/molecules/Loaded';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { momentText } from '../../../../helpers/visitTimes';
import { useHeldWork } from '../../../../hooks/office/useVisits';
import HeldWorkButtons from '../shared/HeldWorkButtons';
import SectionEntry from './SectionEntry';

export default function HeldWorkSection({ visit }) {
  const { t, i18n } = useTranslation();
  const query = useHeldWork(visit.id);

  function describe({ kind, userName, work }) {
    const item = visit.checklist.find(({ itemId }) => itemId === work.itemId);
    return t(`office.held.kinds.${kind === 'tick' && !work.done ? 'untick' : kind}`, {
      name: userName,
      item: item?.label ?? '…',
    });
  }

  return (
    <SectionCard title={t('office.flags.held.name')} icon={faHand}>
      <Text variant="bodyMedium">{t('office.flags.held.meaning')}</Text>
      <Loaded query={query}>
        {(items) =>
          items
            .filter(({ status }) => status === 'held')
            .map((item) => (
              <SectionEntry
                key={item.id}
                icon={faHand}
                tone={tones.warning}
                title={describe(item)}
                lines={[
                  momentText(item.at, visit.site.offsets, i18n.language),
                  t(`office.held.causes.${item.cause}`),
                  item.work.reason ?? item.work.note,
                ]}
              />
            ))
        }
      </Loaded>
      <Cluster>
        <HeldWorkButtons visit={visit} />
      </Cluster>
    </SectionCard>
  );
}
