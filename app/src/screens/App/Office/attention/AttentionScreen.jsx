import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/molecules/EmptyState';
import CardList from '../../../../components/organisms/CardList';
import { useAttention } from '../../../../hooks/office/useDashboard';
import LiveArea from '../shared/LiveArea';
import AttentionCard from './AttentionCard';

export default function AttentionScreen() {
  const { t } = useTranslation();
  return (
    <LiveArea>
      <CardList
        query={useAttention()}
        keyOf={({ kind, visit, site }) => `${kind} ${(visit ?? site).id}`}
        renderItem={(item) => <AttentionCard {...item} />}
        empty={
          <EmptyState
            icon={faCircleCheck}
            title={t('office.attention.empty')}
            message={t('office.attention.emptyHint')}
          />
        }
      />
    </LiveArea>
  );
}
