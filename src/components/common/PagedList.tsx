import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useReadAloudPlayer } from '../../speech/ReadAloudContext';
import { spacing } from '../../theme';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './SkeletonCards';

/** The part of a TanStack query or infinite query result that the list uses. */
export interface ListQuery {
  error: unknown;
  refetch: () => Promise<unknown>;
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  /** Undefined until there is data. Items stay on display when a later fetch fails. */
  items: readonly Item[] | undefined;
  query: ListQuery;
  /** Must keep its identity between renders for rows to skip re-rendering. */
  renderItem: (info: { item: Item; index: number }) => ReactElement | null;
  /** The list scrolls to the item whose ID is that of the speech item being read. */
  getItemId: (item: Item) => string;
  empty: ReactElement;
  skeleton?: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  testID?: string;
}

/** A virtualised list for a Screen with scroll={false}. */
export function PagedList<Item>({
  items,
  query,
  renderItem,
  getItemId,
  empty,
  skeleton = <SkeletonCards />,
  header,
  footer,
  testID,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Item>>(null);
  const player = useReadAloudPlayer();
  const refreshControl = useRefreshControl(query.refetch);

  useEffect(
    () =>
      player?.subscribe(() => {
        const spokenId = player.getState().spokenId;
        const index = items?.findIndex((item) => getItemId(item) === spokenId) ?? -1;
        if (index >= 0) listRef.current?.scrollToIndex({ index, viewOffset: spacing.sm });
      }),
    [player, items, getItemId],
  );

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  function renderPlaceholder() {
    if (items) return empty;
    if (query.error && !query.isFetching)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    return skeleton;
  }

  return (
    <FlatList
      ref={listRef}
      testID={testID}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      strictMode
      initialNumToRender={6}
      windowSize={7}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.section}>
          {query.isFetchingNextPage && <SkeletonCards count={1} compact />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button
              label={t('common.loadMore')}
              icon="refresh"
              variant="secondary"
              onPress={fetchNextPage}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  section: { gap: spacing.md },
});
