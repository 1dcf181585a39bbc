import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { palette, radius, size, space } from '../../core/theme';
import { onSpace } from '../../helpers/onSpace';
import Glyph from './Glyph';

export default function ChoiceChip({ label, selected = false, icon, role = 'checkbox', ...rest }) {
  const { primary } = useTheme().colors;
  const ink = selected ? palette.white : palette.ink;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onKeyDown={role === 'button' ? undefined : onSpace(rest.onPress)}
      rippleColor={palette.pressed}
      style={[styles.chip, selected && { backgroundColor: primary, borderColor: primary }]}
      {...rest}
    >
      <View style={styles.row}>
        <Text variant="labelLarge" numberOfLines={2} style={[styles.label, { color: ink }]}>
          {label}
        </Text>
        {icon && <Glyph icon={icon} size={12} color={ink} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
