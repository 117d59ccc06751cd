import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../utils/profileForm';
import { TradeField } from '../common';
import { OtherTradeField } from './OtherTradeField';

export function TradeSheetField() {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, 'trade'>({ name: 'trade' });
  return (
    <>
      <TradeField
        label={t('onboarding.fields.trade')}
        value={field.value ?? 'other'}
        onChange={field.onChange}
      />
      <OtherTradeField />
    </>
  );
}
