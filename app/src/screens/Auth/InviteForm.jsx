import { useTranslation } from 'react-i18next';
import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import { ownProfile } from '@proof/domain/schemas/accounts';
import Caption from '../../components/atoms/Caption';
import InlineForm from '../../components/form/InlineForm';
import TextField from '../../components/form/TextField';
import SectionCard from '../../components/molecules/SectionCard';
import { useSession } from '../../hooks/useSession';

export default function InviteForm({ invite: { id, role, companyName }, mayLeave = async () => true }) {
  const { t } = useTranslation();
  const { user, acceptInvite } = useSession();
  const label = t('auth.join.accept', { name: companyName });
  return (
    <SectionCard title={companyName} icon={faEnvelopeOpenText}>
      <Caption>{t(`auth.join.as.${role}`)}</Caption>
      <InlineForm
        initialValues={{ name: user?.name ?? '' }}
        schema={ownProfile}
        onSubmit={async ({ name }) => (await mayLeave(label)) && acceptInvite(id, name)}
        submitLabel={label}
      >
        {!user?.name && (
          <TextField submits name="name" label={t('auth.yourName')} autoComplete="name" autoCapitalize="words" />
        )}
      </InlineForm>
    </SectionCard>
  );
}
