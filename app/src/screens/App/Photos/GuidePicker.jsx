import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Glyph from '../../../components/atoms/Glyph';
import { palette, radius, space, tones } from '../../../core/theme';
import Thumbnail from './Thumbnail';

/** The "before" photos to match, with a tick on those that already have their "after". */
export default function GuidePicker({ framing: { choices, before, matchedIds, choose } }) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal role="radiogroup" aria-label={t('photos.camera.match')} contentContainerStyle={styles.strip}>
      {choices.map((photo, index) => {
        const matched = matchedIds.includes(photo.id);
        return (
          <Pressable
            key={photo.id}
            role="radio"
            aria-checked={photo.id === before.id}
            aria-label={t(matched ? 'photos.camera.guideMatched' : 'photos.camera.guide', { number: index + 1 })}
            onPress={() => choose(photo.id)}
            style={({ pressed }) => [styles.choice, (pressed || photo.id === before.id) && styles.chosen]}
          >
            <Thumbnail photo={photo} />
            {matched && (
              <View style={styles.tick}>
                <Glyph icon={faCheck} size={12} color={palette.white} />
              </View>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  choice: {
    width: 60,
    height: 60,
    overflow: 'hidden',
    alignItems: 'flex-end',
    borderWidth: 3,
    borderRadius: radius.control,
    borderColor: palette.black,
    backgroundColor: palette.ink,
  },
  chosen: { borderColor: tones.warning.mark },
  tick: { padding: space.xs, borderBottomLeftRadius: radius.control, backgroundColor: tones.success.strong },
});
