import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, tones, type Tone } from '../../theme';

interface ProgressSegmentsProps {
  total: number;
  completed: number;
  /** Defaults to the primary colour. */
  tone?: Tone;
}

/** Decorative: the same progress must also be given in words. */
export function ProgressSegments({ total, completed, tone }: ProgressSegmentsProps) {
  const fill = tone ? tones[tone].text : colors.primary;
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completed && { backgroundColor: fill }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: sizes.progressBar,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
});
