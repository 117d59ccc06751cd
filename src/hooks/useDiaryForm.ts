import { useEffect, useEffectEvent, useState } from 'react';

import type { DiaryCommand } from '../offline/outbox/commands';
import { useEnqueue } from './useOutbox';

/**
 * Stores a form's command and then calls `onStored`. The call follows the render in which
 * `isStored` is true, so that the form's discard prompt no longer blocks navigation.
 */
export function useDiaryForm(onStored: (command: DiaryCommand) => void) {
  const enqueue = useEnqueue();
  const [storedCommand, setStoredCommand] = useState<DiaryCommand>();
  const handleStored = useEffectEvent(onStored);

  useEffect(() => {
    if (storedCommand) handleStored(storedCommand);
  }, [storedCommand]);

  async function storeCommand(command: DiaryCommand) {
    if (await enqueue(command)) setStoredCommand((current) => current ?? command);
  }

  return { storeCommand, isStored: storedCommand !== undefined };
}
