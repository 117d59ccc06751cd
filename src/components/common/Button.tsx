import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  borderWidths,
  colors,
  foregrounds,
  radius,
  sizes,
  spacing,
  tones,
  type Foreground,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  background: string;
  border?: string;
  tone: Foreground;
}

const appearances = {
  primary: { background: colors.primary, tone: 'inverse' },
  secondary: { background: colors.surface, border: colors.borderStrong, tone: 'default' },
  success: { background: tones.success.background, tone: 'success' },
  danger: { background: tones.error.text, tone: 'inverse' },
  link: { background: colors.transparent, tone: 'link' },
  dangerLink: { background: colors.transparent, tone: 'error' },
} satisfies Record<string, Appearance>;

function getAppearance(variant: keyof typeof appearances, disabled: boolean): Appearance {
  const appearance: Appearance = appearances[variant];
  // A success button reports a finished action, so it keeps its colours when disabled.
  if (!disabled || variant === 'success') return appearance;
  const isFilled = appearance.background !== colors.transparent;
  return { background: isFilled ? colors.border : colors.transparent, tone: 'muted' };
}

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof appearances;
  /** large is for a screen's footer and sheets, medium for cards. */
  size?: 'large' | 'medium';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps) {
  const { background, border, tone } = getAppearance(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...props}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border ?? background },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={foregrounds[tone]} />}
      {!loading && icon && <Icon name={icon} tone={tone} />}
      <Text variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: borderWidths.thin,
  },
  large: { minHeight: sizes.primaryButton, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
