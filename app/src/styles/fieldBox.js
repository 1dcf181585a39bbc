import { StyleSheet } from 'react-native';
import { palette, radius, space, tones } from '../core/theme';

const ring = (colour) => ({ borderColor: colour, boxShadow: `0 0 0 1px ${colour}` });

/** The outline, label and value of every form field. */
export const fieldBox = StyleSheet.create({
  box: {
    minHeight: 56,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
  focused: ring(palette.navy),
  invalid: ring(tones.danger.strong),
  label: { paddingTop: 6, paddingHorizontal: space.lg, color: palette.slate },
  invalidLabel: { color: tones.danger.strong },
  value: { paddingHorizontal: space.lg, paddingBottom: 6 },
});
