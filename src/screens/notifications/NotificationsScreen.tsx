import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '../../api/types';
import { PagedListView, Screen, SkeletonCards } from '../../components/common';
import { FindJobsState } from '../../components/jobs/FindJobsState';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useLanguage } from '../../contexts/LanguageContext';
import { useMarkNotificationsRead, useNotifications } from '../../hooks/useNotifications';
import type { RootScreenProps } from '../../navigation/types';
import { describeList } from '../../speech/listSpeech';
import { describeWorkAndWage } from '../../speech/progressSpeech';

/** Marks `notifications` as read, and returns the IDs that were unread during this visit. */
function useNewNotificationIds(notifications: Notification[] = []): string[] {
  const isFocused = useIsFocused();
  const markRead = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  const unrecordedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (unrecordedIds.length > 0) setNewIds([...newIds, ...unrecordedIds]);

  const newestUnreadId = unreadIds[0];
  useEffect(() => {
    if (isFocused && newestUnreadId) markRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markRead]);

  return newIds;
}

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const notifications = useNotifications();
  const newIds = useNewNotificationIds(notifications.items);
  const emptyTitle = t('notifications.emptyTitle');
  const emptyMessage = t('notifications.emptyMessage');

  const getSpeech = () =>
    describeList(notifications, language, {
      intro: t('notifications.title'),
      empty: [emptyTitle, emptyMessage],
      describeItem: ({ id, type, job, reportStatus }) => [
        { id, text: t([`notifications.types.${type}`, 'notifications.title']) },
        { id, text: job ? describeWorkAndWage(job, language) : '' },
        { id, text: reportStatus ? t(`reports.outcome.${reportStatus}`) : '' },
      ],
    });

  return (
    <Screen
      scroll={false}
      title={t('notifications.title')}
      getSpeech={getSpeech}
      onBack={navigation.goBack}
    >
      <PagedListView
        list={notifications}
        getItemId={(notification) => notification.id}
        renderItem={({ item }) => (
          <NotificationCard notification={item} isNew={newIds.includes(item.id)} />
        )}
        skeleton={<SkeletonCards count={6} compact />}
        empty={<FindJobsState icon="notifications" title={emptyTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}
