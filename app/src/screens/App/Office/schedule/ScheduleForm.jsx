import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPEATS, newSchedule } from '@proof/domain/schemas/schedule';
import ChipsField from '../../../../components/form/ChipsField';
import DateField from '../../../../components/form/DateField';
import FormPage from '../../../../components/form/FormPage';
import SelectField from '../../../../components/form/SelectField';
import CheckField from '../../../../components/form/CheckField';
import TimeField from '../../../../components/form/TimeField';
import Notice from '../../../../components/molecules/Notice';
import { asOptions } from '../../../../helpers/asOptions';
import { weekdayOptions } from '../../../../helpers/weekdays';
import { useScheduleChanges } from '../../../../hooks/office/useSchedules';
import { useToday } from '../../../../hooks/office/useToday';
import { useSession } from '../../../../hooks/useSession';
import CrewFields from '../shared/CrewFields';
import EndScheduleButton from './EndScheduleButton';
import { blankSchedule, scheduleBody } from './scheduleValues';

const DAWN = '05:00';

/** Edits `schedule`, or makes a new one, which may start as a copy of `model` for another site. */
export default function ScheduleForm({ sites, templates, schedule, model, date }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { company } = useSession();
  const today = useToday();
  const { saveSchedule } = useScheduleChanges(schedule?.id);
  const [blank] = useState(() =>
    model
      ? { ...model, siteId: null, another: true }
      : blankSchedule({ date, offsets: company.offsets, now: Date.now() }),
  );

  const save = async ({ another, ...body }) => ({ ...(await saveSchedule(body, t('office.schedule.saved'))), another });

  function leave({ id, startDate, another }) {
    if (schedule) navigation.goBack();
    else if (another) navigation.replace('ScheduleEditor', { like: id });
    else navigation.popTo('Schedule', startDate > today ? { date: startDate } : {});
  }

  return (
    <FormPage
      initialValues={schedule ?? blank}
      schema={newSchedule}
      toBody={scheduleBody}
      onSubmit={save}
      onSaved={leave}
      after={schedule && <EndScheduleButton schedule={schedule} />}
    >
      {({ values: { siteId, startTime, repeat } }) => (
        <>
          {schedule && <Notice message={t('office.schedule.editHint')} />}
          <SelectField name="siteId" label={t('office.fields.site')} options={asOptions(sites)} />
          <SelectField
            name="templateId"
            label={t('office.fields.checklist')}
            options={asOptions(templates)}
            emptyLabel={t('office.checklist.none')}
          />
          <CrewFields />
          <DateField name="startDate" label={t('office.fields.date')} />
          <TimeField
            name="startTime"
            label={t('office.fields.startTime')}
            hint={t('office.schedule.zone', {
              zone: sites.find(({ id }) => id === siteId)?.timeZone ?? company.timeZone,
            })}
          />
          {Boolean(startTime) && startTime < DAWN && repeat !== 'daily' && (
            <Notice message={t('office.schedule.smallHours', { time: startTime })} />
          )}
          <ChipsField
            name="repeat"
            label={t('office.fields.repeat')}
            options={REPEATS.map((value) => ({ value, label: t(`office.schedule.repeats.${value}`) }))}
          />
          {repeat === 'weekly' && (
            <ChipsField
              multiple
              name="weekdays"
              label={t('office.fields.weekdays')}
              options={weekdayOptions(i18n.language)}
            />
          )}
          {repeat !== 'none' && (
            <DateField optional name="endDate" label={t('office.fields.endDate')} hint={t('office.schedule.endHint')} />
          )}
          {!schedule && (
            <CheckField name="another" label={t('office.schedule.another')} hint={t('office.schedule.anotherHint')} />
          )}
        </>
      )}
    </FormPage>
  );
}
