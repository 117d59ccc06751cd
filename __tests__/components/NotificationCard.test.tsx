import { screen } from '@testing-library/react-native';

import type { NotificationType } from '../../src/api/types';
import { NotificationCard } from '../../src/components/notifications/NotificationCard';
import { i18n } from '../../src/locales';
import { TestDevice } from '../support/TestDevice';

test('a type from a newer server is shown under the general title', async () => {
  const notification = {
    id: 'notification-1',
    type: 'newer_type' as NotificationType,
    read: false,
    createdAt: '2027-01-10T06:00:00Z',
  };
  await new TestDevice().renderScreen(<NotificationCard notification={notification} isNew />);
  expect(screen.getByText(i18n.t('notifications.title'))).toBeOnTheScreen();
});
