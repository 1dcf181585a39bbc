import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import MultiSelectField from '../../../../components/form/MultiSelectField';
import SelectField from '../../../../components/form/SelectField';
import CheckField from '../../../../components/form/CheckField';
import { asOptions } from '../../../../helpers/asOptions';
import { useClientSites, useClients } from '../../../../hooks/useSetupLists';

export default function ContactFields({ mustLimit }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const clients = useClients().data;
  const sites = useClientSites(values.clientId).data;
  const chooseClient = (clientId) => clientId !== values.clientId && setValues({ ...values, clientId, siteIds: [] });
  return (
    <>
      <SelectField
        name="clientId"
        label={t('setup.clients.one')}
        options={asOptions(clients)}
        onChange={chooseClient}
      />
      {!mustLimit && (
        <CheckField name="limitsSites" label={t('setup.crew.limitSites')} hint={t('setup.crew.limitSitesHint')} />
      )}
      {values.limitsSites && (
        <MultiSelectField
          name="siteIds"
          label={t('setup.crew.sees')}
          options={asOptions(sites)}
          emptyLabel={t('common.none')}
        />
      )}
    </>
  );
}
