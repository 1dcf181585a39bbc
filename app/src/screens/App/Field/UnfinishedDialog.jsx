import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { unfinishedForm } from '@proof/domain/schemas/fieldForms';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import { useWorkspace } from '../../../hooks/useWorkspace';

export default function UnfinishedDialog({ visitId, onClose }) {
  const { t } = useTranslation();
  const { fieldWork } = useWorkspace();
  return (
    <FormDialog
      title={t('field.unfinished.title')}
      submitLabel={t('field.unfinished.action')}
      initialValues={{ reason: '' }}
      schema={unfinishedForm}
      onSubmit={({ reason }) => fieldWork.endUnfinished(visitId, reason)}
      onDismiss={onClose}
    >
      <Text variant="bodyMedium">{t('field.unfinished.explanation')}</Text>
      <TextField name="reason" label={t('field.presence.reason')} multiline />
    </FormDialog>
  );
}
