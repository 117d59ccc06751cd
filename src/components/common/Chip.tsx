import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A chip that opens a sheet is a button with a chevron. Any other is a radio. */
  dropdown?: boolean;
  icon?: IconName;
  /** Takes a share of its row's free width, in place of most of its padding. */
  fill?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected = false,
  dropdown,
  icon,
  fill,
  style,
  ...props
}: ChipProps) {
  const tone = selected ? 'inverse' : 'default';
  return (
    <Touchable
      role={dropdown ? 'button' : 'radio'}
      aria-checked={dropdown ? undefined : selected}
      aria-label={label}
      {...props}
      style={[styles.target, fill && styles.growing, style]}
    >
      <View style={[styles.chip, fill && styles.narrowPadding, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="small" tone={tone} bold style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size="xs" tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  growing: { flexGrow: 1 },
  narrowPadding: { paddingHorizontal: spacing.xs + spacing.xxs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
