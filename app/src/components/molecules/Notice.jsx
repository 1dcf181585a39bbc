import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import Glyph from '../atoms/Glyph';

export default function Notice({ tone = tones.primary, icon, title, message, children }) {
  return (
    <View role={tone === tones.danger ? 'alert' : undefined} style={[styles.box, { backgroundColor: tone.tint }]}>
      {icon && <Glyph icon={icon} size={20} color={tone.strong} />}
      <View style={styles.texts}>
        <View style={styles.words}>
          {Boolean(title) && (
            <Text variant="titleSmall" style={[layout.bold, { color: tone.strong }]}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text variant="bodyMedium">{message}</Text>}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md, borderRadius: radius.card },
  texts: { flex: 1, gap: space.sm },
  words: { gap: space.xs },
});
