import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone, icon, style }: StatusPillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }, style]}>
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="pill" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
