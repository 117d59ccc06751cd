import { useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { filterItems, type PagedData } from '../api/pages';
import { JOB_LISTS_QUERY_KEY } from '../api/queryKeys';
import { invalidateResources } from '../api/resources';
import type { Block, Job } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { patchQueries } from '../offline/queryClient';
import { createPagedQuery, usePagedList, type PagedList } from './usePagedList';

const AFFECTED_RESOURCES = ['blocks', 'jobs', 'invitations', 'applications'];

export function useBlocks(): PagedList<Block> {
  const api = useApi();
  return usePagedList(
    createPagedQuery(['blocks'], (cursor, signal) =>
      unwrap(api.GET('/blocks', { params: { query: { cursor } }, signal })),
    ),
  );
}

/** Needs a connection. The mutation's variable is the employer's ID. */
export function useBlockEmployer() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.PUT('/blocks/{id}', { params: { path: { id } } }),
    onSuccess(_response, employerId) {
      // A list that is not refetched is still shown offline.
      patchQueries<PagedData<Job>>(queryClient, JOB_LISTS_QUERY_KEY, (data) =>
        filterItems(data, (job) => job.employerId !== employerId),
      );
      void invalidateResources(queryClient, AFFECTED_RESOURCES);
    },
  });
}

/** Needs a connection. The mutation's variable is the employer's ID. */
export function useUnblockEmployer() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/blocks/{id}', { params: { path: { id } } }),
    onSuccess: () => void invalidateResources(queryClient, AFFECTED_RESOURCES),
  });
}
