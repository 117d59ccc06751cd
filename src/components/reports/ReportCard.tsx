import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportStatus } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ReportItem } from '../../hooks/useReports';
import { spacing, type Tone } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { Card, IconTile, Notice, Text, type IconName } from '../common';
import { QueuedLabel } from '../offline/QueuedLabel';
import { reasonAppearances } from './reasonAppearances';

const statusAppearances: Record<ReportStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'waiting', icon: 'hourglass' },
  reviewed: { tone: 'info', icon: 'eye' },
  actioned: { tone: 'success', icon: 'shield-checkmark' },
};

export const ReportCard = memo(function ReportCard({ report }: { report: ReportItem }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const { reason, status } = report;
  return (
    <Card speechId={report.id} testID="report-card">
      <View style={styles.heading}>
        <IconTile {...reasonAppearances[reason]} />
        <View style={styles.lines}>
          <Text variant="subtitle">
            {report.targetName || t(`reports.list.${report.targetType}`)}
          </Text>
          <Text variant="small" tone="muted">
            {`${t(`reports.reasons.${reason}`)} · ${formatTimeAgo(report.createdAt, language, now)}`}
          </Text>
        </View>
      </View>
      {report.text ? (
        <Text variant="small" tone="secondary">
          {report.text}
        </Text>
      ) : null}
      {report.isWaiting ? (
        <QueuedLabel />
      ) : (
        <Notice {...statusAppearances[status]} title={t(`reports.status.${status}`)}>
          {t(`reports.outcome.${status}`)}
        </Notice>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, justifyContent: 'center' },
});
