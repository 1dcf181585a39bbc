import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useSession } from './useSession';
import { useToast } from './useToast';
import { useWorkspace } from './useWorkspace';

/** The ways out of the open company. Each warns first when work on this device has not been sent. */
export function useLeaving() {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const { showError } = useToast();

  async function mayLeave(confirmLabel) {
    const count = workspace.outbox.summary().unsentCount;
    if (count === 0) return true;
    return confirm({
      danger: true,
      title: t('auth.unsent.title', { count }),
      message: t('auth.unsent.message', { company: session.company.name }),
      confirmLabel,
    });
  }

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
