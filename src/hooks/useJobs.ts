import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrap, type ApiClient } from '../api/client';
import { isConnectionError } from '../api/errors';
import { JOB_LISTS_QUERY_KEY } from '../api/queryKeys';
import type { Job } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { filterCachedJobs, type JobFilters } from '../offline/cachedJobs';
import { useIsOnline } from './useIsOnline';
import { createPagedQuery, usePagedList, type PagedList } from './usePagedList';

export type { JobFilters };

export const DEFAULT_JOB_FILTERS: JobFilters = { radius: 10 };

/** New jobs send no live update, so job queries go stale sooner than the others. */
export const JOBS_STALE_TIME_MS = 60 * 1000;

const JOB_COUNTS_QUERY_KEY = ['jobs', 'count'] as const;

export function createJobsQuery(api: ApiClient, filters: JobFilters) {
  return {
    ...createPagedQuery([...JOB_LISTS_QUERY_KEY, filters], (cursor, signal) =>
      unwrap(api.GET('/jobs', { params: { query: { ...filters, cursor } }, signal })),
    ),
    staleTime: JOBS_STALE_TIME_MS,
    // At launch every stored page is refetched, in sequence, before fresh jobs appear.
    meta: { persist: true, maxPersistedPages: 2 },
  };
}

/** Lists nearby jobs. Offline, filters that were never loaded are applied to the cached lists. */
export function useJobs(filters: JobFilters): PagedList<Job> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = createJobsQuery(useApi(), filters);
  const list = usePagedList(query);

  const { radius, trade, minWage } = filters;
  const needsCachedJobs = !list.items && (!isOnline || isConnectionError(list.error));
  const cachedJobs = useMemo(
    () => (needsCachedJobs ? filterCachedJobs(queryClient, { radius, trade, minWage }) : undefined),
    [needsCachedJobs, queryClient, radius, trade, minWage],
  );

  // A plain refetch requests every loaded page, but a pull happens at the top of the list.
  async function refresh() {
    void queryClient.invalidateQueries({ queryKey: JOB_COUNTS_QUERY_KEY });
    await queryClient.infiniteQuery({ ...query, pages: 1, staleTime: 0 }).catch(() => undefined);
  }

  return { ...list, items: list.items ?? cachedJobs, refresh };
}

export function useJobCount(filters: JobFilters) {
  const api = useApi();
  return useQuery({
    queryKey: [...JOB_COUNTS_QUERY_KEY, filters],
    queryFn: ({ signal }) => unwrap(api.GET('/jobs/count', { params: { query: filters }, signal })),
    staleTime: JOBS_STALE_TIME_MS,
    meta: { persist: true, suppressErrorToast: true },
  }).data;
}
