import { useTranslation } from 'react-i18next';
import { date, record } from '@proof/domain/schemas/fields';
import { formatDate } from '@proof/domain/time/localTime';
import ChoiceChip from '../../../../components/atoms/ChoiceChip';
import Cluster from '../../../../components/atoms/Cluster';
import DateField from '../../../../components/form/DateField';
import FormDialog from '../../../../components/form/FormDialog';
import { lastDays, monthBefore } from '../../../../helpers/periods';
import { useToday } from '../../../../hooks/office/useToday';

const MONTHS_BACK = [0, 1, 2, 3, 4, 5];
const periodSchema = record({ from: date().required(), to: date().required() });

// Two dates given the wrong way round can only mean the days between them.
const inOrder = ({ from, to }) => (from <= to ? { from, to } : { from: to, to: from });

export default function PeriodDialog({ period, optional, onChoose, onDismiss }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const months = MONTHS_BACK.map((back) => monthBefore(today, back));
  const shortcuts = [
    ...(optional ? [{ label: t('office.period.any') }] : []),
    { label: t('office.period.today'), ...lastDays(today, 1) },
    ...[7, 30].map((days) => ({ label: t('office.period.lastDays', { days }), ...lastDays(today, days) })),
    ...months.map((month) => ({ label: formatDate(month.from, i18n.language, 'month'), ...month })),
  ];
  return (
    <FormDialog
      title={t('office.period.title')}
      initialValues={period.from && period.to ? { from: period.from, to: period.to } : lastDays(today, 7)}
      schema={periodSchema}
      onSubmit={async (dates) => inOrder(dates)}
      onSaved={onChoose}
      submitLabel={t('office.period.apply')}
      onDismiss={onDismiss}
    >
      <Cluster>
        {shortcuts.map(({ label, from, to }) => (
          <ChoiceChip
            role="button"
            key={label}
            label={label}
            selected={from === period.from && to === period.to}
            onPress={() => onChoose({ from, to })}
          />
        ))}
      </Cluster>
      <DateField name="from" label={t('office.period.from')} />
      <DateField name="to" label={t('office.period.to')} />
    </FormDialog>
  );
}
