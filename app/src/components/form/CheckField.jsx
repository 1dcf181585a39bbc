import { View } from 'react-native';
import FieldNote from '../atoms/FieldNote';
import CheckRow from '../molecules/CheckRow';
import { useFormField } from './useFormField';

/** An on-or-off value. It is drawn as a tick box, since it takes effect on saving and not at once. */
export default function CheckField({ name, hint, ...row }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <View>
      <CheckRow {...row} detail={hint} checked={value} onChange={setValue} />
      <FieldNote error={error} />
    </View>
  );
}
