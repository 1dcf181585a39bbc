import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, radius, space, tones } from '../../core/theme';
import Glyph from '../atoms/Glyph';

/** Opens the camera on one phase. The `next` one is filled, so that the eye finds it first. */
export default function PhaseButton({ phase, detail, next, disabled, onPress }) {
  const { t } = useTranslation();
  const filled = next && !disabled;
  const color = (disabled && palette.muted) || (filled ? palette.white : palette.navy);
  return (
    <Pressable
      role="button"
      aria-label={t(`photos.take.${phase}`)}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        filled && styles.filled,
        disabled && styles.off,
        pressed && styles.pressed,
      ]}
    >
      <Glyph icon={faCamera} size={26} color={color} />
      <Text variant="titleMedium" style={[styles.text, styles.name, { color }]}>
        {t(`photos.phases.${phase}`)}
      </Text>
      <Text variant="bodySmall" style={[styles.text, { color }]}>
        {detail}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 96,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    gap: 2,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.navy,
    backgroundColor: palette.white,
  },
  filled: { backgroundColor: palette.navy },
  off: { borderColor: palette.line, backgroundColor: tones.neutral.tint },
  pressed: { opacity: 0.75 },
  text: { textAlign: 'center' },
  name: { marginTop: space.xs, fontWeight: 'bold' },
});
