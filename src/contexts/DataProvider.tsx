import { useEffect, useState, type ReactNode } from 'react';

import { startConnectivityMonitor } from '../offline/connectivity';
import { SessionProvider } from '../session/SessionProvider';
import { readSession, type Session } from '../session/storedSession';
import { BackgroundSync } from '../sync/BackgroundSync';
import { useServices } from './ServicesContext';

/** Renders children once the session, its cache and its outbox have been read from the device. */
export function DataProvider({ children }: { children: ReactNode }) {
  const { apiUrl, sessionStorage } = useServices();
  const [initialSession, setInitialSession] = useState<Session | null>();

  useEffect(() => startConnectivityMonitor(apiUrl), [apiUrl]);
  useEffect(() => {
    void readSession(sessionStorage).then(setInitialSession);
  }, [sessionStorage]);

  if (initialSession === undefined) return null;
  return (
    <SessionProvider initialSession={initialSession}>
      {children}
      <BackgroundSync />
    </SessionProvider>
  );
}
