import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceM, formatDistance, hasPosition } from '@proof/domain/geo/distance';
import { describePosition, formatMoment } from '@proof/domain/stamp/stampText';
import ActionButton from '../../../components/atoms/ActionButton';
import FactRows from '../../../components/molecules/FactRows';
import Checksum from '../../../components/photos/Checksum';
import { space } from '../../../core/theme';
import { isManager } from '../../../data/roles';
import { useWorkspace } from '../../../hooks/useWorkspace';
import PhotoLog from './PhotoLog';

export default function PhotoFacts({ photo, visit }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const manager = isManager(useWorkspace().user);
  const { offsets } = visit.site;
  const distance =
    photo.distanceM ?? (hasPosition(photo) && hasPosition(visit.site) ? distanceM(photo, visit.site) : null);
  const items = visit.checklist.filter((item) => item.photoIds?.includes(photo.id));

  const facts = {
    takenBy: photo.takenByName,
    taken: formatMoment(photo.takenAt, offsets),
    received: photo.receivedAt ? formatMoment(photo.receivedAt, offsets) : t('photos.marks.unsent'),
    position: describePosition(photo, i18n.language),
    distance: distance !== null && formatDistance(distance),
    item: items.map((item) => item.label).join(', '),
    caption: photo.caption,
    source: manager && t(`photos.sources.${photo.source ?? 'unknown'}`),
    stamp: photo.stamped === false && t('photos.facts.stampedByServer'),
  };

  return (
    <View style={styles.facts}>
      <FactRows labelsKey="photos.facts" facts={facts} />
      {photo.sha256 && <Checksum value={photo.sha256} />}
      {photo.receivedAt && (
        <ActionButton kind="secondary" label={t('photos.verify.title')} onPress={() => navigation.navigate('Verify')} />
      )}
      {manager && photo.receivedAt && <PhotoLog photoId={photo.id} offsets={offsets} />}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { padding: space.lg, gap: space.md } });
