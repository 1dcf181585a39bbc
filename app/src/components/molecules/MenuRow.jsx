import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { palette, radius, size, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import Glyph from '../atoms/Glyph';

export default function MenuRow({ icon, label, current, onPress }) {
  const color = current ? palette.navy : palette.slate;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      onPress={onPress}
      style={[styles.entry, current && styles.current]}
    >
      <View style={styles.row}>
        <Glyph icon={icon} size={20} color={color} />
        <Text variant="bodyLarge" style={[layout.fill, { color }, current && layout.bold]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  entry: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
  current: { backgroundColor: tones.primary.tint },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg },
});
