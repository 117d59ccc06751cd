import { useSession } from '../contexts/SessionContext';
import { ListPrefetcher } from './ListPrefetcher';
import { useDroppedItemAlerts } from './useDroppedItemAlerts';
import { useLiveUpdates } from './useLiveUpdates';
import { usePushRegistration } from './usePushRegistration';
import { useRefetchErrorToast } from './useRefetchErrorToast';

function ActiveWorkerSync() {
  usePushRegistration();
  return <ListPrefetcher />;
}

function SignedInSync({ token, isActiveWorker }: { token: string; isActiveWorker: boolean }) {
  useLiveUpdates(token);
  useDroppedItemAlerts();
  useRefetchErrorToast();
  return isActiveWorker ? <ActiveWorkerSync /> : null;
}

/** Runs the work of a signed-in user that belongs to no screen. It renders nothing. */
export function BackgroundSync() {
  const { session, isSuspended } = useSession();
  if (!session) return null;
  return <SignedInSync token={session.token} isActiveWorker={session.hasProfile && !isSuspended} />;
}
