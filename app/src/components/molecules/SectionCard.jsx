import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { palette, radius, space } from '../../core/theme';
import Glyph from '../atoms/Glyph';

export default function SectionCard({ title, icon, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <View style={[styles.band, { backgroundColor: colors.primary }]}>
        {icon && <Glyph icon={icon} size={16} color={palette.white} />}
        <Text role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: palette.white, overflow: 'hidden', boxShadow: palette.shadow },
  band: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  title: { flex: 1, paddingVertical: space.sm, color: palette.white, fontWeight: '700' },
  body: { gap: space.md, padding: space.lg },
});
