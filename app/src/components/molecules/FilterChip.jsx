import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import ChoiceChip from '../atoms/ChoiceChip';
import ChoiceSheet from '../organisms/ChoiceSheet';

export default function FilterChip({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choices = useMemo(() => [{ value: undefined, label: t('common.all') }, ...options], [options, t]);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <ChoiceChip
        role="button"
        icon={faChevronDown}
        label={chosen ? `${label}: ${chosen.label}` : label}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet title={label} options={choices} {...{ value, onChange }} onClose={() => setOpen(false)} />}
    </>
  );
}
