import { useTranslation } from 'react-i18next';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import RowCard from '../../../../components/molecules/RowCard';
import { someNames } from '../../../../helpers/someNames';
import { useTemplates } from '../../../../hooks/useSetupLists';
import RecordList from '../shared/RecordList';

export default function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <RecordList
      kind="templates"
      icon={faListCheck}
      query={useTemplates()}
      onAdd={() => navigation.navigate('TemplateEditor')}
      renderItem={({ id, name, items }) => (
        <RowCard
          title={name}
          lines={[someNames(items.map(({ label }) => label))]}
          corner={t('setup.templates.taskCount', { count: items.length })}
          onPress={() => navigation.navigate('TemplateEditor', { id })}
        />
      )}
    />
  );
}
