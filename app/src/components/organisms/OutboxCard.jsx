import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../core/theme';
import { outboxRows } from '../../helpers/outboxRows';
import Tag from '../atoms/Tag';
import OutboxRow from '../molecules/OutboxRow';
import RowCard from '../molecules/RowCard';

const TONES = { failed: tones.danger, sending: tones.primary, waiting: tones.warning };
const WHEN = { weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

/** One visit's unsent work. `onRetry(row)` and `onDiscard(row)` act on a line of failed items. */
export default function OutboxCard({ group, onRetry, onDiscard }) {
  const { t, i18n } = useTranslation();
  const { siteName, recordedAt, photosSent, photoCount, items } = group;
  const rows = outboxRows(items);
  const state = ['failed', 'sending'].find((worst) => rows.some((row) => row.state === worst)) ?? 'waiting';
  const underWay = items.reduce((sum, item) => sum + (item.kind === 'photo' ? (item.progress ?? 0) : 0), 0);
  const percent = Math.round((100 * (photosSent + underWay)) / photoCount);
  const photos = photoCount > 0 && t('outbox.photosSent', { sent: photosSent, count: photoCount });

  return (
    <RowCard
      title={siteName ?? t('outbox.unknownSite')}
      lines={[recordedAt && new Date(recordedAt).toLocaleString(i18n.language, WHEN), photos]}
      tone={TONES[state]}
      badge={<Tag label={t(`outbox.badges.${state}`)} tone={TONES[state]} />}
    >
      {photoCount > 0 && (
        <View accessible role="progressbar" aria-label={photos} aria-valuenow={percent} style={styles.track}>
          <View style={[styles.filled, { width: `${percent}%` }]} />
        </View>
      )}
      {rows.map((row) => (
        <OutboxRow key={row.key} row={row} onRetry={() => onRetry(row)} onDiscard={() => onDiscard(row)} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: space.xs, borderRadius: radius.pill, backgroundColor: tones.neutral.tint, overflow: 'hidden' },
  filled: { height: 6, backgroundColor: tones.primary.mark },
});
