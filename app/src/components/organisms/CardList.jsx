import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlashList } from '@shopify/flash-list';
import { space } from '../../core/theme';
import WhileInView from '../../services/device/views/WhileInView';
import { layout } from '../../styles/layout';
import ListCell from '../atoms/ListCell';
import ErrorState from '../molecules/ErrorState';
import LoadingState from '../molecules/LoadingState';
import PinnedFooter from '../molecules/PinnedFooter';

const idOf = (item) => item.id;
const NOT_ANCHORED = { disabled: true };

export default function CardList(props) {
  const { query, items = query.items ?? query.data ?? [], renderItem, keyOf = idOf, extraData } = props;
  // A header with a search box stays in view. One of many filters would leave a small phone no room for rows.
  const { header, headerScrolls, empty, footer } = props;
  const top = header ? (
    <View style={[layout.column, styles.header, headerScrolls && styles.inList]}>{header}</View>
  ) : null;
  const inset = useSafeAreaInsets().bottom;

  // A failed refresh leaves the cached rows in place, even when a search hides them all.
  const failed = query.error && !(query.items ?? query.data)?.length;
  const blank = failed ? <ErrorState error={query.error} onRetry={query.refresh} /> : empty;

  return (
    <View style={layout.page}>
      {!headerScrolls && top}
      <WhileInView>
        <FlashList
          data={items}
          extraData={extraData}
          keyExtractor={keyOf}
          getItemType={(item) => item.kind}
          renderItem={({ item }) => <View style={[layout.column, styles.row]}>{renderItem(item)}</View>}
          CellRendererComponent={ListCell}
          ListHeaderComponent={headerScrolls ? top : null}
          ListEmptyComponent={query.loading ? <LoadingState /> : <View style={layout.column}>{blank}</View>}
          onRefresh={query.refresh}
          refreshing={Boolean(query.refreshing)}
          onEndReached={query.loadMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={NOT_ANCHORED}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingTop: space.sm, paddingBottom: space.lg + (footer ? 0 : inset) }}
        />
      </WhileInView>
      {footer ? <PinnedFooter inset={inset}>{footer}</PinnedFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  inList: { paddingTop: space.sm, paddingBottom: space.md },
  row: { paddingHorizontal: space.lg, paddingVertical: 6 },
});
