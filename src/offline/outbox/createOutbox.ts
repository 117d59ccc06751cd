import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { ApiClient } from '../../api/client';
import { getBackoffDelay } from '../backoff';
import type { CachePersistence } from '../cachePersistence';
import { cacheResult } from '../delivery/cacheResult';
import { sendCommand } from '../delivery/sendCommand';
import { Outbox, type Clock } from './Outbox';
import { OutboxStore } from './OutboxStore';

const systemClock: Clock = {
  getTime: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

interface UserOutboxOptions {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  persistence: CachePersistence;
}

/** Connects an Outbox to the device's storage, the API and the user's caches. */
export function createOutbox({ userId, api, queryClient, persistence }: UserOutboxOptions): Outbox {
  return new Outbox({
    store: new OutboxStore(AsyncStorage, userId),
    clock: systemClock,
    createId: randomUUID,
    isOnline: () => onlineManager.isOnline(),
    getRetryDelay: getBackoffDelay,
    async deliver(item) {
      const result = await sendCommand(api, item);
      await persistence.restored;
      await cacheResult(queryClient, result);
      await persistence.save();
    },
  });
}
