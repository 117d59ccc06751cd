import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '../common';
import { ProfileTextField } from './ProfileTextField';

export function NameField(props: Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'>) {
  const { t } = useTranslation();
  return (
    <ProfileTextField
      {...props}
      name="name"
      label={t('onboarding.fields.name')}
      hint={t('onboarding.fields.nameHint')}
      requiredMessage={t('onboarding.fields.nameRequired')}
      autoComplete="name"
    />
  );
}
