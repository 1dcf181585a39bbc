import { useTranslation } from 'react-i18next';
import { accountsApi } from '../../services/api/accounts';
import { useSave } from '../useSave';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

export function useAccountChanges() {
  const { t } = useTranslation();
  const { refresh, signOut } = useSession();
  const workspace = useWorkspace();
  const { save } = useSave();
  const { showDone } = useToast();
  return {
    rename: ({ name }) => save(() => accountsApi.rename(name).then(refresh), t('common.saved')),
    async deleteAccount() {
      await accountsApi.remove();
      await Promise.all([signOut(), workspace.leave()]);
      showDone(t('setup.account.deleted'));
    },
  };
}
