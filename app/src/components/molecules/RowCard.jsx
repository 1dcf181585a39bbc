import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { palette, radius, size, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import Caption from '../atoms/Caption';
import Cluster from '../atoms/Cluster';

export default function RowCard(props) {
  const { title, lines = [], badge, corner, tone, tinted, selected, leading, actions, children } = props;
  const { onPress, onLongPress, accessibilityLabel } = props;
  const { primary } = useTheme().colors;
  const selectable = typeof selected === 'boolean';
  const content = (
    <View style={[layout.row, styles.content]}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.top}>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {lines.filter(Boolean).map((line, index) => (
          <Caption key={index}>{line}</Caption>
        ))}
        {children}
        {Boolean(corner) && <Caption style={styles.corner}>{corner}</Caption>}
      </View>
    </View>
  );
  return (
    <View
      style={[
        styles.card,
        tinted && { backgroundColor: (tone ?? tones.primary).tint },
        selected && { outlineWidth: 2, outlineStyle: 'solid', outlineColor: primary },
      ]}
    >
      <View style={[styles.strip, { backgroundColor: tone?.mark ?? primary }]} />
      <View style={layout.fill}>
        {onPress ? (
          <TouchableRipple
            role={selectable ? 'checkbox' : 'button'}
            aria-checked={selectable ? selected : undefined}
            {...{ onPress, onLongPress, accessibilityLabel }}
          >
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
        {actions ? <Cluster style={styles.actions}>{actions}</Cluster> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: palette.white,
    overflow: 'hidden',
    boxShadow: palette.shadow,
  },
  strip: { width: 6 },
  content: { minHeight: size.target, padding: space.md },
  texts: { flex: 1, gap: 2 },
  // The badge moves above a title that needs the whole width.
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0, fontWeight: '700' },
  corner: { alignSelf: 'flex-end', fontWeight: '700' },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
});
