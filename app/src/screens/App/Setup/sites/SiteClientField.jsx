import { useState } from 'react';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import ActionButton from '../../../../components/atoms/ActionButton';
import FieldNote from '../../../../components/atoms/FieldNote';
import SelectField from '../../../../components/form/SelectField';
import { asOptions } from '../../../../helpers/asOptions';
import NewClientDialog from '../clients/NewClientDialog';

/** Chooses the site's client, or creates one without leaving the form. */
export default function SiteClientField({ clients, formerClientId, mayAdd }) {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField('clientId');
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState(null);

  // The list is still being refreshed when a new client is first shown.
  const known = added && !clients.some(({ id }) => id === added.id) ? [added, ...clients] : clients;
  const moving = formerClientId && value !== formerClientId;
  const take = (client) => {
    setAdded(client);
    setValue(client.id);
    setAdding(false);
  };

  return (
    <>
      <SelectField
        name="clientId"
        label={t('setup.clients.one')}
        options={asOptions(known)}
        hint={moving && t('setup.sites.moving')}
      />
      {mayAdd && (
        <ActionButton kind="secondary" icon={faPlus} label={t('setup.clients.new')} onPress={() => setAdding(true)} />
      )}
      {!mayAdd && known.length === 0 && <FieldNote hint={t('setup.sites.askForClient')} />}
      {adding && <NewClientDialog onSaved={take} onDismiss={() => setAdding(false)} />}
    </>
  );
}
