import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AadhaarVerification } from '../../hooks/useAadhaarVerification';
import { AADHAAR_LENGTH, formatAadhaarNumber, isValidAadhaarNumber } from '../../utils/aadhaar';
import { extractDigits } from '../../utils/digits';
import { Button, Card, Checkbox, Intro, Notice, Screen, TextField } from '../common';

interface AadhaarNumberStepProps {
  verification: AadhaarVerification;
  onBack: () => void;
}

export function AadhaarNumberStep({ verification, onBack }: AadhaarNumberStepProps) {
  const { t } = useTranslation();
  const { form, isPending, sendCode } = verification;

  function validateNumber(value: string) {
    if (extractDigits(value).length < AADHAAR_LENGTH) return t('aadhaar.number.incomplete');
    return isValidAadhaarNumber(value) || t('aadhaar.number.invalid');
  }

  const {
    field: { ref: numberRef, ...numberField },
    fieldState: { error: numberError },
  } = useController({
    control: form.control,
    name: 'number',
    rules: { validate: validateNumber },
  });
  const {
    field: consentField,
    fieldState: { error: consentError },
  } = useController({
    control: form.control,
    name: 'consent',
    rules: { required: t('aadhaar.number.consentRequired') },
  });

  const getSpeech = () =>
    [
      numberError?.message ?? consentError?.message ?? t('aadhaar.number.title'),
      t('aadhaar.number.message'),
      t('aadhaar.number.speech'),
      t('aadhaar.number.hint'),
      t('aadhaar.number.consent'),
      t('aadhaar.number.privacy'),
    ].map((text) => ({ text }));

  return (
    <Screen
      onBack={onBack}
      getSpeech={getSpeech}
      footer={
        <Button
          label={t('aadhaar.number.submit')}
          loading={isPending}
          onPress={() => void form.handleSubmit(sendCode)()}
        />
      }
    >
      <Intro
        icon="finger-print"
        title={t('aadhaar.number.title')}
        message={t('aadhaar.number.message')}
      />
      <TextField
        ref={numberRef}
        label={t('aadhaar.number.label')}
        variant="amount"
        inputMode="numeric"
        autoComplete="off"
        importantForAutofill="no"
        value={numberField.value}
        error={numberError?.message}
        hint={t('aadhaar.number.hint')}
        onChangeText={(text) => numberField.onChange(formatAadhaarNumber(text))}
      />
      <Card>
        <Checkbox
          label={t('aadhaar.number.consent')}
          checked={consentField.value}
          error={consentError?.message}
          onChange={consentField.onChange}
        />
      </Card>
      <Notice tone="success" icon="lock-closed">
        {t('aadhaar.number.privacy')}
      </Notice>
    </Screen>
  );
}
