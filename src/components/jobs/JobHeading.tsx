import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { spacing } from '../../theme';
import { Text, Touchable, TradeTile } from '../common';

/** The top of a card: the trade's picture, the title and `children`. It opens Job detail. */
export function JobHeading({ job, children }: { job: Job; children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={styles.heading}
    >
      <TradeTile trade={job.trade} />
      <View style={styles.lines}>
        <Text variant="subtitle">{job.title}</Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, justifyContent: 'center' },
});
