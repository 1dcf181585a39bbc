import { useTranslation } from 'react-i18next';
import { userChanges } from '@proof/domain/schemas/people';
import FormPage from '../../../../components/form/FormPage';
import TextField from '../../../../components/form/TextField';
import Loaded from '../../../../components/molecules/Loaded';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { useRecord, useRecordChanges } from '../../../../hooks/setup/useRecord';
import ActivationButton from './ActivationButton';
import GrantFields from './GrantFields';
import { grantBody, grantValues } from './grantValues';

const schema = userChanges.shape({ name: userChanges.fields.name.required() });

export default function MemberEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useRecord('crew', params.id);
  const { submit } = useRecordChanges('crew', params.id);
  return (
    <Loaded query={query}>
      {(member) => (
        <FormPage
          initialValues={{ name: member.name, ...grantValues(member) }}
          schema={schema}
          toBody={grantBody}
          onSubmit={submit}
          onSaved={() => navigation.goBack()}
          after={<ActivationButton member={member} />}
        >
          {!member.active && (
            <Notice tone={tones.warning} message={t('setup.crew.isDeactivated', { name: member.name })} />
          )}
          <TextField name="name" label={t('common.name')} hint={member.email} autoCapitalize="words" />
          <GrantFields />
        </FormPage>
      )}
    </Loaded>
  );
}
