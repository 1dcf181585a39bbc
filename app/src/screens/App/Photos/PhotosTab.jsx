import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOST_PHOTOS, PHOTO_PHASES, REQUIRED_PHASES } from '@proof/domain/limits';
import { photosOfPhase } from '@proof/domain/photo/arrangePhotos';
import { photoRefusal } from '@proof/domain/photo/photoRoom';
import { missingPhases } from '@proof/domain/visit/checkOutGate';
import Caption from '../../../components/atoms/Caption';
import Notice from '../../../components/molecules/Notice';
import Page from '../../../components/molecules/Page';
import CameraDenied from '../../../components/photos/CameraDenied';
import PhaseButton from '../../../components/photos/PhaseButton';
import { space, tones } from '../../../core/theme';
import { isWorkingOn } from '../../../helpers/isWorkingOn';
import { useCameraPermission } from '../../../hooks/capture/useCameraPermission';
import { useLowStorage } from '../../../hooks/capture/useLowStorage';
import { useWhileFocused } from '../../../hooks/capture/useWhileFocused';
import { useFieldVisit } from '../../../hooks/field/useFieldVisit';
import { useWorkspace } from '../../../hooks/useWorkspace';
import VisitGallery from './VisitGallery';

export default function PhotosTab({ visitId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useWorkspace();
  const { data: visit, refresh, refreshing } = useFieldVisit(visitId);
  const permission = useCameraPermission();
  const lowStorage = useLowStorage(visit?.photos.length);
  const shownVisit = useWhileFocused(visit);
  if (!visit) return null;

  const countOf = (phase) => photosOfPhase(visit.photos, phase).length;
  const detailOf = (phase) =>
    countOf(phase) > 0
      ? t('photos.count', { count: countOf(phase) })
      : t(REQUIRED_PHASES.includes(phase) ? 'photos.needed' : 'photos.optional');
  const [next] = missingPhases(visit.photos);
  const denied = permission.status === 'denied';
  const warning = photoRefusal(visit, { phase: 'during' }) ?? (lowStorage && 'low_storage');

  return (
    <Page bottomInset={false} onRefresh={refresh} refreshing={refreshing}>
      {denied && <CameraDenied permission={permission} />}
      {warning && (
        <Notice
          tone={tones.warning}
          icon={faTriangleExclamation}
          message={t(`photos.notices.${warning}`, { most: MOST_PHOTOS })}
        />
      )}
      <View style={styles.phases}>
        {PHOTO_PHASES.map((phase) => (
          <PhaseButton
            key={phase}
            phase={phase}
            detail={detailOf(phase)}
            next={phase === next}
            disabled={denied || !isWorkingOn(visit, user) || Boolean(photoRefusal(visit, { phase }))}
            onPress={() => navigation.navigate('Camera', { visitId, phase })}
          />
        ))}
      </View>
      {visit.photos.length > 0 ? (
        <VisitGallery visit={shownVisit} />
      ) : (
        <Caption style={styles.hint}>{t('photos.hint')}</Caption>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  phases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  hint: { textAlign: 'center' },
});
