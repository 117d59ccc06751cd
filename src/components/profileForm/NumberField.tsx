import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  borderWidths,
  colors,
  getMaxFontScale,
  getTextStyle,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { parseWholeNumber } from '../../utils/digits';
import { type ProfileFormValues } from '../../utils/profileForm';
import { Card, Chip, FieldError, IconButton, IconTile, Text, type IconName } from '../common';

interface NumberFieldProps {
  name: 'experienceYears' | 'expectedWage';
  label: string;
  icon: IconName;
  range: { min: number; max: number };
  rangeMessage: string;
  step: number;
  presets: readonly number[];
  formatPreset: (value: number) => string;
  prefix?: string;
  children?: ReactNode;
}

/** A number that is set by presets, by steps or by typing. */
export function NumberField({
  name,
  label,
  icon,
  range,
  rangeMessage,
  step,
  presets,
  formatPreset,
  prefix,
  children,
}: NumberFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController<ProfileFormValues, typeof name>({
    name,
    rules: {
      validate(input) {
        const number = parseWholeNumber(input);
        return (number >= range.min && number <= range.max) || rangeMessage;
      },
    },
  });
  const value = parseWholeNumber(text);

  function addToValue(amount: number) {
    onChange(String(Math.min(range.max, Math.max(range.min, (value || 0) + amount))));
  }

  return (
    <Card speechId={name} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={prefix ? 'success' : 'orange'} size="sm" />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => addToValue(-step)}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          value={`${prefix ?? ''}${text}`}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={8}
          maxFontSizeMultiplier={getMaxFontScale('amount')}
          onChangeText={(input) => onChange(input.replace(prefix ?? '', ''))}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= range.max}
          onPress={() => addToValue(step)}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={label} style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatPreset(preset)}
            selected={preset === value}
            onPress={() => onChange(String(preset))}
            fill
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const { fontFamily, fontSize } = getTextStyle('amount', '');

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.primaryButton,
    fontFamily,
    fontSize,
    textAlign: 'center',
    color: colors.text,
    borderRadius: radius.input,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
  },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
