import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '@proof/domain/time/localTime';
import { space, tones } from '../../../../core/theme';
import FigureTile from './FigureTile';

const COUNTS = [
  { figure: 'completed', icon: faCircleCheck, tone: tones.success },
  { figure: 'scheduled', icon: faCalendarDays, tone: tones.primary },
  { figure: 'missed', icon: faCalendarXmark, tone: tones.danger },
  { figure: 'flaggedCheckIns', icon: faFlag, tone: tones.warning },
  { figure: 'adHocCompleted', icon: faBolt, tone: tones.neutral },
];

export default function FigureTiles({ figures, onOpen }) {
  const { t } = useTranslation();
  const { completed, scheduled, averageMinutesOnSite: average } = figures;
  const values = { ...figures, completed: t('office.dashboard.outOf', { completed, scheduled }) };
  return (
    <View style={styles.tiles}>
      {COUNTS.map(({ figure, ...look }) => (
        <FigureTile
          key={figure}
          {...look}
          label={t(`office.dashboard.figures.${figure}`)}
          value={values[figure]}
          onPress={() => onOpen({ figure })}
        />
      ))}
      <FigureTile
        icon={faStopwatch}
        tone={tones.neutral}
        label={t('office.dashboard.average')}
        value={average === null ? '–' : formatDuration(average)}
        onPress={() => onOpen({ state: 'completed' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
