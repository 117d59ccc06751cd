import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrap } from '../api/client';
import { getErrorKey } from '../api/errors';
import { JOB_DETAILS_QUERY_KEY } from '../api/queryKeys';
import type { Job } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { useOutbox } from '../contexts/OutboxContext';
import { findCachedJob, type CachedJob } from '../offline/cachedJobs';
import type { Outbox } from '../offline/outbox/Outbox';
import { JOBS_STALE_TIME_MS } from './useJobs';

interface JobResult {
  /** Undefined while loading, after a failed first load, and when the job has been removed. */
  job: Job | undefined;
  error: Error | null;
  refresh(): Promise<void>;
}

function findQueuedJob(outbox: Outbox, jobId: string): CachedJob | undefined {
  for (const { command, createdAt } of outbox.getItems()) {
    if ('job' in command && command.job.id === jobId) {
      return { job: command.job, updatedAt: createdAt };
    }
  }
  return undefined;
}

/** Returns a job, with no wait for the network when a cached list or the outbox holds it. */
export function useJob(jobId: string): JobResult {
  const api = useApi();
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const cached = useMemo(
    () => findCachedJob(queryClient, jobId) ?? findQueuedJob(outbox, jobId),
    [queryClient, outbox, jobId],
  );

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: [...JOB_DETAILS_QUERY_KEY, jobId],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/jobs/{id}', { params: { path: { id: jobId } }, signal })),
    initialData: cached?.job,
    initialDataUpdatedAt: cached?.updatedAt,
    staleTime: JOBS_STALE_TIME_MS,
    meta: { persist: true },
  });
  const newestJob = cached && cached.updatedAt > dataUpdatedAt ? cached.job : data;

  return {
    job: getErrorKey(error) === 'not_found' ? undefined : newestJob,
    error,
    async refresh() {
      await refetch();
    },
  };
}
