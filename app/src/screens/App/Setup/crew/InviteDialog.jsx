import { useTranslation } from 'react-i18next';
import { newInvite } from '@proof/domain/schemas/people';
import EmailField from '../../../../components/form/EmailField';
import FormDialog from '../../../../components/form/FormDialog';
import { isLimited } from '../../../../data/roles';
import { usePeopleChanges } from '../../../../hooks/setup/usePeopleChanges';
import { useSession } from '../../../../hooks/useSession';
import MailNotice from '../shared/MailNotice';
import ContactFields from './ContactFields';
import GrantFields from './GrantFields';
import { grantBody, grantValues } from './grantValues';

export default function InviteDialog({ grant, onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { invite } = usePeopleChanges();
  // A limited manager cannot invite more widely than their own teams, and sees only people who are in them.
  const own = isLimited(user) && {
    teamIds: user.managesTeamIds.slice(0, 1),
    managesTeamIds: user.managesTeamIds,
    siteIds: [],
  };
  return (
    <FormDialog
      title={t(grant.clientId ? 'setup.clients.inviteContact' : 'setup.crew.add')}
      submitLabel={t('setup.invites.send')}
      initialValues={{ email: '', ...grantValues({ ...own, ...grant }) }}
      schema={newInvite}
      toBody={grantBody}
      onSubmit={invite}
      onSaved={onClose}
      onDismiss={onClose}
    >
      <EmailField name="email" label={t('common.email')} />
      {grant.clientId ? <ContactFields mustLimit={isLimited(user)} /> : <GrantFields />}
      <MailNotice />
    </FormDialog>
  );
}
