import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { flattenPages, type PagedData } from '../api/pages';
import {
  APPLICATIONS_QUERY_KEY,
  INVITATIONS_QUERY_KEY,
  JOB_LISTS_QUERY_KEY,
} from '../api/queryKeys';
import type { Job, Trade } from '../api/types';
import type { SearchRadius } from '../utils/searchRadius';

export interface JobFilters {
  radius: SearchRadius;
  trade?: Trade;
  minWage?: number;
}

export interface CachedJob {
  job: Job;
  updatedAt: number;
}

function readJobs<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  getJob: (item: Item) => Job,
): CachedJob[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .flatMap(({ state }) => {
      const items = state.data ? flattenPages(state.data as PagedData<Item>) : [];
      return items.map((item) => ({ job: getJob(item), updatedAt: state.dataUpdatedAt }));
    });
}

/** Returns the newest copy of each job, by job ID. */
function indexNewest(cachedJobs: CachedJob[]): Map<string, CachedJob> {
  const oldestFirst = [...cachedJobs].sort((first, second) => first.updatedAt - second.updatedAt);
  return new Map(oldestFirst.map((cached) => [cached.job.id, cached]));
}

function readListedJobs(queryClient: QueryClient): CachedJob[] {
  return readJobs(queryClient, JOB_LISTS_QUERY_KEY, (job: Job) => job);
}

export function findCachedJob(queryClient: QueryClient, jobId: string): CachedJob | undefined {
  const getJob = (item: { job: Job }) => item.job;
  return indexNewest([
    ...readListedJobs(queryClient),
    ...readJobs(queryClient, APPLICATIONS_QUERY_KEY, getJob),
    ...readJobs(queryClient, INVITATIONS_QUERY_KEY, getJob),
  ]).get(jobId);
}

/** Applies `filters` to the union of the cached job lists. Returns undefined if it is empty. */
export function filterCachedJobs(queryClient: QueryClient, filters: JobFilters): Job[] | undefined {
  const jobs = [...indexNewest(readListedJobs(queryClient)).values()].map(({ job }) => job);
  if (jobs.length === 0) return undefined;
  return jobs
    .filter(
      (job) =>
        job.distanceKm <= filters.radius &&
        job.trade === (filters.trade ?? job.trade) &&
        job.dailyWage >= (filters.minWage ?? 0),
    )
    .sort(
      (first, second) => first.distanceKm - second.distanceKm || (first.id < second.id ? -1 : 1),
    );
}
