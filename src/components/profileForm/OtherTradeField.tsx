import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../utils/profileForm';
import { ProfileTextField } from './ProfileTextField';

/** Renders only while the trade is "other". */
export function OtherTradeField() {
  const { t } = useTranslation();
  const [trade, tradeOther] = useWatch<ProfileFormValues, ['trade', 'tradeOther']>({
    name: ['trade', 'tradeOther'],
  });
  if (trade !== 'other') return null;
  return (
    <ProfileTextField
      name="tradeOther"
      label={t('onboarding.fields.tradeOther')}
      requiredMessage={t('onboarding.fields.tradeOtherRequired')}
      autoFocus={tradeOther === ''}
    />
  );
}
