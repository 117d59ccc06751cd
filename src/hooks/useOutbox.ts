import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useOutbox } from '../contexts/OutboxContext';
import { useToast } from '../contexts/ToastContext';
import type { Command } from '../offline/outbox/commands';
import type { OutboxItem } from '../offline/outbox/Outbox';

/** Re-renders only when the result of `select` changes, so it must not allocate its result. */
export function useOutboxSelector<Selection>(
  select: (items: readonly OutboxItem[]) => Selection,
): Selection {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => select(outbox.getItems()));
}

/** Returns the unsent items in queue order. */
export function usePendingItems(): readonly OutboxItem[] {
  const items = useOutboxSelector((allItems) => allItems);
  return useMemo(() => items.filter(({ dropCause }) => !dropCause), [items]);
}

export function useUnsentCount(): number {
  return useOutboxSelector((items) => items.filter(({ dropCause }) => !dropCause).length);
}

/** Returns a function that resolves to whether `command` was stored, and shows a toast if not. */
export function useEnqueue(): (command: Command) => Promise<boolean> {
  const outbox = useOutbox();
  const { showErrorToast } = useToast();
  return useCallback(
    async (command) => {
      try {
        await outbox.enqueue(command);
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [outbox, showErrorToast],
  );
}
