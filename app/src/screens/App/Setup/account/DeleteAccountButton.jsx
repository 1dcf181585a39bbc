import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import DeleteAccountDialog from './DeleteAccountDialog';

export default function DeleteAccountButton({ kind }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton kind={kind} label={t('setup.account.delete')} onPress={() => setOpen(true)} />
      {open && <DeleteAccountDialog onDismiss={() => setOpen(false)} />}
    </>
  );
}
