import { useMemo, useState } from 'react';
import PickerField from '../atoms/PickerField';
import ChoiceSheet from '../organisms/ChoiceSheet';
import { useFormField } from './useFormField';

export default function SelectField({ name, label, hint, options, emptyLabel, onChange }) {
  const { value, error, setValue } = useFormField(name);
  const [open, setOpen] = useState(false);
  const choices = useMemo(
    () => (emptyLabel ? [{ value: null, label: emptyLabel }, ...options] : options),
    [emptyLabel, options],
  );
  const text = choices.find((option) => option.value === value)?.label ?? emptyLabel;
  return (
    <>
      <PickerField {...{ label, text, error, hint }} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          title={label}
          options={choices}
          value={value}
          onChange={onChange ?? setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
