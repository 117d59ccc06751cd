import type { Query, QueryClient } from '@tanstack/react-query';

/** Refetches the queries whose key starts with one of `resources`. */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly string[],
): Promise<void> {
  const predicate = ({ queryKey }: Query) => resources.some((name) => name === queryKey[0]);
  // Invalidation alone joins a first load in flight, whose response can predate the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
