import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import Tag from '../../../../components/atoms/Tag';
import RowCard from '../../../../components/molecules/RowCard';
import { tones } from '../../../../core/theme';
import { mayChange } from '../../../../data/roles';
import { usePeopleChanges } from '../../../../hooks/setup/usePeopleChanges';
import { useConfirm } from '../../../../hooks/useConfirm';
import { useSession } from '../../../../hooks/useSession';

export default function InviteCard({ invite }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const confirm = useConfirm();
  const { inviteAgain, revoke } = usePeopleChanges();
  const { email, role } = invite;

  async function askToRevoke() {
    const question = { title: t('setup.invites.revokeTitle'), message: t('setup.invites.revoking', { email }) };
    if (await confirm({ ...question, confirmLabel: t('setup.invites.revokeConfirm'), danger: true })) revoke(invite);
  }

  return (
    <RowCard
      title={email}
      lines={[t(`common.roles.${role}`)]}
      tone={tones.warning}
      badge={<Tag label={t('setup.invites.pending')} tone={tones.warning} />}
      actions={
        mayChange(user, invite) && (
          <>
            <ActionButton kind="secondary" label={t('setup.invites.again')} onPress={() => inviteAgain(invite)} />
            <ActionButton kind="plain" label={t('setup.invites.revoke')} onPress={askToRevoke} />
          </>
        )
      }
    />
  );
}
