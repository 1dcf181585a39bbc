import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerField from '../atoms/PickerField';
import ChoiceSheet from '../organisms/ChoiceSheet';
import { useFormField } from './useFormField';

const MOST_NAMED = 6;

export default function MultiSelectField({ name, label, hint, options, emptyLabel }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [open, setOpen] = useState(false);

  const chosen = new Set(value);
  const labels = options.filter((option) => chosen.has(option.value)).map((option) => option.label);
  const names = labels.slice(0, MOST_NAMED).join(', ');
  const text = labels.length > MOST_NAMED ? t('common.andMore', { names, more: labels.length - MOST_NAMED }) : names;
  return (
    <>
      <PickerField {...{ label, error, hint }} text={text || emptyLabel} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          multiple
          title={label}
          {...{ options, value }}
          onChange={setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
