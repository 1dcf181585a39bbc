import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { size, space } from '../../core/theme';
import { onSpace } from '../../helpers/onSpace';
import { layout } from '../../styles/layout';
import Caption from '../atoms/Caption';
import TickBox from '../atoms/TickBox';

function CheckRow({ label, detail, checked, onChange, disabled, kind = 'checkbox', accessibilityLabel }) {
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
        <TickBox checked={checked} round={kind === 'radio'} disabled={disabled} />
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
  texts: { flexShrink: 1 },
});
