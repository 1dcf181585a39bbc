import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fitContainer } from 'react-native-zoom-toolkit';
import { palette, space } from '../../../core/theme';
import { usePicture } from '../../../hooks/capture/usePicture';
import Thumbnail from './Thumbnail';

/** The thumbnail at once, and the full picture over it when it has come. */
export default function PhotoPage({ photo, area }) {
  const { t } = useTranslation();
  const picture = usePicture(photo, 'display');
  const frame = photo.width ? fitContainer(photo.width / photo.height, area) : area;

  return (
    <View
      role="img"
      aria-label={photo.caption || t(`photos.phases.${photo.phase}`)}
      style={{ width: frame.width, height: frame.height }}
    >
      {!photo.draft && <Thumbnail photo={photo} />}
      {picture.data && (
        <Image
          source={picture.data}
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {picture.error && <Text style={styles.problem}>{t('photos.viewer.notLoaded')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { padding: space.sm, color: palette.white, backgroundColor: palette.scrim, textAlign: 'center' },
});
