import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { LineIcon, Text } from '../common';

export function JobLocality({ job }: { job: Job }) {
  const { language } = useLanguage();
  return (
    <View style={styles.row}>
      <LineIcon name="location" size="xs" tone="muted" />
      <Text variant="small" tone="muted" style={styles.text}>
        {`${formatDistance(job.distanceKm, language)} · ${job.locality}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
