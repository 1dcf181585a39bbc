import { StyleSheet } from 'react-native';
import { palette, size, space } from '../core/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.md },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});
