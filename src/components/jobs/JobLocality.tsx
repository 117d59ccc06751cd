import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { Icon, Text } from '../common';

export function JobLocality({ job }: { job: Job }) {
  const { language } = useLanguage();
  return (
    <View style={styles.row}>
      <Icon name="location" size="xs" tone="muted" />
      <Text variant="small" tone="muted" style={styles.text}>
        {`${formatDistance(job.distanceKm, language)} · ${job.locality}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
