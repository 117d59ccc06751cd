import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { collapseSpaces, MAX_LENGTHS, type ProfileFormValues } from '../../utils/profileForm';
import { TextField, type TextFieldProps } from '../common';

interface ProfileTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: keyof typeof MAX_LENGTHS;
  /** Makes the field required, and is shown when it holds no letter. */
  requiredMessage?: string;
}

export function ProfileTextField({ name, requiredMessage, ...props }: ProfileTextFieldProps) {
  const { t } = useTranslation();
  const max = MAX_LENGTHS[name];
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<ProfileFormValues, typeof name>({
    name,
    rules: {
      validate: {
        required: (text) => /\p{L}/u.test(text) || requiredMessage,
        length: (text) =>
          [...collapseSpaces(text)].length <= max || t('onboarding.fields.tooLong', { max }),
      },
    },
  });
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
