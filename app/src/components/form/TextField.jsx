import OutlinedField from '../atoms/OutlinedField';
import { useFormField } from './useFormField';

/** With `submits`, the keyboard's Enter key sends the form. */
export default function TextField({ name, submits, ...rest }) {
  const { value, error, setValue, submit } = useFormField(name);
  return (
    <OutlinedField
      value={String(value ?? '')}
      onChangeText={setValue}
      error={error}
      {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
      {...rest}
    />
  );
}
