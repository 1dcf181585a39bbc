import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import Notice from '../../../../components/molecules/Notice';
import Page from '../../../../components/molecules/Page';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { errorText } from '../../../../helpers/errorText';
import { useSiteImport } from '../../../../hooks/setup/useSiteImport';
import { layout } from '../../../../styles/layout';
import ImportErrors from './ImportErrors';
import ImportSummary from './ImportSummary';

export default function SiteImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { file, outcome, imported, busy, error, choose, confirm } = useSiteImport();
  const count = outcome ? outcome.created + outcome.updated : 0;

  const action = imported ? (
    <ActionButton label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    count > 0 && <ActionButton label={t('setup.import.confirm', { count })} loading={busy} onPress={confirm} />
  );

  return (
    <Page footer={action}>
      <SectionCard title={t('setup.import.file')} icon={faFileCsv}>
        {file ? (
          <Text variant="titleMedium" style={layout.bold}>
            {file.name}
          </Text>
        ) : (
          <>
            <Text variant="bodyLarge">{t('setup.import.how')}</Text>
            <Caption>{t('setup.import.columns')}</Caption>
            <Caption>{t('setup.import.again')}</Caption>
          </>
        )}
        <ActionButton
          kind={file ? 'secondary' : 'primary'}
          label={t(file ? 'setup.import.chooseAnother' : 'setup.import.choose')}
          loading={busy && !outcome}
          disabled={busy && Boolean(outcome)}
          onPress={choose}
        />
      </SectionCard>
      {error && <Notice tone={tones.danger} message={errorText(error)} />}
      {outcome && <ImportSummary outcome={outcome} imported={imported} />}
      {outcome?.errors.length > 0 && <ImportErrors errors={outcome.errors} />}
    </Page>
  );
}
