import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { CACHE_MAX_AGE_MS } from './cacheSerialization';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query's data on the device. */
      persist?: boolean;
      /** Limits the stored pages of an infinite query. */
      maxPersistedPages?: number;
      /** For secondary data, whose failed refetch is not worth the retry toast. */
      suppressErrorToast?: boolean;
    };
  }
}

const STALE_TIME_MS = 5 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` fails at once when offline. The default pauses, which shows an endless skeleton.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Edits the queries under `queryKey` that have data, and preserves the age of each. */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) continue;
    queryClient.setQueryData(query.queryKey, update(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}
