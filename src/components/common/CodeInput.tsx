import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useLayoutEffect, useRef } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';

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
import { extractDigits } from '../../utils/digits';
import { Card } from './Card';
import { FieldError } from './FieldError';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** Called once each time that an edit produces a new code of six digits. */
  onFilled?: (code: string) => void;
  error?: string;
  disabled?: boolean;
}

export function CodeInput({ label, value, onChange, onFilled, error, disabled }: CodeInputProps) {
  const inputRef = useRef<OtpInputRef>(null);

  useLayoutEffect(() => inputRef.current?.setValue(value), [value]);

  // The library's own handler rejects pasted separators and non-ASCII digits.
  function handleChangeText(text: string) {
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onFilled?.(code);
  }

  return (
    <View style={styles.field}>
      <Card>
        <OtpInput
          ref={inputRef}
          numberOfDigits={CODE_LENGTH}
          focusColor={colors.primary}
          hideStick
          textProps={{ maxFontSizeMultiplier: getMaxFontScale('amount') }}
          textInputProps={{
            'aria-label': label,
            value,
            maxLength: undefined,
            onChangeText: disabled ? undefined : handleChangeText,
          }}
          theme={{
            containerStyle: styles.cells,
            pinCodeContainerStyle: error ? { ...styles.cell, ...styles.invalid } : styles.cell,
            focusedPinCodeContainerStyle: styles.focused,
            pinCodeTextStyle: styles.digit,
          }}
        />
      </Card>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { gap: spacing.sm, padding: spacing.xs },
  cell: {
    flex: 1,
    width: 'auto',
    height: sizes.listRow,
    borderRadius: radius.input,
    borderColor: colors.borderStrong,
  },
  focused: { borderWidth: borderWidths.thick },
  invalid: { borderColor: tones.error.text },
  digit: { ...getTextStyle('amount', ''), color: colors.text },
});
