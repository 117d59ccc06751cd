import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, TradePicker } from '../../../components/common';
import { SetupStep, useContinueSetup } from '../../../components/onboarding/SetupStep';
import { OtherTradeField } from '../../../components/profileForm/OtherTradeField';
import { getTradeSpeech } from '../../../speech/profileSpeech';
import type { ProfileFormValues } from '../../../utils/profileForm';

export function TradeStep() {
  const { t } = useTranslation();
  const continueSetup = useContinueSetup('Trade');
  const { field, fieldState } = useController<ProfileFormValues, 'trade'>({
    name: 'trade',
    rules: { required: t('onboarding.fields.tradeRequired') },
  });

  return (
    <SetupStep
      step="Trade"
      getSpeech={() => getTradeSpeech(t)}
      footer={
        <>
          <FieldError message={fieldState.error?.message} />
          <Button label={t('common.continue')} onPress={continueSetup} />
        </>
      }
    >
      <TradePicker value={field.value} onChange={field.onChange} />
      <OtherTradeField />
    </SetupStep>
  );
}
