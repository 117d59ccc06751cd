import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApiClient } from '../api/client';
import { isConnectionError, type ApiError } from '../api/errors';
import { getBackoffDelay } from './backoff';

const REACHABLE_RECHECK_MS = 24 * 60 * 60 * 1000;
const UNREACHABLE_RECHECK_MS = 60 * 1000;

let isDeviceDisconnected = false;

/** A request's result overrides NetInfo, which reports online with an exhausted data pack. */
export function recordRequestResult(error: ApiError | null): void {
  if (isConnectionError(error)) onlineManager.setOnline(false);
  // A response that was received just before a disconnection can be processed after it.
  else if (!isDeviceDisconnected) onlineManager.setOnline(true);
}

/** Calls `listener` when the app comes online or returns to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const notify = (isActive: boolean) => {
    if (isActive) listener();
  };
  const unsubscribeOnline = onlineManager.subscribe(notify);
  const unsubscribeFocus = focusManager.subscribe(notify);
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
}

/** Requests /healthz with backoff while the app is offline and in the foreground. */
function startHealthProbe(apiUrl: string): () => void {
  const api = createApiClient({ baseUrl: apiUrl });
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(failureCount: number) {
    clearTimeout(timer);
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    timer = setTimeout(() => {
      scheduleProbe(failureCount + 1);
      api.GET('/healthz').then(
        () => onlineManager.setOnline(true),
        () => undefined,
      );
    }, getBackoffDelay(failureCount));
  }

  const unsubscribeOnline = onlineManager.subscribe(() => scheduleProbe(1));
  const unsubscribeFocus = focusManager.subscribe(() => scheduleProbe(1));
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    clearTimeout(timer);
  };
}

/** Feeds TanStack Query's onlineManager and focusManager, which hold the app's connectivity. */
export function startConnectivityMonitor(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityLongTimeout: REACHABLE_RECHECK_MS,
    reachabilityShortTimeout: UNREACHABLE_RECHECK_MS,
  });
  const stopHealthProbe = startHealthProbe(apiUrl);
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both fields are null while unknown, which counts as online.
    isDeviceDisconnected = isConnected === false;
    onlineManager.setOnline(!isDeviceDisconnected && isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
  });
  return () => {
    isDeviceDisconnected = false;
    stopHealthProbe();
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
