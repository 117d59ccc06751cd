import { useEffect, useState } from 'react';

import type { ApiError } from '../api/errors';
import { useServices } from '../contexts/ServicesContext';
import { openAnonymousScope, openUserScope, type SessionScope } from './sessionScope';
import type { Session } from './storedSession';

/** Returns the scope of `session`, or null until it is ready. `onError` must be stable. */
export function useSessionScope(
  session: Session | null,
  onError: (error: ApiError) => void,
): SessionScope | null {
  const { apiUrl } = useServices();
  const [readyScope, setReadyScope] = useState<SessionScope | null>(null);
  const userId = session?.userId;
  const token = session?.token;

  useEffect(() => {
    let isCurrent = true;
    const scope =
      userId && token
        ? openUserScope({ apiUrl, userId, token, onError })
        : openAnonymousScope(apiUrl);
    void scope.ready.then(() => {
      if (isCurrent) setReadyScope(scope);
    });
    return () => {
      isCurrent = false;
      scope.close();
    };
  }, [apiUrl, userId, token, onError]);

  return readyScope?.token === token ? readyScope : null;
}
