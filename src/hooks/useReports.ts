import { useCallback, useMemo } from 'react';

import { unwrap } from '../api/client';
import { REPORTS_QUERY_KEY } from '../api/queryKeys';
import type { ReportInput } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { overlayReports, type ReportItem } from '../offline/overlays';
import { useEnqueue, usePendingItems } from './useOutbox';
import { createPagedQuery, usePagedList, type PagedList } from './usePagedList';

export type { ReportItem };

/** Lists the worker's reports, queued ones included. */
export function useReports(): PagedList<ReportItem> {
  const api = useApi();
  const pendingItems = usePendingItems();
  const list = usePagedList(
    createPagedQuery(REPORTS_QUERY_KEY, (cursor, signal) =>
      unwrap(api.GET('/reports', { params: { query: { cursor } }, signal })),
    ),
  );

  const items = useMemo(() => {
    const overlaid = overlayReports(list.items ?? [], pendingItems);
    return list.items || overlaid.length > 0 ? overlaid : undefined;
  }, [list.items, pendingItems]);
  return { ...list, items };
}

export function useSubmitReport() {
  const enqueue = useEnqueue();
  return useCallback(
    (input: ReportInput, targetName: string) => enqueue({ type: 'report', input, targetName }),
    [enqueue],
  );
}
