import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useReadAloudPlayer } from '../../speech/ReadAloudContext';
import { spacing } from '../../theme';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './SkeletonCards';

const VIEWABILITY = { itemVisiblePercentThreshold: 50 };

/** The result of usePagedList. A list of one page omits the paging members. */
export interface ListSource<Item> {
  /** Undefined until there is data. Items stay on display when a later fetch fails. */
  items: readonly Item[] | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
  loadMore?: () => void;
  hasMore?: boolean;
  isLoadingMore?: boolean;
}

interface PagedListViewProps<Item> {
  list: ListSource<Item>;
  /** Should return a memoised row. */
  renderItem: (info: { item: Item; index: number }) => ReactElement | null;
  /** The list scrolls to the item whose ID is that of the speech item being read. */
  getItemId: (item: Item) => string;
  empty: ReactElement;
  skeleton?: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Must keep its identity between renders, as a state setter does. */
  onFirstVisibleIndexChange?: (index: number) => void;
  testID?: string;
}

/** A virtualised list for a Screen with scroll={false}. */
export function PagedListView<Item>({
  list: { items, error, refresh, loadMore, hasMore, isLoadingMore },
  renderItem,
  getItemId,
  empty,
  skeleton = <SkeletonCards />,
  header,
  footer,
  onFirstVisibleIndexChange,
  testID,
}: PagedListViewProps<Item>) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Item>>(null);
  const player = useReadAloudPlayer();
  const refreshControl = useRefreshControl(refresh);

  useEffect(
    () =>
      player?.subscribe(() => {
        const spokenId = player.getState().spokenId;
        const index = items?.findIndex((item) => getItemId(item) === spokenId) ?? -1;
        if (index >= 0) listRef.current?.scrollToIndex({ index, viewOffset: spacing.sm });
      }),
    [player, items, getItemId],
  );

  // Another segment or filter replaces the list while its screen stays open.
  useEffect(() => () => player?.stop(), [player]);

  const reportFirstVisibleIndex = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) =>
      onFirstVisibleIndexChange?.(viewableItems[0]?.index ?? 0),
    [onFirstVisibleIndexChange],
  );

  function renderPlaceholder() {
    if (items) return empty;
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    return skeleton;
  }

  return (
    <FlatList
      ref={listRef}
      testID={testID}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      initialNumToRender={6}
      windowSize={7}
      // After a failure the footer changes height, which would report the end again in a loop.
      onEndReached={error ? undefined : () => loadMore?.()}
      onEndReachedThreshold={1}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={reportFirstVisibleIndex}
      ItemSeparatorComponent={Separator}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Gives the header a gap below it only when it renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && <SkeletonCards count={1} compact />}
          {hasMore && !isLoadingMore && (
            <Button label={t('common.loadMore')} variant="secondary" onPress={() => loadMore?.()} />
          )}
          {footer}
        </View>
      }
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  header: { gap: spacing.md },
  separator: { height: spacing.md },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
});
