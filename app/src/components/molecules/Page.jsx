import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../core/theme';
import { layout } from '../../styles/layout';
import PinnedFooter from './PinnedFooter';

export default function Page({ children, onRefresh, refreshing = false, footer, bottomInset = true }) {
  const { bottom } = useSafeAreaInsets();
  const inset = bottomInset ? bottom : 0;
  return (
    <View style={layout.page}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
        contentContainerStyle={[layout.column, styles.content, { paddingBottom: space.xl + (footer ? 0 : inset) }]}
      >
        {children}
      </ScrollView>
      {footer ? <PinnedFooter inset={inset}>{footer}</PinnedFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.lg, padding: space.lg } });
