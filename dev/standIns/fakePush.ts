import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PushService } from '../../src/services/types';

const TOKEN_KEY = 'dev.pushToken';
const tapListeners = new Set<(data: unknown) => void>();

declare global {
  /** Simulates a tap on a notification, from the debugger console or a browser test. */
  var tapDevNotification: (data: unknown) => void;
}
globalThis.tapDevNotification = (data) => tapListeners.forEach((listener) => listener(data));

/** Grants permission without a prompt. The dev server records what it sends to the token. */
export const fakePush: PushService = {
  async requestPermission() {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    await AsyncStorage.setItem(TOKEN_KEY, token ?? `dev-${Math.random().toString(36).slice(2)}`);
    return true;
  },
  async getToken() {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    return token ? { token, platform: 'android' } : null;
  },
  unregister: () => AsyncStorage.removeItem(TOKEN_KEY),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
