import { useQuery } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { useApi } from '../contexts/ApiContext';

/** Loads the support contact and the operator's settings. It needs no session. */
export function useServiceInfo() {
  const api = useApi();
  return useQuery({
    queryKey: ['serviceInfo'],
    queryFn: ({ signal }) => unwrap(api.GET('/service-info', { signal })),
    meta: { persist: true, suppressErrorToast: true },
  });
}
