import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorKey, getRetryAfterSeconds } from '../api/errors';
import { useToast } from '../contexts/ToastContext';
import { useAadhaarRequests } from './useAadhaarRequests';
import { useCountdown } from './useCountdown';
import { useProfile } from './useProfile';

// The server enforces the limit. Counting here avoids asking for a code that it would refuse.
const MAX_FAILED_ATTEMPTS = 3;
const ATTEMPT_WINDOW_SECONDS = 3600;

interface AadhaarFormValues {
  number: string;
  consent: boolean;
}

type Step =
  | { name: 'number' }
  | { name: 'code'; errorMessage?: string }
  | { name: 'locked'; retryAfterSeconds: number }
  | { name: 'unavailable' }
  | { name: 'nameMismatch' };

export type AadhaarVerification = ReturnType<typeof useAadhaarVerification>;

/** The steps of a verification. Only the form's state holds the number. */
export function useAadhaarVerification() {
  const { t } = useTranslation();
  const { showErrorToast, hideToast } = useToast();
  const { refetch: refetchProfile } = useProfile();
  const requests = useAadhaarRequests();
  const resendCountdown = useCountdown();
  const form = useForm<AadhaarFormValues>({ defaultValues: { number: '', consent: false } });
  const [step, setStep] = useState<Step>({ name: 'number' });
  const [code, setCode] = useState('');
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);

  function showCodeStep(errorMessage?: string) {
    setCode('');
    setStep({ name: 'code', errorMessage });
  }

  function showLockedStep(error?: unknown) {
    setStep({
      name: 'locked',
      retryAfterSeconds: getRetryAfterSeconds(error) ?? ATTEMPT_WINDOW_SECONDS,
    });
  }

  function handleSendError(error: unknown) {
    const key = getErrorKey(error);
    if (key === 'already_verified') void refetchProfile();
    // After a failed resend, the earlier code can still be entered.
    else if (step.name === 'code') showErrorToast(error);
    else if (key === 'rate_limited') showLockedStep(error);
    else if (key === 'aadhaar_unavailable') setStep({ name: 'unavailable' });
    else if (key === 'aadhaar_rejected' || key === 'aadhaar_no_mobile') {
      form.setError('number', { message: t(`errors.${key}`) });
    } else showErrorToast(error);
  }

  async function sendCode() {
    hideToast();
    try {
      const { resendAfterSeconds } = await requests.requestCode(form.getValues());
      resendCountdown.restart(resendAfterSeconds);
      showCodeStep();
    } catch (error) {
      handleSendError(error);
    }
  }

  function countFailedAttempt() {
    setFailedAttemptCount(failedAttemptCount + 1);
    if (failedAttemptCount + 1 >= MAX_FAILED_ATTEMPTS) showLockedStep();
    else showCodeStep(t('errors.invalid_code'));
  }

  async function submitCode(fullCode: string) {
    hideToast();
    try {
      await requests.confirmCode(fullCode);
      form.reset();
    } catch (error) {
      const key = getErrorKey(error);
      if (key === 'invalid_code') countFailedAttempt();
      else if (key === 'aadhaar_code_expired') showCodeStep(t(`errors.${key}`));
      else if (key === 'aadhaar_name_mismatch') setStep({ name: 'nameMismatch' });
      else if (key === 'rate_limited') showLockedStep(error);
      else showErrorToast(error, () => void submitCode(fullCode));
    }
  }

  function changeCode(newCode: string) {
    setCode(newCode);
    setStep({ name: 'code' });
  }

  return {
    step,
    form,
    code,
    isPending: requests.isPending,
    resendWaitSeconds: resendCountdown.secondsLeft,
    sendCode,
    changeCode,
    submitCode,
    showNumberStep: () => setStep({ name: 'number' }),
  };
}
