import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateResources } from '../api/resources';
import type { LiveResource } from '../api/types';
import { useOutbox } from '../contexts/OutboxContext';
import { useToast } from '../contexts/ToastContext';
import { i18n } from '../locales';
import { describeDrop, filterDroppedItems } from '../offline/outbox/droppedItems';
import { COMMAND_TYPES, type Command } from '../offline/outbox/commands';

/** A rejection means that these cached resources no longer match the server. */
function getOutdatedResources(command: Command): LiveResource[] {
  return 'entryId' in command ? ['diary'] : ['jobs', 'applications', 'invitations'];
}

/** Shows a toast and refetches the affected lists when the server rejects an outbox item. */
export function useDroppedItemAlerts(): void {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  useEffect(() => {
    const getDroppedItems = () => filterDroppedItems(outbox.getItems(), COMMAND_TYPES);
    const knownIds = new Set(getDroppedItems().map(({ id }) => id));

    return outbox.subscribe(() => {
      for (const item of getDroppedItems()) {
        if (knownIds.has(item.id)) continue;
        knownIds.add(item.id);
        const { title, cause } = describeDrop(item, i18n.t);
        showToast({ tone: 'error', message: i18n.t('offline.dropped.toast', { title, cause }) });
        void invalidateResources(queryClient, getOutdatedResources(item.command));
      }
    });
  }, [outbox, queryClient, showToast]);
}
