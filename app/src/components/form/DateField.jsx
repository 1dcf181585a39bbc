import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { space } from '../../core/theme';
import MomentInput from '../molecules/MomentInput';
import { layout } from '../../styles/layout';
import GlyphButton from '../atoms/GlyphButton';
import { useFormField } from './useFormField';

export default function DateField({ name, label, hint, optional }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <MomentInput mode="date" {...{ label, hint, value, error }} onChange={setValue} />
      </View>
      {optional && Boolean(value) && (
        <GlyphButton
          icon={faXmark}
          label={t('common.clearField', { label })}
          onPress={() => setValue(null)}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, clear: { margin: space.xs } });
