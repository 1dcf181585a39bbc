import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import GlyphButton from '../../../components/atoms/GlyphButton';
import EmptyState from '../../../components/molecules/EmptyState';
import DarkButton from '../../../components/photos/DarkButton';
import { palette, radius, size, space } from '../../../core/theme';
import PhotoActions from './PhotoActions';
import PhotoFacts from './PhotoFacts';
import PhotoPager from './PhotoPager';

export default function ViewerPanel({ visit, photos, working, photoId, onShow, onClose }) {
  const { t } = useTranslation();
  const wide = useWindowDimensions().width >= size.content;
  const [factsShown, setFactsShown] = useState(wide);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) {
    return (
      <View style={styles.gone}>
        <EmptyState icon={faImage} title={t('photos.viewer.gone')} actionLabel={t('common.close')} onAction={onClose} />
      </View>
    );
  }

  const step = (icon, label, other) => (
    <GlyphButton icon={icon} label={label} color={palette.white} disabled={!other} onPress={() => onShow(other.id)} />
  );
  const neighbour = photos[index + 1] ?? photos[index - 1];

  return (
    <>
      <View style={styles.bar}>
        <GlyphButton icon={faXmark} label={t('common.close')} color={palette.white} onPress={onClose} />
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {t(`photos.phases.${photo.phase}`)} · {t('photos.position', { number: index + 1, total: photos.length })}
        </Text>
        {step(faChevronLeft, t('photos.viewer.previous'), photos[index - 1])}
        {step(faChevronRight, t('photos.viewer.next'), photos[index + 1])}
      </View>

      <View style={[styles.body, wide && styles.beside]}>
        <PhotoPager photos={photos} index={index} onShow={onShow} />
        {factsShown && (
          <ScrollView tabIndex={0} style={[styles.facts, wide ? styles.factsBeside : styles.factsBelow]}>
            <PhotoFacts photo={photo} visit={visit} />
          </ScrollView>
        )}
      </View>

      {photo.hidden && <Text style={styles.caption}>{t('photos.viewer.hidden')}</Text>}
      {Boolean(photo.caption) && (
        <Text numberOfLines={3} style={styles.caption}>
          {photo.caption}
        </Text>
      )}
      <View style={[styles.bar, styles.actions]}>
        <DarkButton
          icon={faCircleInfo}
          label={t('photos.viewer.facts')}
          on={factsShown}
          onPress={() => setFactsShown(!factsShown)}
        />
        <PhotoActions
          visit={visit}
          photo={photo}
          working={working}
          onDiscarded={() => (neighbour ? onShow(neighbour.id) : onClose())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gone: { flex: 1, backgroundColor: palette.page },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1, color: palette.white, fontWeight: 'bold' },
  body: { flex: 1 },
  beside: { flexDirection: 'row' },
  facts: { flexGrow: 0, margin: space.sm, borderRadius: radius.card, backgroundColor: palette.white },
  factsBeside: { width: 360 },
  factsBelow: { maxHeight: '55%' },
  caption: { paddingHorizontal: space.lg, paddingTop: space.sm, color: palette.white, textAlign: 'center' },
  actions: { flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md, paddingVertical: space.sm },
});
