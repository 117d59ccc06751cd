import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS, deserializeCache, serializeCache } from './cacheSerialization';
import { getUserStorageKey } from './userStorage';

/** Increment when a persisted query's data changes shape. Older caches are then discarded. */
const CACHE_VERSION = '1';

export interface CachePersistence {
  /** Resolves when the stored cache has been read, or discarded because it was unreadable. */
  restored: Promise<void>;
  /** Writes the cache now, without throttling. A failed write is ignored. */
  save(): Promise<void>;
  stop(): void;
}

function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.persist === true && state.data !== undefined;
}

export function startCachePersistence(queryClient: QueryClient, userId: string): CachePersistence {
  const key = getUserStorageKey(userId, 'cache');
  let isStopped = false;

  // A throttled write that fires after sign-out would recreate the erased cache.
  async function writeCache(serialized: string) {
    if (!isStopped) await AsyncStorage.setItem(key, serialized);
  }

  const persister = createAsyncStoragePersister({
    key,
    storage: {
      getItem: () => AsyncStorage.getItem(key),
      setItem: (_key, serialized) => writeCache(serialized),
      removeItem: () => AsyncStorage.removeItem(key),
    },
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
  const unthrottledPersister = {
    ...persister,
    persistClient: (client: PersistedClient) => writeCache(serializeCache(client)),
  };
  const options = {
    queryClient,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  const [unsubscribe, restored] = persistQueryClient({ ...options, persister });

  return {
    restored: restored.catch(() => undefined),
    save: () =>
      persistQueryClientSave({ ...options, persister: unthrottledPersister }).catch(
        () => undefined,
      ),
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
