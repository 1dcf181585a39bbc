import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { email as emailAddress, record } from '@proof/domain/schemas/fields';
import EmailField from '../../../../components/form/EmailField';
import FormDialog from '../../../../components/form/FormDialog';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { useAccountChanges } from '../../../../hooks/setup/useAccountChanges';
import { useOutbox } from '../../../../hooks/useOutbox';
import { useSession } from '../../../../hooks/useSession';

/** Nothing can undo this, so the person types their email address to confirm it. */
export default function DeleteAccountDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { email, user } = useSession();
  const { unsentCount: count } = useOutbox();
  const { deleteAccount } = useAccountChanges();
  const schema = record({ email: emailAddress().required().oneOf([email], { code: 'not_your_email' }) });
  return (
    <FormDialog
      title={t('setup.account.deleteTitle')}
      submitLabel={t('setup.account.deleteConfirm')}
      submitKind="danger"
      initialValues={{ email: '' }}
      schema={schema}
      onSubmit={deleteAccount}
      onDismiss={onDismiss}
    >
      <Text variant="bodyLarge">{t('setup.account.deleting')}</Text>
      {user.role === 'owner' && <Notice tone={tones.warning} message={t('setup.account.deletingOwner')} />}
      {count > 0 && (
        <Notice
          tone={tones.danger}
          title={t('auth.unsent.title', { count })}
          message={t('setup.account.deletingUnsent')}
        />
      )}
      <EmailField name="email" label={t('common.email')} hint={t('setup.account.typeEmail', { email })} />
    </FormDialog>
  );
}
