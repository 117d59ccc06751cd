import type { QueryClient } from '@tanstack/react-query';

import { invalidateResources } from '../../api/resources';
import type { DiaryCommand } from '../outbox/commands';

/** Makes the query cache show a diary command that the server has accepted. */
export function cacheDiaryCommand(queryClient: QueryClient, _command: DiaryCommand): Promise<void> {
  return invalidateResources(queryClient, ['diary']);
}
