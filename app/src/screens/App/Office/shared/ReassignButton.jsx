import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';
import CrewDialog from './CrewDialog';

/** Gives one `visit`, or all of `ids`, another crew. */
export default function ReassignButton({ visit, ids = [visit.id], onDone, ...button }) {
  const { t } = useTranslation();
  const { changeMany } = useVisitChanges();
  const [open, setOpen] = useState(false);
  const count = ids.length;

  function finish() {
    setOpen(false);
    onDone?.();
  }

  return (
    <>
      <ActionButton
        kind="secondary"
        icon={faUserGroup}
        label={t('office.change.reassign.action')}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (
        <CrewDialog
          visit={visit}
          title={t('office.change.reassign.question', { count })}
          message={t('office.change.reassign.consequence', { count })}
          onSubmit={(crew) => changeMany({ action: 'reassign', ids, ...crew })}
          onSaved={finish}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
