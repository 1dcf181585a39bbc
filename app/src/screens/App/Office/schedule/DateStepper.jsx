import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { addDaysToDate, formatDate } from '@proof/domain/time/localTime';
import ActionButton from '../../../../components/atoms/ActionButton';
import GlyphButton from '../../../../components/atoms/GlyphButton';
import { useToday } from '../../../../hooks/office/useToday';

export default function DateStepper({ period: { from, to }, days, onChange }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const dayText = (date) => formatDate(date, i18n.language, days === 1 ? 'weekday' : 'short');
  return (
    <View style={styles.row}>
      <GlyphButton
        icon={faChevronLeft}
        label={t('office.schedule.earlier')}
        onPress={() => onChange(addDaysToDate(from, -days))}
      />
      <Text variant="titleMedium" style={styles.dates} aria-live="polite">
        {days === 1 ? dayText(from) : `${dayText(from)} – ${dayText(to)}`}
      </Text>
      <GlyphButton
        icon={faChevronRight}
        label={t('office.schedule.later')}
        onPress={() => onChange(addDaysToDate(from, days))}
      />
      <ActionButton
        kind="plain"
        label={t('office.period.today')}
        disabled={from === today}
        onPress={() => onChange(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1, textAlign: 'center', fontWeight: 'bold' },
});
