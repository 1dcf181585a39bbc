import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { localTime } from '@proof/domain/time/localTime';
import ActionButton from '../../../components/atoms/ActionButton';
import Caption from '../../../components/atoms/Caption';
import Glyph from '../../../components/atoms/Glyph';
import GlyphButton from '../../../components/atoms/GlyphButton';
import DialogBox from '../../../components/molecules/DialogBox';
import VisitBriefing from '../../../components/organisms/VisitBriefing';
import { space, tones } from '../../../core/theme';
import { presenceText } from '../../../helpers/presenceText';
import { layout } from '../../../styles/layout';

/** How the check-in went, with the site's address and notes one tap away. */
export default function CheckedInBar({ visit, checkIn }) {
  const { t } = useTranslation();
  const [reading, setReading] = useState(false);
  const tone = checkIn.verified ? tones.success : tones.warning;
  const close = () => setReading(false);
  return (
    <View style={{ backgroundColor: tone.tint }}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <Glyph icon={checkIn.verified ? faCircleCheck : faFlag} size={20} color={tone.strong} />
        <View style={layout.fill}>
          <Text variant="titleSmall" style={[layout.bold, { color: tone.strong }]}>
            {t('field.checkIn.done', { time: localTime(checkIn.at, visit.site.offsets) })}
          </Text>
          <Caption>{presenceText(checkIn, visit.site)}</Caption>
          {visit.state === 'completed' && <Caption>{t('field.checkOut.colleagueFinished')}</Caption>}
        </View>
        <GlyphButton icon={faCircleInfo} label={t('field.briefing.open')} onPress={() => setReading(true)} />
      </View>
      {reading && (
        <DialogBox
          title={t('field.briefing.title')}
          onDismiss={close}
          actions={<ActionButton kind="plain" label={t('common.close')} onPress={close} />}
        >
          <VisitBriefing visit={visit} />
        </DialogBox>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs, paddingLeft: space.lg, paddingRight: space.xs },
});
