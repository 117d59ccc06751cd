import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRetryAfterSeconds } from '../../api/errors';
import { useToast } from '../../contexts/ToastContext';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { sizes } from '../../theme';
import { formatCountdown } from '../../utils/dates';
import { Button, Text } from '../common';
import { RateLimitNotice } from './RateLimitNotice';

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

  if (secondsLeft === 0) {
    return (
      <Button
        label={t('onboarding.code.resend')}
        icon="refresh"
        variant="link"
        size="medium"
        loading={request.isPending}
        onPress={resendCode}
      />
    );
  }
  if (request.isError) return <RateLimitNotice retryAfterSeconds={secondsLeft} />;
  return (
    <View style={styles.countdown}>
      <Text tone="secondary" align="center">
        {t('onboarding.code.resendIn', { time: formatCountdown(secondsLeft) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
