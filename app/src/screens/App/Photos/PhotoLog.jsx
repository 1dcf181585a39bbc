import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatMoment } from '@proof/domain/stamp/stampText';
import Caption from '../../../components/atoms/Caption';
import { usePhotoLog } from '../../../hooks/capture/usePhotoChanges';

/** Who captioned, hid or restored a photo, and why. */
export default function PhotoLog({ photoId, offsets }) {
  const { t } = useTranslation();
  const { data: entries = [], error } = usePhotoLog(photoId);
  if (error) return <Caption>{t('photos.log.notLoaded')}</Caption>;

  return entries.map(({ at, action, userName, caption, reason }, index) => (
    <View key={index}>
      <Text>{[t(`photos.log.${action}`, { name: userName }), reason ?? caption].filter(Boolean).join(': ')}</Text>
      <Caption>{formatMoment(at, offsets)}</Caption>
    </View>
  ));
}
