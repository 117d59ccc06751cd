import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  notifyManager,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { JOB_DETAILS_QUERY_KEY, JOB_LISTS_QUERY_KEY } from '../api/queryKeys';
import type { RootStackParamList, TabParamList } from '../navigation/types';

type RouteName = keyof RootStackParamList | keyof TabParamList;

/** The queries that each screen displays. A form has none. */
const ROUTE_QUERY_KEYS: Partial<Record<RouteName, QueryKey[]>> = {
  Jobs: [JOB_LISTS_QUERY_KEY],
  JobDetail: [JOB_DETAILS_QUERY_KEY],
  MyJobs: [['applications'], ['invitations']],
  Wallet: [['wallet']],
  Schemes: [['schemes']],
  Profile: [['profile']],
  Notifications: [['notifications']],
  MyReports: [['reports']],
  BlockedEmployers: [['blocks']],
  Diary: [['diary']],
  DiaryEntry: [['diary']],
};

function findOldestFetchTime(queryClient: QueryClient, queryKeys: QueryKey[]): number | null {
  const loaded = queryKeys
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.data !== undefined);
  // With no observed query, the screen shows jobs that were derived from the other cached lists.
  const observed = loaded.filter((query) => query.isActive());
  const times = (observed.length > 0 ? observed : loaded).map(({ state }) => state.dataUpdatedAt);
  return times.length > 0 ? Math.min(...times) : null;
}

/** Returns when the data on the focused screen was fetched, or null if it shows none. */
export function useFocusedDataTime(): number | null {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContainerRefContext);

  const subscribe = useCallback(
    (listener: () => void) => {
      // The cache also emits while other components render, when React forbids an update.
      const unsubscribeCache = queryClient
        .getQueryCache()
        .subscribe(notifyManager.batchCalls(listener));
      const unsubscribeNavigation = navigation?.addListener('state', listener);
      return () => {
        unsubscribeCache();
        unsubscribeNavigation?.();
      };
    },
    [navigation, queryClient],
  );

  return useSyncExternalStore(subscribe, () => {
    const routeName = navigation?.isReady() ? navigation.getCurrentRoute()?.name : undefined;
    return findOldestFetchTime(queryClient, ROUTE_QUERY_KEYS[routeName as RouteName] ?? []);
  });
}
