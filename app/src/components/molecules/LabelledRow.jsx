import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../core/theme';

export default function LabelledRow({ label, value, children }) {
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {children ?? (
          <Text selectable variant="bodyMedium">
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  label: { width: '36%', maxWidth: 180, fontWeight: '700' },
  value: { flex: 1, gap: space.xs },
});
