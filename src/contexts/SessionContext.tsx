import { createContext, useContext } from 'react';

import { getUserStorageKey } from '../offline/userStorage';
import type { Session } from '../session/storedSession';

export interface SessionState {
  session: Session | null;
  isSuspended: boolean;
  signIn(session: Session): Promise<void>;
  /** Works offline and keeps unsent outbox items. Rejects with a StorageError if it failed. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, signs out, and also erases the user's outbox. */
  deleteAccount(): Promise<void>;
  markProfileSaved(): Promise<void>;
  /** Asks the server whether the session is usable, and clears `isSuspended` if it is. */
  checkSession(): Promise<void>;
}

export const SessionContext = createContext<SessionState | null>(null);

export function useSession(): SessionState {
  const state = useContext(SessionContext);
  if (!state) throw new Error('useSession requires a DataProvider');
  return state;
}

export function useUserId(): string {
  const { session } = useSession();
  if (!session) throw new Error('useUserId requires a signed-in user');
  return session.userId;
}

/** Returns an AsyncStorage key that belongs to the signed-in user and is erased at sign-out. */
export function useUserStorageKey(name: string): string {
  return getUserStorageKey(useUserId(), name);
}
