import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '../api/client';
import type { ApiError } from '../api/errors';
import { startCachePersistence } from '../offline/cachePersistence';
import { recordRequestResult, subscribeToResume } from '../offline/connectivity';
import { createOutbox } from '../offline/outbox/createOutbox';
import type { Outbox } from '../offline/outbox/Outbox';
import { createQueryClient } from '../offline/queryClient';

/** The objects that live as long as one session. Nothing in a scope is shared with the next. */
export interface SessionScope {
  token: string | undefined;
  api: ApiClient;
  queryClient: QueryClient;
  /** Null when signed out. */
  outbox: Outbox | null;
  /** Resolves when the cache and the outbox have been read. It never waits for the network. */
  ready: Promise<unknown>;
  close(): void;
}

export function openAnonymousScope(apiUrl: string): SessionScope {
  const queryClient = createQueryClient();
  return {
    token: undefined,
    api: createApiClient({ baseUrl: apiUrl, onSettled: recordRequestResult }),
    queryClient,
    outbox: null,
    ready: Promise.resolve(),
    close: () => queryClient.clear(),
  };
}

interface UserScopeOptions {
  apiUrl: string;
  userId: string;
  token: string;
  /** Not called after `close`, so a late response cannot affect the next user's session. */
  onError(error: ApiError): void;
}

export function openUserScope({ apiUrl, userId, token, onError }: UserScopeOptions): SessionScope {
  let isClosed = false;
  const api = createApiClient({
    baseUrl: apiUrl,
    token,
    onSettled(error) {
      if (isClosed) return;
      recordRequestResult(error);
      if (error) onError(error);
    },
  });
  const queryClient = createQueryClient();
  const persistence = startCachePersistence(queryClient, userId);
  const outbox = createOutbox({ userId, api, queryClient, persistence });
  const unsubscribeResume = subscribeToResume(() => void outbox.flush());

  return {
    token,
    api,
    queryClient,
    outbox,
    ready: Promise.all([persistence.restored, outbox.flush()]),
    close() {
      isClosed = true;
      unsubscribeResume();
      outbox.stop();
      persistence.stop();
      queryClient.clear();
    },
  };
}
