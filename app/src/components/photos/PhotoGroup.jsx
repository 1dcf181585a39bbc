import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, space } from '../../core/theme';

export const TILE_GAP = space.xs;

export default function PhotoGroup({ title, count, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={3} variant="titleSmall" style={styles.title}>
        {title}
        <Text style={styles.count}>{` · ${count}`}</Text>
      </Text>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { fontWeight: 'bold' },
  count: { color: palette.muted, fontWeight: 'normal' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
});
