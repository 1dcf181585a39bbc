import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { palette, radius, size, space } from '../../core/theme';
import { onSpace } from '../../helpers/onSpace';
import { layout } from '../../styles/layout';
import Caption from '../atoms/Caption';
import Glyph from '../atoms/Glyph';

function CheckRow({ label, detail, checked, onChange, disabled, kind = 'checkbox', accessibilityLabel }) {
  const { primary } = useTheme().colors;
  const toggle = () => onChange(!checked);
  return (
    <TouchableRipple
      role={kind}
      aria-checked={Boolean(checked)}
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={toggle}
      onKeyDown={disabled ? undefined : onSpace(toggle)}
    >
      <View style={[layout.row, styles.row]}>
        <View
          style={[
            styles.box,
            kind === 'radio' && styles.round,
            checked && { backgroundColor: primary, borderColor: primary },
            disabled && styles.disabled,
          ]}
        >
          {checked ? <Glyph icon={faCheck} size={14} color={palette.white} /> : null}
        </View>
        <View style={styles.texts}>
          <Text variant="bodyLarge">{label}</Text>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </View>
      </View>
    </TouchableRipple>
  );
}

// A long form draws many of these, and changes one at a time.
export default memo(CheckRow);

const styles = StyleSheet.create({
  row: { minHeight: size.target, paddingVertical: space.sm, paddingHorizontal: space.xs },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: 4,
  },
  texts: { flexShrink: 1 },
  round: { borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
