import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Cluster from '../../../../components/atoms/Cluster';
import GlyphButton from '../../../../components/atoms/GlyphButton';
import CancelButton from './CancelButton';
import MoveButton from './MoveButton';
import ReassignButton from './ReassignButton';
import StandInButton from './StandInButton';

export default function SelectionBar({ selection: { ids, stop }, fromDate }) {
  const { t } = useTranslation();
  const shared = { ids, onDone: stop, disabled: ids.length === 0, icon: null, style: styles.button };
  return (
    <View>
      <View style={styles.count}>
        <Text variant="titleMedium" style={styles.words} aria-live="polite">
          {t('office.select.count', { count: ids.length })}
        </Text>
        <GlyphButton icon={faXmark} label={t('office.select.stop')} onPress={stop} />
      </View>
      <Cluster>
        <ReassignButton {...shared} />
        <StandInButton {...shared} />
        <MoveButton {...shared} fromDate={fromDate} />
        <CancelButton {...shared} />
      </Cluster>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, fontWeight: 'bold' },
  button: { flexGrow: 1 },
});
