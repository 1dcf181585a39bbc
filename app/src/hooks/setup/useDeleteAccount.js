import { useTranslation } from 'react-i18next';
import { accountsApi } from '../../services/api/accounts';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  // Someone who has joined no company has none.
  const workspace = useWorkspace();
  const { showDone } = useToast();
  return async () => {
    await accountsApi.remove();
    await Promise.all([signOut(), workspace?.leave()]);
    showDone(t('setup.account.deleted'));
  };
}
