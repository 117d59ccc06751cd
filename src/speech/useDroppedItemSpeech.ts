import { useTranslation } from 'react-i18next';

import { useOutbox } from '../contexts/OutboxContext';
import type { CommandType } from '../offline/outbox/commands';
import { describeDrop, filterDroppedItems } from '../offline/outbox/droppedItems';
import type { SpeechItem } from './ReadAloudPlayer';

/** Returns a function that describes the rows of a DroppedItems with the same `types`. */
export function useDroppedItemSpeech(types: readonly CommandType[]): () => SpeechItem[] {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return () =>
    filterDroppedItems(outbox.getItems(), types).map((item) => {
      const { title, cause } = describeDrop(item, t);
      return { text: t('offline.dropped.toast', { title, cause }) };
    });
}
