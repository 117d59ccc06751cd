import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Writes the result of a delivered command to one query. A fetch in flight can predate the command,
 * so it is restarted. `update` receives undefined when the query has never loaded.
 */
export async function writeToCache<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  const isCurrent =
    state?.data !== undefined && state.fetchStatus === 'idle' && !state.isInvalidated;

  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<Data>(queryKey, update, {
    updatedAt: state?.dataUpdatedAt || undefined,
  });
  if (!isCurrent) void queryClient.invalidateQueries({ queryKey, exact: true });
}
