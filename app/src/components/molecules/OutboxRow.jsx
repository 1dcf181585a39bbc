import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faRightToBracket } from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import ActionButton from '../atoms/ActionButton';
import Caption from '../atoms/Caption';
import Cluster from '../atoms/Cluster';
import Glyph from '../atoms/Glyph';

const ICONS = {
  site: faLocationDot,
  checkIn: faRightToBracket,
  checklist: faListCheck,
  photo: faCamera,
  photoEdit: faPen,
  checkOut: faRightFromBracket,
  unfinished: faHand,
  report: faFilePdf,
  unreadable: faFileCircleExclamation,
};

export default function OutboxRow({ row, onRetry, onDiscard }) {
  const { t, i18n } = useTranslation();
  const { kind, state, what, trouble, nextTryAt } = row;
  const failed = state === 'failed';
  const tone = failed ? tones.danger : tones.neutral;
  const time =
    state === 'waiting' &&
    new Date(nextTryAt).toLocaleTimeString(i18n.language, { hourCycle: 'h23', hour: '2-digit', minute: '2-digit' });

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Glyph icon={ICONS[kind]} size={16} color={tone.strong} />
      </View>
      <View style={layout.fill}>
        <View style={styles.top}>
          <Text variant="bodyMedium" style={layout.bold}>
            {what}
          </Text>
          {!failed && <Caption>{t(`outbox.states.${state}`, { time })}</Caption>}
        </View>
        {Boolean(trouble) && <Caption tone={failed ? tones.danger : tones.warning}>{trouble}</Caption>}
        {failed && (
          <Cluster style={styles.actions}>
            {kind !== 'unreadable' && (
              <ActionButton
                kind="secondary"
                label={t('outbox.retry')}
                accessibilityLabel={t('outbox.retryThis', { what })}
                onPress={onRetry}
              />
            )}
            <ActionButton
              kind="danger"
              label={t('outbox.discard')}
              accessibilityLabel={t('outbox.discardThis', { what })}
              onPress={onDiscard}
            />
          </Cluster>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
  icon: { paddingTop: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  actions: { marginTop: space.sm },
});
