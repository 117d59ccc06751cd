import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { useServices } from '../../contexts/ServicesContext';
import { colors, spacing } from '../../theme';
import { Card, Icon, Text } from '../common';

const MAP_ASPECT_RATIO = 3.2;

export function JobLocation({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { JobMap } = useServices();
  return (
    <Card style={styles.card}>
      {JobMap && (
        <View
          accessible
          role="img"
          aria-label={t('jobs.detail.map', { locality: job.locality })}
          style={styles.map}
        >
          <JobMap position={{ lat: job.lat, lng: job.lng }} />
        </View>
      )}
      <View style={styles.locality}>
        <Icon name="location" size="sm" tone="muted" />
        <Text variant="small" bold style={styles.name}>
          {job.locality}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { aspectRatio: MAP_ASPECT_RATIO, backgroundColor: colors.surfaceMuted },
  locality: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
