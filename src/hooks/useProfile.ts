import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { invalidateResources } from '../api/resources';
import type { Profile, ProfileInput } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { useSession } from '../contexts/SessionContext';

export const PROFILE_QUERY_KEY = ['profile'] as const;

export function useProfile() {
  const api = useApi();
  const { session } = useSession();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/profile', { signal })),
    enabled: session?.hasProfile === true,
    meta: { persist: true },
  });
}

export function useSaveProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { markProfileSaved } = useSession();

  return useMutation({
    mutationFn: (input: ProfileInput) => unwrap(api.POST('/profile', { body: input })),
    async onSuccess(profile) {
      const previous = queryClient.getQueryData<Profile>(PROFILE_QUERY_KEY);
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData<Profile>(PROFILE_QUERY_KEY, profile);

      if (previous?.lat !== profile.lat || previous.lng !== profile.lng) {
        // Jobs near the old home must not be shown, offline either. Every distance changes too.
        void queryClient.resetQueries({ queryKey: ['jobs'] });
        void invalidateResources(queryClient, ['applications', 'invitations', 'wageGuide']);
      }
      void invalidateResources(queryClient, ['wallet', 'schemes']);
      await markProfileSaved();
    },
  });
}
