import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';
import { Text } from './Text';

/** At the default font scale. A wider message leaves single words on its last line. */
const MAX_MESSAGE_WIDTH = 276;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {picture ?? (icon && <HaloIcon icon={icon} tone={tone} />)}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text
          tone="secondary"
          align="center"
          style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
        >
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
    paddingVertical: spacing.lg,
  },
  picture: { alignItems: 'center', marginBottom: spacing.lg },
  message: { width: '100%', alignSelf: 'center', marginBottom: spacing.sm },
  action: { minWidth: '75%', maxWidth: '100%', alignSelf: 'center', marginTop: spacing.xs },
});
