import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useTranslation } from 'react-i18next';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';
import CrewDialog from './CrewDialog';
import DialogButton from './DialogButton';

/** Gives one `visit`, or all of `ids`, another crew. */
export default function ReassignButton({ visit, ids = [visit.id], ...button }) {
  const { t } = useTranslation();
  const { changeMany } = useVisitChanges();
  const count = ids.length;
  const label = t(`office.change.reassign.${visit?.crew.length === 0 ? 'first' : 'action'}`);

  return (
    <DialogButton icon={faUserGroup} label={label} {...button}>
      {(dialog) => (
        <CrewDialog
          visit={visit}
          title={t('office.change.reassign.question', { count })}
          message={t('office.change.reassign.consequence', { count })}
          onSubmit={(crew) => changeMany({ action: 'reassign', ids, ...crew })}
          {...dialog}
        />
      )}
    </DialogButton>
  );
}
