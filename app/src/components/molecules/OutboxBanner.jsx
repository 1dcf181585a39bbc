import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { size, space } from '../../core/theme';
import { layout } from '../../styles/layout';
import Glyph from '../atoms/Glyph';

export default function OutboxBanner({ title, tone, icon, hint, onPress }) {
  const edges = { backgroundColor: tone.tint, borderBottomColor: tone.mark };
  const content = (
    <View style={[layout.column, styles.content]}>
      <Glyph icon={icon} size={18} color={tone.strong} />
      <Text variant="titleSmall" style={[layout.fill, layout.bold, { color: tone.strong }]}>
        {title}
      </Text>
      {onPress && <Glyph icon={faChevronRight} size={14} color={tone.strong} />}
    </View>
  );
  return (
    <View style={[styles.strip, edges]}>
      {onPress ? (
        <TouchableRipple role="button" accessibilityHint={hint} onPress={onPress}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 2 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
