import { useTranslation } from 'react-i18next';

import { getRetryAfterSeconds } from '../../api/errors';
import { useToast } from '../../contexts/ToastContext';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { RateLimitNotice } from './RateLimitNotice';
import { ResendButton } from './ResendButton';

interface ResendCodeProps {
  phone: string;
  initialWaitSeconds: number;
  onSent: () => void;
}

export function ResendCode({ phone, initialWaitSeconds, onSent }: ResendCodeProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { secondsLeft, restart } = useCountdown(initialWaitSeconds);
  const request = useRequestSignInCode();

  function resendCode() {
    request.mutate(phone, {
      onSuccess({ resendAfterSeconds }) {
        restart(resendAfterSeconds);
        showToast({ tone: 'success', message: t('onboarding.code.resent') });
        onSent();
      },
      onError(error) {
        const retryAfterSeconds = getRetryAfterSeconds(error);
        if (retryAfterSeconds === undefined) showErrorToast(error, resendCode);
        else restart(retryAfterSeconds);
      },
    });
  }

  if (secondsLeft > 0 && request.isError)
    return <RateLimitNotice retryAfterSeconds={secondsLeft} />;
  return (
    <ResendButton secondsLeft={secondsLeft} loading={request.isPending} onPress={resendCode} />
  );
}
