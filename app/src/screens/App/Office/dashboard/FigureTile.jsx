import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import Glyph from '../../../../components/atoms/Glyph';
import { palette, radius, space } from '../../../../core/theme';

export default function FigureTile({ label, value, icon, tone, onPress }) {
  const minWidth = 140 * useWindowDimensions().fontScale;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { minWidth, backgroundColor: tone.strong }, pressed && styles.pressed]}
    >
      <View style={styles.top}>
        <Text variant="titleLarge" style={styles.value}>
          {value}
        </Text>
        <Glyph icon={icon} color={palette.white} />
      </View>
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', gap: space.xs, padding: space.md, borderRadius: radius.card },
  pressed: { opacity: 0.85 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { flex: 1, color: palette.white, fontWeight: 'bold' },
  label: { color: palette.white },
});
