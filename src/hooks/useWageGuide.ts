import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrap, type ApiClient } from '../api/client';
import type { Job, Trade } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { useIsOnline } from './useIsOnline';

const STALE_TIME_MS = 6 * 60 * 60 * 1000;

function createWageGuideQuery(api: ApiClient, trade: Trade) {
  return queryOptions({
    queryKey: ['wageGuide', trade],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/wage-guide', { params: { query: { trade } }, signal })),
    staleTime: STALE_TIME_MS,
    meta: { persist: true, suppressErrorToast: true },
  });
}

/** The trade "other" groups unrelated work, so its median has no meaning. */
function hasWageGuide(trade: Trade): boolean {
  return trade !== 'other';
}

/** Returns the median daily wage of `trade` near home, or null while there is none to show. */
export function useWageGuide(trade: Trade): number | null {
  const query = createWageGuideQuery(useApi(), trade);
  return useQuery({ ...query, enabled: hasWageGuide(trade) }).data?.medianWage ?? null;
}

/** Caches the wage guides of the trades in `jobs`, one request at a time, for offline use. */
export function usePrefetchWageGuides(jobs: readonly Job[] | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!jobs || !isOnline) return;
    const trades = new Set(jobs.map(({ trade }) => trade).filter(hasWageGuide));
    let isCancelled = false;

    async function prefetchGuides() {
      for (const trade of trades) {
        if (isCancelled) return;
        await queryClient.prefetchQuery(createWageGuideQuery(api, trade));
      }
    }

    void prefetchGuides();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, isOnline, jobs]);
}
