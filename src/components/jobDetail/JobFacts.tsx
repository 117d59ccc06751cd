import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Job } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { getJobSchedule } from '../../utils/jobSchedule';
import { Card, Icon, Text, type IconName } from '../common';

/** The width of the longest value at the default font scale. Narrower cards wrap. */
const MIN_VALUE_WIDTH = 70;

export function JobFacts({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const { phase, dayCount } = getJobSchedule(job, now);
  return (
    <View style={styles.row}>
      <Fact
        icon="calendar"
        label={t(phase === 'upcoming' ? 'jobs.detail.starts' : 'jobs.detail.started')}
        value={formatDay(job.startDate, language, now)}
      />
      <Fact
        icon="time"
        label={t(phase === 'running' ? 'jobs.detail.left' : 'jobs.detail.lasts')}
        value={t('common.days', { count: dayCount })}
      />
      <Fact
        icon="location"
        label={t('jobs.detail.distance')}
        value={formatDistance(job.distanceKm, language)}
      />
    </View>
  );
}

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.fact, { flexBasis: MIN_VALUE_WIDTH * fontScale + spacing.xl }]}>
      <Icon name={icon} />
      <View accessible>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant="small" bold>
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1, gap: spacing.xs, paddingRight: spacing.xxs },
});
