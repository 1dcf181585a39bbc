import Loaded from '../../../../components/molecules/Loaded';
import { useRecord } from '../../../../hooks/setup/useRecord';
import RecordForm from '../shared/RecordForm';
import ClientContacts from './ClientContacts';
import ClientFields from './ClientFields';
import { clientValues } from './clientValues';

export default function ClientEditorScreen({ route }) {
  const query = useRecord('clients', route.params?.id);
  return (
    <Loaded query={query}>
      {(client) => (
        <RecordForm
          kind="clients"
          record={client}
          {...clientValues(client)}
          after={<ClientContacts clientId={client.id} />}
        >
          <ClientFields />
        </RecordForm>
      )}
    </Loaded>
  );
}
