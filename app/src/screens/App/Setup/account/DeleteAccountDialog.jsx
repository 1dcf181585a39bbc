import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { email as emailAddress, record } from '@proof/domain/schemas/fields';
import EmailField from '../../../../components/form/EmailField';
import FormDialog from '../../../../components/form/FormDialog';
import { useDeleteAccount } from '../../../../hooks/setup/useDeleteAccount';
import { useSession } from '../../../../hooks/useSession';
import DeletionWarnings from './DeletionWarnings';

/** Nothing can undo this, so the person types their email address to confirm it. */
export default function DeleteAccountDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { email, user } = useSession();
  const deleteAccount = useDeleteAccount();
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
      {user && <DeletionWarnings role={user.role} />}
      <EmailField name="email" label={t('common.email')} hint={t('setup.account.typeEmail', { email })} />
    </FormDialog>
  );
}
