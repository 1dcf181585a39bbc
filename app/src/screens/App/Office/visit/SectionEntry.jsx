import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Caption from '../../../../components/atoms/Caption';
import Glyph from '../../../../components/atoms/Glyph';
import { space } from '../../../../core/theme';

/** One line of a section's list: a coloured mark, a title and the details under it. */
export default function SectionEntry({ icon, tone, title, lines }) {
  return (
    <View style={styles.row}>
      <View style={styles.mark}>
        <Glyph icon={icon} color={tone.strong} />
      </View>
      <View style={styles.words}>
        <Text variant="bodyLarge">{title}</Text>
        {lines.filter(Boolean).map((line) => (
          <Caption key={line}>{line}</Caption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  mark: { paddingTop: 3 },
  words: { flex: 1 },
});
