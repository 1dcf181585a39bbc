import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { palette, radius, size, space, tones } from '../../core/theme';
import Glyph from './Glyph';

function coloursOf(kind, primary, disabled) {
  if (disabled) return { ground: kind === 'plain' ? palette.clear : tones.neutral.tint, ink: palette.muted };
  return {
    primary: { ground: primary, ink: palette.white },
    secondary: { ground: palette.white, ink: primary, edge: primary },
    danger: { ground: palette.white, ink: tones.danger.strong, edge: tones.danger.strong },
    plain: { ground: palette.clear, ink: primary },
  }[kind];
}

/** Paper's own button cuts its label to one line, which loses words in Spanish and with large text. */
export default function ActionButton({ label, icon, kind = 'primary', loading, disabled, style, ...rest }) {
  const { ground, ink, edge = ground } = coloursOf(kind, useTheme().colors.primary, disabled);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={Boolean(loading)}
      disabled={Boolean(disabled || loading)}
      rippleColor={palette.pressed}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }, style]}
      {...rest}
    >
      <View style={styles.content}>
        {loading ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Glyph icon={icon} size={16} color={ink} />}
        <Text variant="titleMedium" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
});
