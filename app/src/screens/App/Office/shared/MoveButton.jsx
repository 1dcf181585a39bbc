import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useTranslation } from 'react-i18next';
import { date, record } from '@proof/domain/schemas/fields';
import { addDaysToDate } from '@proof/domain/time/localTime';
import DateField from '../../../../components/form/DateField';
import FormDialog from '../../../../components/form/FormDialog';
import { useToday } from '../../../../hooks/office/useToday';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';
import DialogButton from './DialogButton';

const moveSchema = record({ date: date().required() });

/** Moves visits to another day, offering the one after `fromDate`. */
export default function MoveButton({ ids, fromDate, ...button }) {
  const { t } = useTranslation();
  const { changeMany } = useVisitChanges();
  const today = useToday();
  const count = ids.length;

  return (
    <DialogButton icon={faCalendarDay} label={t('office.change.move.action')} {...button}>
      {(dialog) => (
        <FormDialog
          title={t('office.change.move.question', { count })}
          initialValues={{ date: fromDate < today ? today : addDaysToDate(fromDate, 1) }}
          schema={moveSchema}
          onSubmit={(day) => changeMany({ action: 'move', ids, ...day })}
          {...dialog}
        >
          <DateField
            name="date"
            label={t('office.change.move.date')}
            hint={t('office.change.move.consequence', { count })}
          />
        </FormDialog>
      )}
    </DialogButton>
  );
}
