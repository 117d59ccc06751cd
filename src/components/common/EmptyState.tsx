import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  picture?: ReactNode;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A picture, a sentence and an action. It also serves success and blocked states. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  picture,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {picture ?? (icon && <HaloIcon icon={icon} tone={tone} />)}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxxl,
  },
  picture: { alignItems: 'center', marginBottom: spacing.lg },
  action: { minWidth: '75%', maxWidth: '100%', alignSelf: 'center', marginTop: spacing.md },
});
