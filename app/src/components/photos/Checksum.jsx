import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../core/theme';

export default function Checksum({ value }) {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <Text style={styles.label}>{t('photos.facts.checksum')}</Text>
      <Text selectable variant="bodySmall" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  label: { fontWeight: 'bold' },
  value: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
