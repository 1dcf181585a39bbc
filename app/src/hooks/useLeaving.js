import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useOutbox } from './useOutbox';
import { useSession } from './useSession';
import { useToast } from './useToast';
import { useWorkspace } from './useWorkspace';

/** The ways out of the open company. Each warns first when work on this device has not been sent. */
export function useLeaving() {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const { unsentCount: count } = useOutbox();
  const confirm = useConfirm();
  const { showError } = useToast();

  const mayLeave = async (confirmLabel) =>
    count === 0 ||
    confirm({
      danger: true,
      title: t('auth.unsent.title', { count }),
      message: t('auth.unsent.message', { company: session.company.name }),
      confirmLabel,
    });

  return {
    mayLeave,
    async signOut() {
      if (!(await mayLeave(t('auth.unsent.signOut')))) return;
      await workspace.leave();
      await session.signOut();
    },
    async switchCompany(companyId) {
      if (await mayLeave(t('auth.unsent.switch'))) await session.switchCompany(companyId).catch(showError);
    },
  };
}
