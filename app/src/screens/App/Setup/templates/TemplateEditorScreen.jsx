import { useTranslation } from 'react-i18next';
import { newTemplate } from '@proof/domain/schemas/template';
import TextField from '../../../../components/form/TextField';
import Loaded from '../../../../components/molecules/Loaded';
import { useRecord } from '../../../../hooks/setup/useRecord';
import RecordForm from '../shared/RecordForm';
import TaskList from './TaskList';
import { taskRow, templateBody } from './taskRows';

const FIRST_ROWS = [taskRow({})];

export default function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const query = useRecord('templates', route.params?.id);
  return (
    <Loaded query={query}>
      {({ id, name = '', items = [] }) => (
        <RecordForm
          kind="templates"
          record={{ id, name }}
          initialValues={{ name, items: items.length > 0 ? items.map(taskRow) : FIRST_ROWS }}
          schema={newTemplate}
          toBody={templateBody}
        >
          <TextField name="name" label={t('setup.templates.name')} hint={id && t('setup.templates.editHint')} />
          <TaskList />
        </RecordForm>
      )}
    </Loaded>
  );
}
