import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'testID'
> {
  label: string;
  description?: string;
  /** Short muted text at the right. */
  value?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron that a row with onPress has. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  destructive,
  ...props
}: ListRowProps) {
  const Container = props.onPress ? Touchable : View;
  const tone = destructive ? 'error' : 'default';
  return (
    <Container {...props} style={styles.row}>
      {leading ?? (icon && <Icon name={icon} size="lg" tone={tone} />)}
      <View style={styles.content}>
        <View style={styles.labelLine}>
          <Text variant="label" tone={tone} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text variant="small" tone="muted" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" tone="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
