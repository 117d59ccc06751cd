import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AadhaarVerification } from '../../hooks/useAadhaarVerification';
import { Button, CODE_LENGTH, CodeInput, Intro, Notice, Screen } from '../common';
import { ResendButton } from '../onboarding/ResendButton';

interface AadhaarCodeStepProps {
  verification: AadhaarVerification;
  errorMessage?: string;
}

export function AadhaarCodeStep({ verification, errorMessage }: AadhaarCodeStepProps) {
  const { t } = useTranslation();
  const { code, isPending, resendWaitSeconds, changeCode, submitCode, sendCode, showNumberStep } =
    verification;

  // Android's back button returns to the number, as the header's does.
  usePreventRemove(true, showNumberStep);

  const getSpeech = () =>
    [
      errorMessage ?? t('aadhaar.code.title'),
      t('aadhaar.code.message'),
      t('onboarding.code.warning'),
    ].map((text) => ({ text }));

  return (
    <Screen
      onBack={showNumberStep}
      getSpeech={getSpeech}
      footer={
        <Button
          label={t('aadhaar.code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={isPending}
          onPress={() => void submitCode(code)}
        />
      }
    >
      <Intro
        icon="chatbox-ellipses"
        title={t('aadhaar.code.title')}
        message={t('aadhaar.code.message')}
      />
      <CodeInput
        label={t('onboarding.code.label')}
        value={code}
        error={errorMessage}
        disabled={isPending}
        onChange={changeCode}
        onFilled={(fullCode) => void submitCode(fullCode)}
      />
      <ResendButton
        secondsLeft={resendWaitSeconds}
        disabled={isPending}
        onPress={() => void sendCode()}
      />
      <Notice tone="waiting" icon="lock-closed">
        {t('onboarding.code.warning')}
      </Notice>
    </Screen>
  );
}
