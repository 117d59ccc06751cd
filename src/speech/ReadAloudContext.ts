import { createContext, useContext, useSyncExternalStore } from 'react';

import type { ReadAloudPlayer } from './ReadAloudPlayer';

export const ReadAloudContext = createContext<ReadAloudPlayer | null>(null);

const subscribeToNothing = () => () => {};

/** Returns the enclosing Screen's player, or null outside a Screen. */
export function useReadAloudPlayer(): ReadAloudPlayer | null {
  return useContext(ReadAloudContext);
}

/** Whether the item speechId is being spoken. The caller re-renders only when that changes. */
export function useIsSpoken(speechId: string): boolean {
  const player = useReadAloudPlayer();
  return useSyncExternalStore(
    player?.subscribe ?? subscribeToNothing,
    () => player?.getState().spokenId === speechId,
  );
}
