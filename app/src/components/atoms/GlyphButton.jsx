import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, size } from '../../core/theme';
import Glyph from './Glyph';

export default function GlyphButton({ icon, label, color, disabled, style, ...rest }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      disabled={disabled}
      rippleColor={palette.pressed}
      style={[styles.button, disabled && styles.disabled, style]}
      {...rest}
    >
      <Glyph icon={icon} size={20} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
