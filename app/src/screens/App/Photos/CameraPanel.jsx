import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { useIsFocused } from '@react-navigation/native';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MOST_PHOTOS } from '@proof/domain/limits';
import { photoRefusal } from '@proof/domain/photo/photoRoom';
import CameraStage from '../../../components/photos/CameraStage';
import DarkButton from '../../../components/photos/DarkButton';
import GpsState from '../../../components/photos/GpsState';
import PhaseSwitch from '../../../components/photos/PhaseSwitch';
import ShutterButton from '../../../components/photos/ShutterButton';
import { palette, space } from '../../../core/theme';
import { isWorkingOn } from '../../../helpers/isWorkingOn';
import { useCameraPermission } from '../../../hooks/capture/useCameraPermission';
import { useFramingGuide } from '../../../hooks/capture/useFramingGuide';
import { useInFront } from '../../../hooks/useInFront';
import { useLiveFix } from '../../../hooks/capture/useLiveFix';
import { useShutter } from '../../../hooks/capture/useShutter';
import { useViewfinder } from '../../../hooks/capture/useViewfinder';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CameraNotice from './CameraNotice';
import GuidePicker from './GuidePicker';
import LastShot, { lastShotOf } from './LastShot';

/** It is drawn again at each step of every photo's stamping and sending, so its parts are given steady props. */
export default function CameraPanel({ visit, firstPhase, item, onDone }) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const [phase, setPhase] = useState(firstPhase);
  const [torch, toggleTorch] = useReducer((on) => !on, false);

  const permission = useCameraPermission({ ask: true });
  const allowed = permission.status === 'granted';
  const focused = useIsFocused();
  const live = useInFront() && focused && allowed;
  const viewfinder = useViewfinder(live);
  const location = useLiveFix({ enabled: allowed });
  const framing = useFramingGuide(visit, phase);
  const { shoot, busy, problem } = useShutter({ visit, location, takePicture: viewfinder.takePicture });

  const shot = { phase, itemId: item?.itemId, pairedWith: framing.before?.id };
  const refusal = isWorkingOn(visit, user) ? photoRefusal(visit, shot) : 'not_checked_in';
  const last = lastShotOf(visit, user.id);

  return (
    <>
      <View style={[styles.bar, styles.row]}>
        <View style={styles.status}>
          <Text variant="titleMedium" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.count}>
            {t('photos.position', { number: visit.photos.length, total: MOST_PHOTOS })}
          </Text>
          <GpsState status={location.status} fix={location.fix} latest={location.latest} />
        </View>
        {framing.choices.length > 0 && (
          <DarkButton
            icon={faClone}
            label={t('photos.camera.match')}
            on={Boolean(framing.before)}
            onPress={framing.toggle}
          />
        )}
        <DarkButton icon={faBolt} label={t('photos.camera.torch')} on={torch} onPress={toggleTorch} />
      </View>

      <CameraStage
        live={live}
        mount={viewfinder.mount}
        {...viewfinder.viewProps}
        torch={torch}
        guide={framing.guide}
        flashing={busy}
        bottom={framing.before && <GuidePicker framing={framing} />}
      >
        <CameraNotice {...{ visit, permission, viewfinder, location }} problem={refusal ?? problem} />
      </CameraStage>

      <View style={[styles.bar, styles.controls]}>
        {item && (
          <Text numberOfLines={2} style={styles.item}>
            {t('photos.camera.forItem', { label: item.label })}
          </Text>
        )}
        <PhaseSwitch phase={phase} onChange={setPhase} />
        <View style={styles.row}>
          <View style={styles.side}>{last && <LastShot photo={last} disabled={busy} />}</View>
          <ShutterButton
            disabled={busy || Boolean(refusal) || viewfinder.status !== 'ready'}
            onPress={() => shoot(shot)}
          />
          <View style={styles.side}>
            <DarkButton icon={faCheck} label={t('common.done')} onPress={onDone} />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1, alignItems: 'flex-start', gap: 2 },
  count: { color: palette.white, fontWeight: 'bold' },
  controls: { gap: space.md, paddingVertical: space.md },
  item: { color: palette.white, textAlign: 'center' },
  side: { flex: 1, alignItems: 'center' },
});
