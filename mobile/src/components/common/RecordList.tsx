import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, CORNER, SPACING } from '../../constants/theme';
import type { PagedQueryState } from '../../hooks/types';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface RecordListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Returns a ListRow. */
  renderRow: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualized list that looks like one ListCard. Its screen must not scroll. */
export function RecordList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
  header,
  footer,
  onRefresh,
  onEndReached,
}: RecordListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[styles.item, index === 0 && styles.firstItem, index === items.length - 1 && styles.lastItem]}>
          <View style={index === 0 && styles.firstRow}>{renderRow(item)}</View>
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={<EmptyState {...emptyState} />}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
      // The default keeps the old first row at the top, which hides a newly added record.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

interface PagedRecordListProps<Item> extends Omit<RecordListProps<Item>, 'items' | 'onRefresh' | 'onEndReached'> {
  query: PagedQueryState<Item>;
}

export function loadNextPage(query: PagedQueryState<unknown>): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

export function PagedRecordList<Item>({ query, ...list }: PagedRecordListProps<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) => (
        <RecordList {...list} items={items} onRefresh={query.refetch} onEndReached={() => loadNextPage(query)} />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: {
    overflow: 'hidden',
    backgroundColor: COLOR.card,
    borderColor: COLOR.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: CORNER.card, borderBottomRightRadius: CORNER.card },
  // Hides the row's own top border.
  firstRow: { marginTop: -1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
