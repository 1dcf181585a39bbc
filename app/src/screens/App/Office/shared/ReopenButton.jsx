import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';
import CrewDialog from './CrewDialog';

export default function ReopenButton({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reopen } = useVisitChanges();
  const [open, setOpen] = useState(false);

  // Not left to the dialog's onSaved: this button, and the dialog with it, goes once the visit has been reopened.
  async function reopenAndShow(crew) {
    const { id } = await reopen(visit.id, crew);
    setOpen(false);
    navigation.push('VisitDetail', { id });
  }

  return (
    <>
      <ActionButton icon={faRotateLeft} label={t('office.change.reopen.action')} onPress={() => setOpen(true)} />
      {open && (
        <CrewDialog
          visit={visit}
          title={t('office.change.reopen.question')}
          message={t('office.change.reopen.consequence')}
          submitLabel={t('office.change.reopen.confirm')}
          onSubmit={reopenAndShow}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
