import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, radius, space, tones } from '../../core/theme';
import Glyph from './Glyph';

export default function Tag({ label, tone = tones.neutral, icon }) {
  return (
    <View style={[styles.tag, { backgroundColor: tone.strong }]}>
      {icon && <Glyph icon={icon} size={11} color={palette.white} />}
      <Text variant="labelMedium" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, color: palette.white, fontWeight: '700' },
});
