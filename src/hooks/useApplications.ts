import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { unwrap, type ApiClient } from '../api/client';
import { flattenPages, type PagedData } from '../api/pages';
import { APPLICATIONS_QUERY_KEY } from '../api/queryKeys';
import type { Application, ApplicationStatus, Job } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { useUserId } from '../contexts/SessionContext';
import { overlayApplications, type ApplicationItem } from '../offline/overlays';
import { useEnqueue, useOutboxSelector, usePendingItems } from './useOutbox';
import { createPagedQuery, usePagedList, type PagedList } from './usePagedList';

export type { ApplicationItem };

export interface ApplicationState {
  /** Undefined when the worker has not applied. */
  status: ApplicationStatus | undefined;
  isWaiting: boolean;
}

function createApplicationsQuery(api: ApiClient) {
  return createPagedQuery(APPLICATIONS_QUERY_KEY, (cursor, signal) =>
    unwrap(api.GET('/applications', { params: { query: { cursor } }, signal })),
  );
}

/** Lists applications, queued ones included. A queued item's `id` changes on delivery. */
export function useApplications(): PagedList<ApplicationItem> {
  const userId = useUserId();
  const pendingItems = usePendingItems();
  const list = usePagedList(createApplicationsQuery(useApi()));

  const items = useMemo(() => {
    const overlaid = overlayApplications(list.items ?? [], pendingItems, userId);
    return list.items || overlaid.length > 0 ? overlaid : undefined;
  }, [list.items, pendingItems, userId]);
  return { ...list, items };
}

/** Returns the state of the application to `job`, and re-renders only when that changes. */
export function useApplicationState(job: Job): ApplicationState {
  const queuedItem = useOutboxSelector((items) =>
    items.findLast(
      ({ command, dropCause }) =>
        !dropCause &&
        (command.type === 'apply' || command.type === 'withdraw') &&
        command.job.id === job.id,
    ),
  );
  // Live updates refetch the applications and not the jobs, so this status is the newer one.
  const { data: listedStatus } = useInfiniteQuery({
    ...createApplicationsQuery(useApi()),
    enabled: false,
    select: (data: PagedData<Application>) =>
      flattenPages(data).find(({ jobId }) => jobId === job.id)?.status,
  });
  const serverStatus = listedStatus ?? job.applicationStatus;

  if (queuedItem?.command.type === 'withdraw') {
    return { status: 'withdrawn', isWaiting: queuedItem.isWaiting };
  }
  if (queuedItem && !serverStatus) return { status: 'applied', isWaiting: queuedItem.isWaiting };
  return { status: serverStatus, isWaiting: false };
}

export function useApply(): (job: Job) => Promise<boolean> {
  const enqueue = useEnqueue();
  return useCallback((job) => enqueue({ type: 'apply', job }), [enqueue]);
}

export function useWithdraw(): (job: Job) => Promise<boolean> {
  const enqueue = useEnqueue();
  return useCallback((job) => enqueue({ type: 'withdraw', job }), [enqueue]);
}
