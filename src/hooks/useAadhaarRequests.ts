import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { unwrap } from '../api/client';
import { useApi } from '../contexts/ApiContext';
import { PROFILE_QUERY_KEY } from './useProfile';

/** Does not use useMutation, whose cache would keep the Aadhaar number as a variable. */
export function useAadhaarRequests() {
  const api = useApi();
  const queryClient = useQueryClient();
  const [isPending, setIsPending] = useState(false);

  function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    setIsPending(true);
    return request.finally(() => setIsPending(false));
  }

  function requestCode(body: { number: string; consent: boolean }) {
    return trackRequest(unwrap(api.POST('/aadhaar/start', { body })));
  }

  async function confirmCode(code: string) {
    const profile = await trackRequest(unwrap(api.POST('/aadhaar/confirm', { body: { code } })));
    await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
    queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
  }

  return { isPending, requestCode, confirmCode };
}
