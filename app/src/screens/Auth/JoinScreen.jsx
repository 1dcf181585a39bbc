import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/atoms/ActionButton';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import DeleteAccountButton from '../App/Setup/account/DeleteAccountButton';
import AuthPage from './AuthPage';
import InviteForm from './InviteForm';
import NewCompanyForm from './NewCompanyForm';
import UnsentWork from './UnsentWork';

/** For someone with no company to open: new, invited, or deactivated. */
export default function JoinScreen() {
  const { t } = useTranslation();
  const { email, user, company, companies, invites, deactivated, refresh, switchCompany, signOut } = useSession();
  const { showDone, showError } = useToast();
  const [wantsCompany, setWantsCompany] = useState(false);
  const creating = wantsCompany || (invites.length === 0 && !deactivated);
  const step = creating ? 'create' : deactivated ? 'deactivated' : 'invited';

  const lookAgain = () => refresh().then(() => showDone(t('auth.join.checked')), showError);

  return (
    <AuthPage title={t(`auth.join.${step}.title`)} message={t(`auth.join.${step}.message`, { email })}>
      {user && <UnsentWork />}
      {creating ? <NewCompanyForm /> : invites.map((invite) => <InviteForm key={invite.id} invite={invite} />)}
      {companies
        .filter(({ id }) => id !== company?.id)
        .map(({ id, name }) => (
          <ActionButton
            key={id}
            kind="secondary"
            label={t('auth.switchTo', { name })}
            onPress={() => switchCompany(id).catch(showError)}
          />
        ))}
      {!creating && (
        <ActionButton kind="plain" label={t('auth.join.ownCompany')} onPress={() => setWantsCompany(true)} />
      )}
      {wantsCompany ? (
        <ActionButton kind="plain" label={t('common.back')} onPress={() => setWantsCompany(false)} />
      ) : (
        invites.length === 0 && <ActionButton kind="plain" label={t('auth.join.check')} onPress={lookAgain} />
      )}
      <ActionButton kind="plain" label={t('auth.signOut')} onPress={signOut} />
      <DeleteAccountButton kind="plain" />
    </AuthPage>
  );
}
