import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import type { Settings } from '../api/types';
import { useApi } from '../contexts/ApiContext';

const SETTINGS_QUERY_KEY = ['settings'] as const;

export function useSettings() {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/settings', { signal })),
    meta: { persist: true },
  });
}

export function useUpdateSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run one at a time, so the last response holds every change.
    scope: { id: 'settings' },
    mutationFn: (update: Partial<Settings>) => unwrap(api.PATCH('/settings', { body: update })),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    },
  });
}
