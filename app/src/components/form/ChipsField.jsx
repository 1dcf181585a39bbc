import { View } from 'react-native';
import FieldNote from '../atoms/FieldNote';
import ChipGroup from '../molecules/ChipGroup';
import { useFormField } from './useFormField';

export default function ChipsField({ name, hint, ...group }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <View>
      <ChipGroup {...group} value={value} onChange={setValue} />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
