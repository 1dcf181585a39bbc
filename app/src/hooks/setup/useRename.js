import { useTranslation } from 'react-i18next';
import { accountsApi } from '../../services/api/accounts';
import { useSave } from '../useSave';
import { useSession } from '../useSession';

export function useRename() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const { save } = useSave();
  return ({ name }) => save(() => accountsApi.rename(name).then(refresh), t('common.saved'));
}
