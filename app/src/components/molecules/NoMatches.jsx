import { useTranslation } from 'react-i18next';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import EmptyState from './EmptyState';

export default function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState icon={faMagnifyingGlass} title={t('common.noMatches')} message={t('common.noMatchesHint')} />;
}
