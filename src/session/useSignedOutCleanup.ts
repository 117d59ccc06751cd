import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { subscribeToResume } from '../offline/connectivity';
import { clearUserStorage } from '../offline/userStorage';

/**
 * Erases the last user's cache, drafts and push token whenever nobody is signed in. Running at
 * launch and on resume too completes a cleanup that a kill or a missing connection interrupted.
 */
export function useSignedOutCleanup(isSignedOut: boolean): void {
  const { push } = useServices();

  useEffect(() => {
    if (!isSignedOut) return;
    const cleanUp = () => void Promise.allSettled([clearUserStorage(), push.unregister()]);
    cleanUp();
    return subscribeToResume(cleanUp);
  }, [isSignedOut, push]);
}
