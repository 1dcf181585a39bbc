import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette } from '../../core/theme';
import GlyphButton from '../atoms/GlyphButton';
import Loaded from '../molecules/Loaded';

/** A full black screen with no top bar. Until `query` has its data, it shows the usual states and a way out. */
export default function BlackScreen({ query, onClose, children }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      {query.data ? (
        children(query.data)
      ) : (
        <View style={styles.waiting}>
          <GlyphButton icon={faXmark} label={t('common.close')} onPress={onClose} />
          <Loaded query={query}>{children}</Loaded>
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.black },
  waiting: { flex: 1, backgroundColor: palette.page },
});
