import { useTranslation } from 'react-i18next';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import Tag from '../../../../components/atoms/Tag';
import RowCard from '../../../../components/molecules/RowCard';
import { tones } from '../../../../core/theme';
import { useClients } from '../../../../hooks/useSetupLists';
import RecordList from '../shared/RecordList';

const textOf = ({ name, reportEmails }) => [name, ...reportEmails].join(' ');

export default function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <RecordList
      kind="clients"
      icon={faHandshake}
      query={useClients()}
      textOf={textOf}
      onAdd={() => navigation.navigate('ClientEditor')}
      renderItem={({ id, name, reportEmails }) => (
        <RowCard
          title={name}
          lines={[reportEmails.join(', ')]}
          {...(reportEmails.length === 0 && {
            tone: tones.warning,
            badge: <Tag label={t('setup.clients.noEmail')} tone={tones.warning} />,
          })}
          onPress={() => navigation.navigate('ClientEditor', { id })}
        />
      )}
    />
  );
}
