import { useCallback } from 'react';
import { PHOTO_PHASES } from '@proof/domain/limits';
import BlackScreen from '../../../components/photos/BlackScreen';
import { useFieldVisit } from '../../../hooks/field/useFieldVisit';
import CameraPanel from './CameraPanel';

export default function CameraScreen({ navigation, route }) {
  const { visitId, phase, itemId } = route.params;
  const query = useFieldVisit(visitId);
  const close = useCallback(
    () => navigation.popTo('VisitRun', { id: visitId }, { merge: true }),
    [navigation, visitId],
  );

  return (
    <BlackScreen query={query} onClose={close}>
      {(visit) => (
        <CameraPanel
          visit={visit}
          firstPhase={PHOTO_PHASES.includes(phase) ? phase : PHOTO_PHASES[0]}
          item={visit.checklist.find((item) => item.itemId === itemId)}
          onDone={close}
        />
      )}
    </BlackScreen>
  );
}
