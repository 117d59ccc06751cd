import { useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { invalidateResources } from '../api/resources';
import type { Block } from '../api/types';
import { useApi } from '../contexts/ApiContext';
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
    onSuccess: () => void invalidateResources(queryClient, AFFECTED_RESOURCES),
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
