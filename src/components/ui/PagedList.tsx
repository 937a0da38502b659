import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Divider } from './Divider';
import { ErrorNotice } from './ErrorNotice';
import { QueryState, type Loadable } from './QueryState';
import { Spinner } from './Spinner';
import { Stack } from './Stack';

interface Paged<Item> extends Loadable<readonly Item[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> extends Pick<FlashListProps<Item>, 'extraData' | 'testID'> {
  query: Paged<Item>;
  renderItem: NonNullable<FlashListProps<Item>['renderItem']>;
  /** Usually an `EmptyState`. */
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement;
  /** Rows from edge to edge, parted by hairlines, instead of spaced cards. */
  divided?: boolean;
  /** The words searched for. New ones return the list to its top. */
  search?: string;
}

/** A recycling list with its loading, empty and failed states, paging and pull-to-refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  header,
  divided,
  search,
  ...list
}: Props<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const [height, setHeight] = useState(0);
  const gutter = divided && styles.gutter;

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    try {
      await query.refetch();
    } finally {
      setRefreshing(false);
    }
  }

  // The end is reported once, and a refresh can cancel the fetch that follows. So the wish for
  // more is kept until the rows change, and waits for any refresh, which it would in turn cancel.
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const [readToTheEnd, setReadToTheEnd] = useState<readonly Item[]>();
  const needsMore = hasNextPage && data === readToTheEnd && !isFetching && !error;
  useEffect(() => {
    if (needsMore) fetchNextPage?.();
  }, [needsMore, fetchNextPage]);

  return (
    <FlashList
      {...list}
      ref={listRef}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      data={data}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      // With no rows to focus, a keyboard could not scroll it.
      tabIndex={data?.length === 0 ? 0 : undefined}
      // Otherwise a new first row would arrive out of sight, above the old one.
      maintainVisibleContentPosition={unanchored}
      contentContainerStyle={divided ? styles.rows : styles.cards}
      ItemSeparatorComponent={divided ? Divider : Gap}
      ListHeaderComponent={header && <View style={[styles.header, gutter]}>{header}</View>}
      ListEmptyComponent={
        <View style={[gutter, !header && { minHeight: height - 2 * spacing.xl }]}>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        hasNextPage ? (
          <Stack padding="lg">
            {error && !isFetching ? (
              <ErrorNotice error={error} onRetry={fetchNextPage} />
            ) : (
              <Spinner />
            )}
          </Stack>
        ) : null
      }
      onEndReached={() => setReadToTheEnd(data)}
      onEndReachedThreshold={1}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
    />
  );
}

const unanchored = { disabled: true };

function idOf(item: { id: string }): string {
  return item.id;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  rows: { paddingBottom: spacing.xl },
  gutter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
