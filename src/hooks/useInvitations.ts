import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { unwrap, type ApiClient } from '../api/client';
import { flattenPages } from '../api/pages';
import { INVITATIONS_QUERY_KEY } from '../api/queryKeys';
import type { Invitation } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import type { InvitationReply } from '../offline/outbox/commands';
import { overlayInvitations, type InvitationItem } from '../offline/overlays';
import { useEnqueue, usePendingItems } from './useOutbox';
import { createPagedQuery, usePagedList, type PagedList } from './usePagedList';

export type { InvitationItem, InvitationReply };

/** Bounds the timer, whose delay overflows beyond 24 days when the device's clock is far behind. */
const MAX_EXPIRY_TIMER_MS = 24 * 60 * 60 * 1000;

function createInvitationsQuery(api: ApiClient) {
  return createPagedQuery(INVITATIONS_QUERY_KEY, (cursor, signal) =>
    unwrap(api.GET('/invitations', { params: { query: { cursor } }, signal })),
  );
}

function getPendingInvitations(invitations: Invitation[]): Invitation[] {
  return invitations.filter(({ status }) => status === 'pending');
}

/** Returns the time, which advances when the next of `invitations` expires. */
function useExpiryClock(invitations: Invitation[]): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const expiryTimes = getPendingInvitations(invitations)
      .map(({ expiresAt }) => Date.parse(expiresAt))
      .filter((time) => time > now);
    if (expiryTimes.length === 0) return;
    const delayMs = Math.min(Math.min(...expiryTimes) - Date.now(), MAX_EXPIRY_TIMER_MS);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [invitations, now]);

  return now;
}

/** Applies queued replies, and the expiries since the last fetch, to the server's list. */
function useCurrentInvitations(): { items: InvitationItem[] | undefined; pendingCount: number } {
  const { data, dataUpdatedAt } = useInfiniteQuery(createInvitationsQuery(useApi()));
  const pendingItems = usePendingItems();
  const fetched = useMemo(() => (data ? flattenPages<Invitation>(data) : []), [data]);
  const now = useExpiryClock(fetched);

  return useMemo(() => {
    if (!data) return { items: undefined, pendingCount: 0 };
    // An expiry time before the fetch means that the device's clock is ahead. The server decides.
    const items = overlayInvitations(fetched, pendingItems, ({ expiresAt }) => {
      const expiryTime = Date.parse(expiresAt);
      return dataUpdatedAt < expiryTime && expiryTime <= now;
    });
    const totalCount = data.pages[0]?.pendingCount ?? 0;
    const unloadedCount = Math.max(totalCount - getPendingInvitations(fetched).length, 0);
    return { items, pendingCount: getPendingInvitations(items).length + unloadedCount };
  }, [data, dataUpdatedAt, fetched, pendingItems, now]);
}

export function useInvitations(): PagedList<InvitationItem> {
  const list = usePagedList(createInvitationsQuery(useApi()));
  return { ...list, items: useCurrentInvitations().items };
}

export function usePendingInvitationCount(): number {
  return useCurrentInvitations().pendingCount;
}

export function useReplyToInvitation() {
  const enqueue = useEnqueue();
  return useCallback(
    ({ id, job }: Invitation, status: InvitationReply) =>
      enqueue({ type: 'reply', invitationId: id, status, job }),
    [enqueue],
  );
}
