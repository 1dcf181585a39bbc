import { useTranslation } from 'react-i18next';
import FormDialog from '../../../../components/form/FormDialog';
import { useRecordChanges } from '../../../../hooks/setup/useRecord';
import ClientFields from './ClientFields';
import { clientValues } from './clientValues';

export default function NewClientDialog({ onSaved, onDismiss }) {
  const { t } = useTranslation();
  const { submit } = useRecordChanges('clients');
  return (
    <FormDialog
      title={t('setup.clients.new')}
      submitLabel={t('setup.clients.add')}
      {...clientValues({})}
      onSubmit={submit}
      {...{ onSaved, onDismiss }}
    >
      <ClientFields />
    </FormDialog>
  );
}
