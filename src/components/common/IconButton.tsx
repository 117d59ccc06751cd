import { StyleSheet } from 'react-native';

import { borderWidths, colors, opacities, radius, sizes, spacing } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Announced by screen readers. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  active?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  active,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, active && styles.active, disabled && styles.disabled]}
    >
      <Icon name={icon} size="lg" />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
