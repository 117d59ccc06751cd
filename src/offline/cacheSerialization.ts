import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** Leaves headroom below 1 MB. Android fails to read an AsyncStorage value of about 2 MB. */
const CACHE_BUDGET_BYTES = 950_000;

type StoredQuery = DehydratedState['queries'][number];

function countBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function getPagedData({ queryType, state }: StoredQuery): InfiniteData<unknown> | null {
  return queryType === 'infinite' ? (state.data as InfiniteData<unknown>) : null;
}

/** Keeps `pageCount` pages. The stored query has no error and is refetched when next observed. */
function truncateQuery(query: StoredQuery, pageCount: number): StoredQuery {
  const paged = getPagedData(query);
  const data = paged
    ? { pages: paged.pages.slice(0, pageCount), pageParams: paged.pageParams.slice(0, pageCount) }
    : query.state.data;
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

/** Returns the size of a page, or null if it is not stored. Page 0 includes the query's fields. */
function measurePage(query: StoredQuery, pageIndex: number): number | null {
  if (pageIndex === 0) return countBytes(truncateQuery(query, 1));
  const paged = getPagedData(query);
  const pageLimit = Math.min(paged?.pages.length ?? 0, query.meta?.maxPersistedPages ?? Infinity);
  if (!paged || pageIndex >= pageLimit) return null;
  return countBytes([paged.pages[pageIndex], paged.pageParams[pageIndex]]);
}

/** Job searches grow without bound, so they come after the worker's own records. */
function comparePriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = ({ queryKey }: StoredQuery) => (queryKey[0] === 'jobs' ? 1 : 0);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Allocates the budget to every query's first page, then to every second page, and so on. */
function fitToBudget(queries: StoredQuery[]): StoredQuery[] {
  const pageCounts = new Map<StoredQuery, number>();
  let remainingBytes = CACHE_BUDGET_BYTES;
  let candidates = [...queries].sort(comparePriority);

  for (let pageIndex = 0; candidates.length > 0; pageIndex++) {
    for (const query of candidates) {
      const byteCount = measurePage(query, pageIndex);
      if (byteCount === null || byteCount > remainingBytes) continue;
      remainingBytes -= byteCount;
      pageCounts.set(query, pageIndex + 1);
    }
    candidates = candidates.filter((query) => pageCounts.get(query) === pageIndex + 1);
  }
  return [...pageCounts].map(([query, pageCount]) => truncateQuery(query, pageCount));
}

function replaceQueries(client: PersistedClient, queries: StoredQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

export function serializeCache(client: PersistedClient): string {
  return JSON.stringify(replaceQueries(client, fitToBudget(client.clientState.queries)));
}

/** Drops expired queries one by one. The library's maxAge sees only the time of the last save. */
export function deserializeCache(serialized: string): PersistedClient {
  const client: PersistedClient = JSON.parse(serialized);
  const queries = client.clientState.queries.filter(
    ({ state }) => Date.now() - state.dataUpdatedAt <= CACHE_MAX_AGE_MS,
  );
  return replaceQueries(client, queries);
}
