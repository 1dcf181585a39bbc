import { useTranslation } from 'react-i18next';
import { faCircleUser } from '@fortawesome/free-solid-svg-icons/faCircleUser';
import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { ownProfile } from '@proof/domain/schemas/accounts';
import ActionButton from '../../../../components/atoms/ActionButton';
import InlineForm from '../../../../components/form/InlineForm';
import LeaveGuard from '../../../../components/form/LeaveGuard';
import TextField from '../../../../components/form/TextField';
import ChipGroup from '../../../../components/molecules/ChipGroup';
import Page from '../../../../components/molecules/Page';
import SectionCard from '../../../../components/molecules/SectionCard';
import { useRename } from '../../../../hooks/setup/useRename';
import { useLanguage } from '../../../../hooks/useLanguage';
import { useLeaving } from '../../../../hooks/useLeaving';
import { useSession } from '../../../../hooks/useSession';
import CompanySwitcher from './CompanySwitcher';
import DeleteAccountButton from './DeleteAccountButton';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { email, user } = useSession();
  const rename = useRename();
  const { signOut } = useLeaving();
  const language = useLanguage();
  return (
    <Page>
      <SectionCard title={t('setup.account.you')} icon={faCircleUser}>
        <InlineForm initialValues={{ name: user.name }} schema={ownProfile} onSubmit={rename}>
          {({ dirty }) => (
            <>
              <LeaveGuard active={dirty} />
              <TextField
                submits
                name="name"
                label={t('auth.yourName')}
                hint={t('setup.account.signedInAs', { email })}
                autoComplete="name"
                autoCapitalize="words"
              />
            </>
          )}
        </InlineForm>
      </SectionCard>
      <SectionCard title={t('setup.account.language')} icon={faLanguage}>
        <ChipGroup {...language} />
      </SectionCard>
      <CompanySwitcher />
      <ActionButton kind="secondary" icon={faRightFromBracket} label={t('auth.signOut')} onPress={signOut} />
      <DeleteAccountButton kind="danger" />
    </Page>
  );
}
