import { palette, radius, space, theme, tones } from '../../../core/theme';

/** The browser's own date or time input, which is both the field and its picker. */
export default function MomentPicker({ mode, label, value, onChange, invalid }) {
  return (
    <label style={{ ...styles.box, ...(invalid && styles.invalid) }}>
      {label}
      <input
        type={mode}
        value={value ?? ''}
        aria-invalid={invalid}
        onChange={(event) => onChange(event.target.value || null)}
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
  invalid: { border: `2px solid ${tones.danger.strong}`, color: tones.danger.strong },
  input: {
    width: '100%',
    padding: '2px 0',
    border: 0,
    background: palette.clear,
    color: palette.ink,
    fontFamily: 'inherit',
    fontSize: theme.fonts.bodyLarge.fontSize,
  },
};
