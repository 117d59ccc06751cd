import type { QueryClient } from '@tanstack/react-query';

import type { DiaryEntry } from '../../api/types';
import { applyDiaryCommand } from '../../diary/applyDiaryCommand';
import type { DiaryCommand } from '../outbox/commands';
import { writeToCache } from './writeToCache';

export const DIARY_QUERY_KEY = ['diary'] as const;

/** Makes the query cache show a diary command that the server has accepted. */
export function cacheDiaryCommand(queryClient: QueryClient, command: DiaryCommand): Promise<void> {
  return writeToCache<DiaryEntry[]>(queryClient, DIARY_QUERY_KEY, (entries = []) =>
    applyDiaryCommand(entries, command, Date.now()),
  );
}
