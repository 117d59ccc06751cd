import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification, NotificationType } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { openNotification } from '../../navigation/notificationRoutes';
import { colors, spacing, type Tone } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { formatRupees } from '../../utils/rupees';
import { Card, Icon, IconTile, StatusPill, Text, type IconName } from '../common';

const appearances: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  invitation: { icon: 'mail-open', tone: 'info' },
  shortlisted: { icon: 'star', tone: 'shortlisted' },
  hired: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'closed' },
  job_cancelled: { icon: 'alert-circle', tone: 'error' },
  report_outcome: { icon: 'flag', tone: 'indigo' },
  referral: { icon: 'people', tone: 'waiting' },
  job_alert: { icon: 'briefcase', tone: 'orange' },
};

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export const NotificationCard = memo(function NotificationCard({
  notification: { id, type, job, reportStatus, createdAt },
  isNew,
}: NotificationCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const navigation = useNavigation();

  function formatDetails() {
    if (reportStatus) return t(`reports.outcome.${reportStatus}`);
    if (!job) return type === 'referral' ? t('notifications.referralMessage') : null;
    const wage = `${formatRupees(job.dailyWage)} ${t('common.perDay')}`;
    return `${job.title}\n${job.employerName} · ${wage}`;
  }
  const details = formatDetails();

  return (
    <Card
      speechId={id}
      onPress={() => openNotification(navigation, { type, jobId: job?.id })}
      style={[styles.card, isNew && styles.newCard]}
    >
      <IconTile {...appearances[type]} size="sm" shape="circle" />
      <View style={styles.lines}>
        <Text variant="label">{t(`notifications.types.${type}`)}</Text>
        {details && (
          <Text variant="small" tone="secondary">
            {details}
          </Text>
        )}
        <View style={styles.footer}>
          {isNew && <StatusPill label={t('notifications.unread')} tone="waiting" />}
          <Text variant="small" tone="muted">
            {formatTimeAgo(createdAt, language)}
          </Text>
        </View>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" tone="muted" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  newCard: { borderColor: colors.accent },
  lines: { flex: 1, gap: spacing.xxs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  chevron: { justifyContent: 'center' },
});
