import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '../types';

/** The server names this channel in every Android message. */
const CHANNEL_ID = 'default';

/** `isConfigured` is false for an Android build without Firebase, which cannot get a token. */
export function createPushService(isConfigured: boolean): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission(channelName) {
      if (!isConfigured) return false;
      // Android 13 shows the prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },

    async getToken() {
      if (!isConfigured) return null;
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) return null;
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async unregister() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
      if (isConfigured) await Notifications.unregisterForNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
