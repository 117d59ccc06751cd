import { createContext, useContext } from 'react';

import type { Outbox } from '../offline/outbox/Outbox';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires a DataProvider and a signed-in user');
  return outbox;
}
