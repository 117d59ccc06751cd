import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorKey, isRetryable } from '../api/errors';
import { useToast } from '../contexts/ToastContext';

/** A failed first load has the screen's error state, and no connection has the banner. */
function needsToast(query: Query): boolean {
  if (query.meta?.suppressErrorToast) return false;
  const { data, error } = query.state;
  const isHiddenByData = data !== undefined && query.isActive();
  return isHiddenByData && isRetryable(error) && getErrorKey(error) !== 'offline';
}

/** Shows the retry toast when the refetch of data on display times out or meets a server error. */
export function useRefetchErrorToast(): void {
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  useEffect(() => {
    const retryFailedQueries = () =>
      queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      });
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error' && needsToast(event.query)) {
        showErrorToast(event.action.error, retryFailedQueries);
      }
    });
  }, [queryClient, showErrorToast]);
}
