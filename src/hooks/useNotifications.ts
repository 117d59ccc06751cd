import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrap, type ApiClient } from '../api/client';
import { invalidateResources } from '../api/resources';
import type { Notification } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { createPagedQuery, usePagedList, type PagedList } from './usePagedList';

function createNotificationsQuery(api: ApiClient) {
  return createPagedQuery(['notifications'], (cursor, signal) =>
    unwrap(api.GET('/notifications', { params: { query: { cursor } }, signal })),
  );
}

export function useNotifications(): PagedList<Notification> {
  return usePagedList(createNotificationsQuery(useApi()));
}

export function useUnreadNotificationCount(): number {
  const { data } = useInfiniteQuery({
    ...createNotificationsQuery(useApi()),
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return data ?? 0;
}

/** Marks `newestId` and all older notifications as read. On failure they stay unread. */
export function useMarkNotificationsRead(): (newestId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestId: string) => api.POST('/notifications/read', { body: { newestId } }),
    onSuccess: () => invalidateResources(queryClient, ['notifications']),
  }).mutate;
}
