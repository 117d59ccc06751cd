import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { spacing } from '../../theme';
import { Text, TradeTile } from '../common';
import { EmployerName } from '../jobs/EmployerName';

export function JobTitle({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <TradeTile trade={job.trade} size="lg" />
      <View style={styles.lines}>
        <Text variant="pill" tone="muted">
          {t(`trades.${job.trade}`)}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {job.title}
        </Text>
        <EmployerName employer={job.employer} showVerifiedLabel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, justifyContent: 'center' },
});
