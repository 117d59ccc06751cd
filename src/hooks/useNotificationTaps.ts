import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { openNotification } from '../navigation/notificationRoutes';

/** Opens the screen of each tapped push notification. Call it from the Tabs screen. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () => push.subscribeToTaps((data) => openNotification(navigation, data ?? {})),
    [navigation, push],
  );
}
