import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { palette, radius } from '../../core/theme';
import Glyph from './Glyph';

/** The mark of a checkbox, or with `round` of a radio button. The row around it is the control. */
export default function TickBox({ checked, round, disabled }) {
  const { primary } = useTheme().colors;
  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        checked && { backgroundColor: primary, borderColor: primary },
        disabled && styles.disabled,
      ]}
    >
      {checked ? <Glyph icon={faCheck} size={14} color={palette.white} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: 4,
    backgroundColor: palette.white,
  },
  round: { borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
