import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useTranslation } from 'react-i18next';
import { date, record, timeOfDay } from '@proof/domain/schemas/fields';
import { MOST_IN_A_BULK_CHANGE } from '@proof/domain/schemas/visit';
import { addDaysToDate } from '@proof/domain/time/localTime';
import DateField from '../../../../components/form/DateField';
import FormDialog from '../../../../components/form/FormDialog';
import CheckField from '../../../../components/form/CheckField';
import TimeField from '../../../../components/form/TimeField';
import { useToday } from '../../../../hooks/office/useToday';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';
import DialogButton from './DialogButton';

const moveSchema = record({ date: date().required(), time: timeOfDay() });
const moveBody = ({ retime, time, ...day }) => (retime ? { ...day, time } : day);

/** Moves visits to another day or time, offering the day after `fromDate`. */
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
          initialValues={{ date: fromDate < today ? today : addDaysToDate(fromDate, 1), retime: false, time: '08:00' }}
          schema={moveSchema}
          toBody={moveBody}
          onSubmit={(start) => changeMany({ action: 'move', ids, ...start })}
          {...dialog}
        >
          {({ values: { retime } }) => (
            <>
              <DateField
                name="date"
                label={t('office.change.move.date')}
                hint={retime ? undefined : t('office.change.move.consequence', { count })}
              />
              {/* The gaps are kept within one request only. */}
              {count <= MOST_IN_A_BULK_CHANGE && <CheckField name="retime" label={t('office.change.move.retime')} />}
              {retime && (
                <TimeField
                  name="time"
                  label={t('office.fields.startTime')}
                  hint={t('office.change.move.timeHint', { count })}
                />
              )}
            </>
          )}
        </FormDialog>
      )}
    </DialogButton>
  );
}
