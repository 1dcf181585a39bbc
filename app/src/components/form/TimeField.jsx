import MomentInput from '../molecules/MomentInput';
import { useFormField } from './useFormField';

export default function TimeField({ name, label, hint }) {
  const { value, error, setValue } = useFormField(name);
  return <MomentInput mode="time" {...{ label, hint, value, error }} onChange={setValue} />;
}
