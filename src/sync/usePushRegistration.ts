import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';

import { useApi } from '../contexts/ApiContext';
import { useOutbox } from '../contexts/OutboxContext';
import { useServices } from '../contexts/ServicesContext';
import { useUserStorageKey } from '../contexts/SessionContext';
import { i18n } from '../locales';
import { subscribeToResume } from '../offline/connectivity';

/**
 * Requests push permission once, at the worker's first application, and registers the device's
 * token. A step that fails is repeated at the next launch, reconnect or return to the foreground.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const outbox = useOutbox();
  const { push } = useServices();
  const requestedKey = useUserStorageKey('pushPermissionRequested');

  useEffect(() => {
    let registeredToken: string | undefined;

    async function registerToken() {
      const pushToken = await push.getToken();
      if (!pushToken || pushToken.token === registeredToken) return;
      await api.PUT('/device-token', { body: pushToken });
      registeredToken = pushToken.token;
    }

    async function requestPermission() {
      if (await AsyncStorage.getItem(requestedKey)) return;
      await AsyncStorage.setItem(requestedKey, 'true');
      if (await push.requestPermission(i18n.t('offline.pushChannel'))) await registerToken();
    }

    const tryRegistration = () => void registerToken().catch(() => undefined);
    tryRegistration();
    const unsubscribeResume = subscribeToResume(tryRegistration);
    const unsubscribeOutbox = outbox.subscribe(() => {
      if (!outbox.getItems().some(({ command }) => command.type === 'apply')) return;
      unsubscribeOutbox();
      requestPermission().catch(() => undefined);
    });
    return () => {
      unsubscribeResume();
      unsubscribeOutbox();
    };
  }, [api, outbox, push, requestedKey]);
}
