import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChip from '../../../../components/atoms/ChoiceChip';
import { periodText } from '../../../../helpers/periods';
import PeriodDialog from './PeriodDialog';

/** Chooses a range of dates. With `optional`, it may also be no range at all. */
export default function PeriodChip({ period, onChange, optional }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = Boolean(period.from && period.to);

  function choose({ from, to }) {
    setOpen(false);
    onChange({ from, to });
  }

  return (
    <>
      <ChoiceChip
        role="button"
        icon={faCalendarDays}
        label={chosen ? periodText(period, i18n.language) : t('office.period.title')}
        selected={chosen}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodDialog period={period} optional={optional} onChoose={choose} onDismiss={() => setOpen(false)} />}
    </>
  );
}
