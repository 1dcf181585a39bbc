import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { space } from '../../core/theme';
import { fieldBox } from '../../styles/fieldBox';
import FieldNote from './FieldNote';
import Glyph from './Glyph';

/** Looks like an outlined input, and opens a picker. */
export default function PickerField({
  label,
  text,
  icon = faChevronDown,
  error,
  invalid = Boolean(error),
  hint,
  onPress,
}) {
  return (
    <View>
      <TouchableRipple
        borderless
        role="button"
        accessibilityLabel={text ? `${label}: ${text}` : label}
        onPress={onPress}
        style={[fieldBox.box, invalid && fieldBox.invalid]}
      >
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="bodySmall" style={[fieldBox.label, invalid && fieldBox.invalidLabel]}>
              {label}
            </Text>
            <Text variant="bodyLarge" style={[fieldBox.value, styles.value]}>
              {text}
            </Text>
          </View>
          <Glyph icon={icon} size={14} />
        </View>
      </TouchableRipple>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  texts: { flex: 1 },
  value: { minHeight: 32, paddingTop: 2 },
});
