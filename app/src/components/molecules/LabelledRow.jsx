import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../core/theme';
import { layout } from '../../styles/layout';

// From here on, a word no longer fits the label's column.
const LARGE_TEXT = 1.3;

export default function LabelledRow({ label, value, children }) {
  const sideBySide = useWindowDimensions().fontScale < LARGE_TEXT;
  return (
    <View style={sideBySide && styles.row}>
      <Text variant="bodyMedium" style={[layout.bold, sideBySide && styles.label]}>
        {label}
      </Text>
      <View style={[styles.value, sideBySide && layout.fill]}>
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
  label: { flexBasis: '36%', maxWidth: 180 },
  value: { gap: space.xs },
});
