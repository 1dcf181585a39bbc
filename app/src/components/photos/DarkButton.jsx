import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, radius, size, space, tones } from '../../core/theme';
import Glyph from '../atoms/Glyph';

/** An icon over a word, for the black screens. With `on`, it is a switch. */
function DarkButton({ icon, label, onPress, on, disabled }) {
  const color = on ? tones.warning.mark : palette.white;
  return (
    <Pressable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <Glyph icon={icon} size={20} color={color} />
      <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

export default memo(DarkButton);

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    minHeight: size.target,
    flexShrink: 1,
    padding: space.xs,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: palette.slate },
  disabled: { opacity: 0.4 },
  label: { textAlign: 'center' },
});
