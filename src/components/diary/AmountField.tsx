import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseWholeNumber } from '../../utils/digits';
import { formatRupees } from '../../utils/rupees';
import { TextField } from '../common';

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  range: { min: number; max: number };
  hint?: string;
  autoFocus?: boolean;
}

/** Holds the text as typed. Read the number with parseWholeNumber. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  range,
  ...props
}: AmountFieldProps<Values>) {
  const { t } = useTranslation();

  function validateAmount(text: string) {
    const amount = parseWholeNumber(text);
    if (amount >= range.min && amount <= range.max) return true;
    return t('diary.amountRange', { min: formatRupees(range.min), max: formatRupees(range.max) });
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: validateAmount } });
  return (
    <TextField
      {...props}
      ref={ref}
      variant="amount"
      prefix="₹"
      keyboardType="number-pad"
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
