import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../utils/profileForm';
import { FieldError, TradePicker } from '../common';
import { OtherTradeField } from './OtherTradeField';

export function TradeGridField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'trade'>({
    name: 'trade',
    rules: { required: t('onboarding.fields.tradeRequired') },
  });
  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <TradePicker value={field.value} onChange={field.onChange} />
      <OtherTradeField />
    </>
  );
}
