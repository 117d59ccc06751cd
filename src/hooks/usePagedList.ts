import { infiniteQueryOptions, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { flattenPages, type Page } from '../api/pages';

export interface PagedList<Item> {
  /** Undefined until the first load succeeds. A failed refetch keeps the items. */
  items: Item[] | undefined;
  error: Error | null;
  refresh(): Promise<void>;
  loadMore(): void;
  hasMore: boolean;
  isLoadingMore: boolean;
}

/** Returns the options of a cursor-paged query that is stored on the device. */
export function createPagedQuery<ListPage extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ListPage>,
) {
  return infiniteQueryOptions({
    queryKey,
    // The stored form of the first page's undefined cursor is null.
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: true },
  });
}

type PagedQuery<ListPage extends Page<unknown>> = ReturnType<typeof createPagedQuery<ListPage>>;

export function usePagedList<ListPage extends Page<unknown>>(
  query: PagedQuery<ListPage>,
): PagedList<ListPage['items'][number]> {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } =
    useInfiniteQuery(query);

  const items = useMemo(() => data && flattenPages(data), [data]);
  const refresh = useCallback(async () => {
    await refetch();
  }, [refetch]);
  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  return {
    items,
    error,
    refresh,
    loadMore,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
  };
}
