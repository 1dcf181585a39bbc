import { useTranslation } from 'react-i18next';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { errorText } from '../../helpers/errorText';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={faTriangleExclamation}
      title={t('common.couldNotLoad')}
      message={errorText(error)}
      actionLabel={onRetry && t('common.retry')}
      onAction={() => onRetry()}
    />
  );
}
