import { getInstallReferrerAsync } from 'expo-application';
import { Platform } from 'react-native';

export async function getInstallReferrer(): Promise<string | null> {
  if (Platform.OS !== 'android') return null;
  // The call rejects on a phone without the Play Store.
  return getInstallReferrerAsync().catch(() => null);
}
