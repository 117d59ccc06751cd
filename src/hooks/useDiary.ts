import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrap, type ApiClient } from '../api/client';
import type { DiaryEntry } from '../api/types';
import { useApi } from '../contexts/ApiContext';
import { applyDiaryCommand } from '../diary/applyDiaryCommand';
import { getTotalDue } from '../diary/totals';
import { DIARY_QUERY_KEY } from '../offline/delivery/cacheDiaryCommand';
import { useOutboxSelector, usePendingItems } from './useOutbox';

const PAGE_SIZE = 100;

/** The totals and the chart need every entry. */
async function fetchAllEntries(api: ApiClient, signal: AbortSignal): Promise<DiaryEntry[]> {
  const entries: DiaryEntry[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: PAGE_SIZE };
    const page = await unwrap(api.GET('/diary', { params: { query }, signal }));
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries;
}

/** Lists the diary with its unsent changes applied. */
export function useDiary() {
  const api = useApi();
  const pendingItems = usePendingItems();
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: DIARY_QUERY_KEY,
    queryFn: ({ signal }) => fetchAllEntries(api, signal),
    meta: { persist: true },
  });

  const items = useMemo(() => {
    let entries = data ?? [];
    for (const { command, createdAt } of pendingItems) {
      if ('entryId' in command) entries = applyDiaryCommand(entries, command, createdAt);
    }
    return data || entries.length > 0 ? entries : undefined;
  }, [data, pendingItems]);

  return { items, error, refresh: refetch, isFetching };
}

export function useDiaryDue(): number {
  const { items } = useDiary();
  return useMemo(() => getTotalDue(items ?? []), [items]);
}

export function useIsEntryWaiting(entryId: string): boolean {
  return useOutboxSelector((items) =>
    items.some(
      ({ command, isWaiting, dropCause }) =>
        isWaiting && !dropCause && 'entryId' in command && command.entryId === entryId,
    ),
  );
}
