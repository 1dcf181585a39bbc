import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { localTime } from '@proof/domain/time/localTime';
import Glyph from '../../../components/atoms/Glyph';
import { TILE_GAP } from '../../../components/photos/PhotoGroup';
import { palette, radius, space, tones } from '../../../core/theme';
import Thumbnail from './Thumbnail';

const MARKS = {
  hidden: { icon: faEyeSlash, tone: tones.neutral },
  failed: { icon: faTriangleExclamation, tone: tones.danger },
  unsent: { icon: faCloudArrowUp, tone: tones.warning },
};

function markOf({ hidden, uploadState }) {
  if (hidden) return 'hidden';
  if (uploadState === 'failed') return 'failed';
  return ['local', 'uploading'].includes(uploadState) ? 'unsent' : null;
}

function PhotoTile({ photo, offsets, columns, paired, onOpen }) {
  const { t } = useTranslation();
  const time = localTime(photo.takenAt, offsets);
  const phase = t(`photos.phases.${photo.phase}`);
  const mark = markOf(photo);
  const name = [t(`photos.tile.${photo.phase}`, { time }), photo.caption, mark && t(`photos.marks.${mark}`)];

  return (
    <View style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
      <Pressable
        role="button"
        aria-label={name.filter(Boolean).join(', ')}
        onPress={() => onOpen(photo.id)}
        style={({ pressed }) => [styles.tile, paired && styles.paired, pressed && styles.pressed]}
      >
        <Thumbnail photo={photo} />
        {photo.hidden && <View style={[StyleSheet.absoluteFill, styles.veil]} />}
        <Text variant="labelSmall" maxFontSizeMultiplier={1.3} style={[styles.badge, styles.time]}>
          {paired ? `${phase} · ${time}` : time}
        </Text>
        {mark && (
          <View style={[styles.badge, { backgroundColor: MARKS[mark].tone.strong }]}>
            <Glyph icon={MARKS[mark].icon} size={14} color={palette.white} />
          </View>
        )}
      </Pressable>
    </View>
  );
}

// Each change to a visit makes new photo objects, and must not redraw sixty tiles that look the same.
const appearance = ({ photo, columns }) => [markOf(photo), photo.caption, photo.local?.thumbnailPath, columns].join();

export default memo(PhotoTile, (before, after) => appearance(before) === appearance(after));

const styles = StyleSheet.create({
  cell: { padding: TILE_GAP / 2 },
  tile: {
    aspectRatio: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: tones.neutral.tint,
  },
  paired: { aspectRatio: 4 / 3 },
  pressed: { opacity: 0.75 },
  veil: { backgroundColor: palette.white, opacity: 0.6 },
  badge: { paddingHorizontal: space.xs, paddingVertical: 2, overflow: 'hidden', borderRadius: space.xs },
  time: { color: palette.white, backgroundColor: palette.scrim },
});
