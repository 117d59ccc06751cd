import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { IconButton } from '../common';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notifications.openUnread', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
