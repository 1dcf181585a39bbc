import OutlinedField from '../atoms/OutlinedField';
import { useFormField } from './useFormField';

/** With `submits`, the keyboard's Enter key sends the form. */
export default function TextField({ name, submits, ...rest }) {
  const { value, error, setValue, submit, inputRef } = useFormField(name);
  return (
    <OutlinedField
      value={String(value ?? '')}
      onChangeText={setValue}
      error={error}
      ref={inputRef}
      {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
      {...rest}
    />
  );
}
