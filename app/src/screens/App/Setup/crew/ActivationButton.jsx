import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useRecordChanges } from '../../../../hooks/setup/useRecord';
import { useConfirm } from '../../../../hooks/useConfirm';
import { useSession } from '../../../../hooks/useSession';

export default function ActivationButton({ member: { id, name, role, active } }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const confirm = useConfirm();
  const { change, saving } = useRecordChanges('crew', id);

  async function deactivate() {
    const message = t(role === 'client' ? 'setup.crew.deactivatingContact' : 'setup.crew.deactivating');
    const confirmLabel = t('setup.crew.deactivateConfirm');
    if (await confirm({ title: t('setup.crew.deactivateNamed', { name }), message, confirmLabel, danger: true })) {
      change({ active: false }, t('setup.crew.deactivated'));
    }
  }
  const reactivate = () => change({ active: true }, t('setup.crew.reactivated'));

  if (id === user.id) return null;
  return active ? (
    <ActionButton kind="danger" label={t('setup.crew.deactivate')} loading={saving} onPress={deactivate} />
  ) : (
    <ActionButton kind="secondary" label={t('setup.crew.reactivate')} loading={saving} onPress={reactivate} />
  );
}
