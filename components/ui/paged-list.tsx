import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { type GroupedRow, groupRows } from '@/utils/group-rows';
import { NextPageButton, type NextPageQuery } from './next-page-button';
import { OfflineBanner } from './offline-banner';
import { type PlaceholderQuery, QueryPlaceholder } from './query-placeholder';
import { ScreenScrollView } from './screen';
import { Column } from './stack';
import { Text } from './text';

/** An infinite query whose `select` is `joinPages`. */
interface PagedQuery<Item> extends PlaceholderQuery, NextPageQuery {
  data: Item[] | undefined;
  dataUpdatedAt: number;
  isRefetchError: boolean;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** The search that `query` answers. A new one scrolls to the top and keeps the rows mounted. */
  searchText?: string;
  /** Must keep its identity between renders, or every row renders again. */
  renderItem: (item: Item) => ReactElement;
  /** Neighbouring items with the same heading form a group. */
  getHeading?: (item: Item) => string;
  /** Headings that are shown in the warning colour. */
  urgentHeadings?: string[];
  /** Scrolls with the list. It mounts again when the list empties, so it must hold no input. */
  header?: ReactNode;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Replaces `query.refetch` for pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

// New rows arrive at the top and must come into view instead of being scrolled past.
const NO_POSITION_ANCHOR = { disabled: true };

/** A list with every state: loading, empty, error, offline, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  searchText,
  renderItem,
  getHeading,
  urgentHeadings,
  header,
  skeleton,
  emptyState,
  onRefresh,
}: PagedListProps<Item>) {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const listRef = useRef<FlashListRef<GroupedRow<Item>>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [searchText]);
  const rows = useMemo(() => groupRows(query.data ?? [], getHeading), [query.data, getHeading]);
  const renderRow = useCallback(
    ({ item: row }: { item: GroupedRow<Item> }) =>
      'item' in row ? (
        <View style={styles.item}>{renderItem(row.item)}</View>
      ) : (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color={urgentHeadings?.includes(row.heading) ? 'warning' : 'textSecondary'}
          style={styles.heading}
        >
          {row.heading}
        </Text>
      ),
    [renderItem, urgentHeadings],
  );
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  if (rows.length === 0) {
    return (
      <ScreenScrollView onRefresh={onRefresh ?? query.refetch}>
        {query.data && <OfflineBanner query={query} />}
        {header}
        {query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row, index) => ('item' in row ? row.item.id : `heading-${index}`)}
      getItemType={(row) => ('item' in row ? 'item' : 'heading')}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <OfflineBanner query={query} />
          {header}
        </Column>
      }
      ListFooterComponent={<NextPageButton query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  item: { paddingBottom: 10 },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
