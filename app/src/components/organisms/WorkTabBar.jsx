import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, size, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import Glyph from '../atoms/Glyph';

/** The foot of Visit run: `children` above one tab for each of `tabs`. It grows with large text. */
export default function WorkTabBar({ tabs, current, onChange, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { paddingBottom: bottom }]}>
      <View style={[layout.column, styles.actions]}>{children}</View>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {Object.entries(tabs).map(([name, { icon, label, count }]) => {
          const selected = name === current;
          const color = selected ? palette.navy : palette.slate;
          return (
            <TouchableRipple
              key={name}
              role="tab"
              aria-selected={selected}
              style={[styles.tab, selected && styles.selected]}
              onPress={() => onChange(name)}
            >
              <View style={styles.content}>
                <Glyph icon={icon} color={color} />
                <Text variant="titleSmall" style={[layout.bold, { color }]}>
                  {label}
                </Text>
                <Text variant="bodyMedium" style={{ color }}>
                  {count}
                </Text>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { backgroundColor: palette.white, borderTopWidth: 1, borderColor: palette.line },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.target + space.sm,
    borderTopWidth: 3,
    borderColor: palette.line,
  },
  selected: { borderColor: palette.navy, backgroundColor: tones.primary.tint },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
