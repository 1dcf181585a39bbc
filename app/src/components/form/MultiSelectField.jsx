import { useState } from 'react';
import { someNames } from '../../helpers/someNames';
import PickerField from '../atoms/PickerField';
import ChoiceSheet from '../organisms/ChoiceSheet';
import { useFormField } from './useFormField';

export default function MultiSelectField({ name, label, hint, options, emptyLabel }) {
  const { value, error, setValue } = useFormField(name);
  const [open, setOpen] = useState(false);

  const chosen = new Set(value);
  const labels = options.filter((option) => chosen.has(option.value)).map((option) => option.label);
  return (
    <>
      <PickerField {...{ label, error, hint }} text={someNames(labels) || emptyLabel} onPress={() => setOpen(true)} />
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
