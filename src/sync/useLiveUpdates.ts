import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { invalidateResources } from '../api/resources';
import type { LiveResource } from '../api/types';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { startLiveConnection } from './liveConnection';

const WORKER_RESOURCES: LiveResource[] = [
  'applications',
  'invitations',
  'reports',
  'notifications',
  'wallet',
  'profile',
  'diary',
];

/** Refetches what the server reports as changed, and what may have changed while disconnected. */
export function useLiveUpdates(token: string): void {
  const { apiUrl } = useServices();
  const { isSuspended, checkSession } = useSession();
  const queryClient = useQueryClient();

  const onUpdate = useEffectEvent((resources: LiveResource[]) => {
    // The API client handles an expired session and a suspension.
    if (resources.includes('session')) checkSession().catch(() => undefined);
    void invalidateResources(queryClient, resources);
  });

  const onConnect = useEffectEvent((isReconnection: boolean) => {
    if (isSuspended) return onUpdate(['session']);
    // At launch the first page of jobs is in flight, and restarting it would delay it.
    onUpdate(isReconnection ? [...WORKER_RESOURCES, 'jobs'] : WORKER_RESOURCES);
  });

  useEffect(() => startLiveConnection({ apiUrl, token, onConnect, onUpdate }), [apiUrl, token]);
}
