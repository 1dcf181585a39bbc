import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { groupByPhase, pairPhotos } from '@proof/domain/photo/arrangePhotos';
import Caption from '../../../components/atoms/Caption';
import PhotoGroup from '../../../components/photos/PhotoGroup';
import { size, space } from '../../../core/theme';
import PhotoTile from './PhotoTile';

/** Matched pairs side by side, then every photo by phase. */
function VisitGallery({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWindowDimensions().width >= size.content;
  const open = useCallback(
    (photoId) => navigation.navigate('PhotoViewer', { visitId: visit.id, photoId }),
    [navigation, visit.id],
  );
  if (visit.photos.length === 0) return <Caption>{t('photos.none')}</Caption>;

  const pairs = pairPhotos(visit.photos);
  const tiles = (photos, props) =>
    photos.map((photo) => (
      <PhotoTile key={photo.id} photo={photo} offsets={visit.site.offsets} onOpen={open} {...props} />
    ));

  return (
    <View style={styles.gallery}>
      {pairs.length > 0 && (
        <PhotoGroup title={t('photos.pairs')} count={pairs.length}>
          {tiles(pairs.flatMap(Object.values), { columns: 2, paired: true })}
        </PhotoGroup>
      )}
      {groupByPhase(visit.photos).map(({ phase, photos }) => (
        <PhotoGroup key={phase} title={t(`photos.phases.${phase}`)} count={photos.length}>
          {tiles(photos, { columns: wide ? 4 : 3 })}
        </PhotoGroup>
      ))}
    </View>
  );
}

export default memo(VisitGallery);

const styles = StyleSheet.create({ gallery: { gap: space.lg } });
