import { useState } from 'react';
import { palette, radius, space, theme, tones } from '../../../core/theme';

/** The browser's own date or time input, which is both the field and its picker. */
export default function MomentPicker({ mode, label, value, onChange, invalid }) {
  const [focused, setFocused] = useState(false);
  return (
    <label style={{ ...styles.box, ...(focused && styles.focused), ...(invalid && styles.invalid) }}>
      {label}
      <input
        type={mode}
        value={value ?? ''}
        aria-invalid={invalid}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </label>
  );
}

const styles = {
  box: {
    display: 'flex',
    flexDirection: 'column',
    justifyContent: 'center',
    boxSizing: 'border-box',
    minHeight: 56,
    padding: `${space.xs}px ${space.lg}px`,
    border: `1px solid ${palette.outline}`,
    borderRadius: radius.control,
    background: palette.white,
    color: palette.slate,
    fontFamily: theme.fonts.bodySmall.fontFamily,
    fontSize: theme.fonts.bodySmall.fontSize,
  },
  focused: { boxShadow: `0 0 0 1px ${palette.navy}`, border: `1px solid ${palette.navy}` },
  invalid: {
    boxShadow: `0 0 0 1px ${tones.danger.strong}`,
    border: `1px solid ${tones.danger.strong}`,
    color: tones.danger.strong,
  },
  input: {
    width: '100%',
    padding: '2px 0',
    border: 0,
    outline: 0,
    background: palette.clear,
    color: palette.ink,
    fontFamily: 'inherit',
    fontSize: theme.fonts.bodyLarge.fontSize,
  },
};
