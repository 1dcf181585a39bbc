import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../core/theme';
import { layout } from '../../styles/layout';

export default function PinnedFooter({ inset, children }) {
  return (
    <View style={[styles.bar, { paddingBottom: inset }]}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.white, borderTopWidth: 1, borderTopColor: palette.line },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
