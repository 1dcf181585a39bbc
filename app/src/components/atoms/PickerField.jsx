import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { palette, radius, space, tones } from '../../core/theme';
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
  const ink = { color: invalid ? tones.danger.strong : palette.slate };
  return (
    <View>
      <TouchableRipple
        borderless
        role="button"
        accessibilityLabel={text ? `${label}: ${text}` : label}
        onPress={onPress}
        style={[styles.box, invalid && styles.invalid]}
      >
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant={text ? 'bodySmall' : 'bodyLarge'} style={ink}>
              {label}
            </Text>
            {Boolean(text) && <Text variant="bodyLarge">{text}</Text>}
          </View>
          <Glyph icon={icon} size={14} />
        </View>
      </TouchableRipple>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 56,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
  invalid: { borderWidth: 2, borderColor: tones.danger.strong },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 6 },
  texts: { flex: 1 },
});
