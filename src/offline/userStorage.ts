import AsyncStorage from '@react-native-async-storage/async-storage';

const USER_KEY_PREFIX = 'user/';

export function getUserStorageKey(userId: string, name: string): string {
  return `${USER_KEY_PREFIX}${userId}/${name}`;
}

export async function removeKeysWithPrefix(prefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

/** Erases every user's cache and drafts. Outboxes and device settings have other prefixes. */
export function clearUserStorage(): Promise<void> {
  return removeKeysWithPrefix(USER_KEY_PREFIX);
}
