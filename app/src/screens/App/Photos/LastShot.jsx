import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { palette, radius } from '../../../core/theme';
import Thumbnail from './Thumbnail';

export function lastShotOf(visit, userId) {
  // A draft has only its full-size original to show, which is worth decoding only if its stamp has to wait.
  const own = visit.photos.filter((photo) => photo.takenBy === userId && (!photo.draft || photo.awaitsFix));
  return own.reduce((latest, photo) => (photo.takenAt >= latest.takenAt ? photo : latest), own[0]);
}

export default function LastShot({ photo, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.camera.lastShot')}
      disabled={disabled}
      onPress={() => navigation.navigate('PhotoViewer', { visitId: photo.visitId, photoId: photo.id })}
      style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
    >
      <Thumbnail photo={photo} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: palette.white,
  },
  pressed: { opacity: 0.7 },
});
