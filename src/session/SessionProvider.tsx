import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import { StorageError, type ApiError } from '../api/errors';
import { ApiContext } from '../contexts/ApiContext';
import { OutboxContext } from '../contexts/OutboxContext';
import { useServices } from '../contexts/ServicesContext';
import { SessionContext, type SessionState } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { getOutboxKeyPrefix } from '../offline/outbox/OutboxStore';
import { removeKeysWithPrefix } from '../offline/userStorage';
import { writeSession, type Session } from './storedSession';
import { useSessionScope } from './useSessionScope';
import { useSignedOutCleanup } from './useSignedOutCleanup';

interface SessionProviderProps {
  initialSession: Session | null;
  children: ReactNode;
}

/** Provides the session and its scope. Children are remounted when the user changes. */
export function SessionProvider({ initialSession, children }: SessionProviderProps) {
  const { sessionStorage } = useServices();
  const { showErrorToast } = useToast();
  const [session, setSession] = useState(initialSession);
  const [isSuspended, setIsSuspended] = useState(false);
  /** Set from the deletion request on. If its response is lost, session_expired is the only sign. */
  const deletingUserIdRef = useRef<string>(null);

  /** Ends a session that the server no longer accepts, so a failure to clear it is harmless. */
  const discardSession = useCallback(async () => {
    const deletedUserId = deletingUserIdRef.current;
    await Promise.allSettled([
      sessionStorage.clear(),
      deletedUserId && removeKeysWithPrefix(getOutboxKeyPrefix(deletedUserId)),
    ]);
    setSession(null);
  }, [sessionStorage]);

  const handleError = useCallback(
    (error: ApiError) => {
      if (error.code === 'account_suspended') setIsSuspended(true);
      if (error.code === 'session_expired') {
        showErrorToast(error);
        void discardSession();
      }
    },
    [discardSession, showErrorToast],
  );

  const scope = useSessionScope(session, handleError);
  useSignedOutCleanup(session === null);

  const state = useMemo<SessionState | null>(
    () =>
      scope && {
        session,
        isSuspended: session !== null && isSuspended,
        async signIn(newSession) {
          await writeSession(sessionStorage, newSession);
          deletingUserIdRef.current = null;
          setIsSuspended(false);
          setSession(newSession);
        },
        async signOut() {
          await sessionStorage.clear().catch((cause: unknown) => {
            throw new StorageError(cause);
          });
          // Offline, the server's session stays until it expires, but no device holds its token.
          scope.api.POST('/auth/sign-out').catch(() => undefined);
          setSession(null);
        },
        async deleteAccount() {
          if (!session) return;
          deletingUserIdRef.current = session.userId;
          await scope.api.DELETE('/account');
          scope.outbox?.stop();
          await discardSession();
        },
        async markProfileSaved() {
          if (!session || session.hasProfile) return;
          const updatedSession = { ...session, hasProfile: true };
          await writeSession(sessionStorage, updatedSession);
          setSession((current) => (current === session ? updatedSession : current));
        },
        async checkSession() {
          await scope.api.GET('/settings');
          setIsSuspended(false);
        },
      },
    [scope, session, isSuspended, sessionStorage, discardSession],
  );

  if (!scope) return null;
  return (
    <SessionContext value={state}>
      <ApiContext value={scope.api}>
        <OutboxContext value={scope.outbox}>
          <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
        </OutboxContext>
      </ApiContext>
    </SessionContext>
  );
}
