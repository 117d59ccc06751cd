import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { ProgressStatus } from '../../utils/jobProgress';
import { Text } from '../common';
import { ProgressPill } from './ProgressPill';

/** A status and the next step in words. */
export function ProgressLine({ status }: { status: ProgressStatus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <ProgressPill status={status} />
      <Text variant="small" tone="muted" style={styles.nextStep}>
        {t(`myJobs.nextStep.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  nextStep: { flexShrink: 1 },
});
