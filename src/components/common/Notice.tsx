import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, tones, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

const defaultIcons: Partial<Record<Tone, IconName>> = {
  waiting: 'warning',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** A string, or strings mixed with nested Text. */
  children?: ReactNode;
  /** Rendered under the text, such as a button. */
  action?: ReactNode;
  /** Rendered at the right edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  children,
  action,
  trailing,
  style,
}: NoticeProps) {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].background }, style]}
    >
      <LineIcon name={icon ?? defaultIcons[tone] ?? 'information-circle'} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="small" tone={tone} bold>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="small" tone={tone}>
            {children}
          </Text>
        ) : null}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: { marginTop: spacing.sm },
});
