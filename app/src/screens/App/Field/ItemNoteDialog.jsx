import { useTranslation } from 'react-i18next';
import { itemNoteForm } from '@proof/domain/schemas/fieldForms';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import { useWorkspace } from '../../../hooks/useWorkspace';

export default function ItemNoteDialog({ visitId, item, onClose }) {
  const { t } = useTranslation();
  const { fieldWork } = useWorkspace();
  return (
    <FormDialog
      title={item.label}
      initialValues={{ note: item.note ?? '' }}
      schema={itemNoteForm}
      onSubmit={({ note }) => fieldWork.tick(visitId, { itemId: item.itemId, note })}
      onSaved={onClose}
      onDismiss={onClose}
    >
      <TextField
        name="note"
        label={t('field.checklist.note')}
        hint={t('field.checklist.noteHint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
