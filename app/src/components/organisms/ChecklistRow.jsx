import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import Caption from '../atoms/Caption';
import GlyphButton from '../atoms/GlyphButton';
import CheckRow from '../molecules/CheckRow';

// It takes plain values, so that a tick redraws one row and not fifty.
function ChecklistRow({ itemId, label, required, needsPhoto, done, note, photoCount, onTick, onShoot, onNote }) {
  const { t } = useTranslation();
  const lacksPhoto = needsPhoto && photoCount === 0;
  const details = [
    required && t('field.checklist.required'),
    lacksPhoto && t('field.checklist.photoFirst'),
    photoCount > 0 && t('field.checklist.photos', { count: photoCount }),
  ];
  return (
    <View style={[styles.card, done && styles.done]}>
      <View style={styles.line}>
        <View style={layout.fill}>
          <CheckRow
            label={label}
            detail={details.filter(Boolean).join(' · ')}
            checked={done}
            onChange={(checked) => (checked && lacksPhoto ? onShoot(itemId) : onTick(itemId, checked))}
          />
        </View>
        <GlyphButton
          icon={faCamera}
          color={lacksPhoto ? tones.warning.strong : palette.slate}
          label={t('field.checklist.shoot', { label })}
          onPress={() => onShoot(itemId)}
        />
        <GlyphButton
          icon={faPen}
          color={palette.slate}
          label={t('field.checklist.noteFor', { label })}
          onPress={() => onNote(itemId)}
        />
      </View>
      {Boolean(note) && <Caption style={styles.note}>{note}</Caption>}
    </View>
  );
}

export default memo(ChecklistRow);

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: palette.white, boxShadow: palette.shadow, overflow: 'hidden' },
  done: { backgroundColor: tones.success.tint },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
  note: { paddingHorizontal: space.md, paddingBottom: space.sm, fontStyle: 'italic' },
});
