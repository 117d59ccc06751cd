import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, spacing, type Tone } from '../../theme';
import { getJobSchedule } from '../../utils/jobSchedule';
import { formatRupees } from '../../utils/rupees';
import { compareWage, type WageComparison } from '../../utils/wageComparison';
import { Card, StatusPill, Text, type IconName } from '../common';

const comparisonAppearances: Record<WageComparison['level'], { tone: Tone; icon: IconName }> = {
  above: { tone: 'success', icon: 'trending-up' },
  usual: { tone: 'info', icon: 'reorder-two' },
  below: { tone: 'waiting', icon: 'trending-down' },
};

export function WageCard({ job, medianWage }: { job: Job; medianWage: number | null }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { dayCount } = getJobSchedule(job, now);
  const comparison = medianWage === null ? null : compareWage(job.dailyWage, medianWage);

  return (
    <Card variant="highlight" style={styles.card}>
      <View style={styles.wage}>
        <Text variant="amountLarge">{formatRupees(job.dailyWage)}</Text>
        <Text>{t('jobs.detail.perDay')}</Text>
      </View>
      <Text variant="small" tone="info" align="center">
        {t('jobs.detail.total', {
          total: formatRupees(job.dailyWage * dayCount),
          duration: t('common.days', { count: dayCount }),
        })}
      </Text>
      {comparison && (
        <StatusPill
          label={t(`jobs.detail.${comparison.level}`, {
            difference: formatRupees(comparison.difference),
          })}
          {...comparisonAppearances[comparison.level]}
          style={styles.comparison}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  wage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  comparison: { alignSelf: 'center', marginTop: spacing.sm, backgroundColor: colors.surface },
});
