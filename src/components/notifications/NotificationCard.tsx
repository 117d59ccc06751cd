import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification, NotificationType } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { openNotification } from '../../navigation/notificationRoutes';
import { colors, radius, shadows, spacing, type Tone } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatRupees } from '../../utils/rupees';
import { Card, Icon, IconTile, StatusPill, Text, TradeTile, type IconName } from '../common';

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

/** A newer server can send a type that this version does not know. */
const UNKNOWN_TYPE_APPEARANCE = { icon: 'notifications', tone: 'info' } as const;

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
  const now = useCurrentTime();
  const navigation = useNavigation();

  function formatDetails() {
    if (reportStatus) return t(`reports.outcome.${reportStatus}`);
    if (!job) return type === 'referral' ? t('notifications.referralMessage') : null;
    const wage = preventLineBreaks(`${formatRupees(job.dailyWage)} ${t('common.perDay')}`);
    return `${job.employerName} · ${wage}`;
  }
  const details = formatDetails();
  const { icon, tone } = appearances[type] ?? UNKNOWN_TYPE_APPEARANCE;

  return (
    <Card
      speechId={id}
      onPress={() => openNotification(navigation, { type, jobId: job?.id })}
      style={styles.card}
    >
      {job ? (
        <View style={styles.picture}>
          <TradeTile trade={job.trade} />
          <View style={styles.badge}>
            <Icon name={icon} size="sm" tone={tone} />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} />
      )}
      <View style={styles.lines}>
        <Text variant="label">{t([`notifications.types.${type}`, 'notifications.title'])}</Text>
        {job && !reportStatus && (
          <Text variant="small" numberOfLines={2}>
            {job.title}
          </Text>
        )}
        {details && (
          <Text variant="small" tone="muted">
            {details}
          </Text>
        )}
        <View style={styles.footer}>
          {isNew && <StatusPill label={t('notifications.unread')} tone="info" />}
          <Text variant="small" tone="muted">
            {formatTimeAgo(createdAt, language, now)}
          </Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  picture: { alignSelf: 'flex-start' },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  lines: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
});
