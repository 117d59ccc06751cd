import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  borderWidths,
  colors,
  getMaxFontScale,
  getTextStyle,
  radius,
  sizes,
  spacing,
  tones,
} from '../../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Fixed text before the value, such as +91 or ₹. */
  prefix?: string;
  trailing?: ReactNode;
  /** amount sets digits large. */
  variant?: 'body' | 'amount';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  trailing,
  variant = 'body',
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant, props.value || (props.placeholder ?? ''));

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        {prefix && (
          <Text variant={variant} tone="muted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.control}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, props.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: borderWidths.thick,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.error.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.primaryButton,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.primaryButton * 2,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
