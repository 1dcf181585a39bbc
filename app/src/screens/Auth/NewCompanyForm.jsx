import { useTranslation } from 'react-i18next';
import { newCompany } from '@proof/domain/schemas/company';
import InlineForm from '../../components/form/InlineForm';
import TextField from '../../components/form/TextField';
import { useNewCompany } from '../../hooks/useNewCompany';

const schema = newCompany.pick(['name', 'ownerName']);

export default function NewCompanyForm() {
  const { t } = useTranslation();
  const create = useNewCompany();
  return (
    <InlineForm
      initialValues={{ ownerName: '', name: '' }}
      schema={schema}
      onSubmit={create}
      submitLabel={t('auth.join.create.submit')}
    >
      <TextField name="ownerName" label={t('auth.yourName')} autoComplete="name" autoCapitalize="words" />
      <TextField submits name="name" label={t('setup.company.name')} autoCapitalize="words" />
    </InlineForm>
  );
}
