import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme';
import { formatCountdown } from '../../utils/dates';
import { Button, Text, type ButtonProps } from '../common';

interface ResendButtonProps extends Pick<ButtonProps, 'loading' | 'disabled' | 'onPress'> {
  secondsLeft: number;
}

/** Shows a countdown in place of the button until `secondsLeft` is 0. */
export function ResendButton({ secondsLeft, ...props }: ResendButtonProps) {
  const { t } = useTranslation();
  if (secondsLeft === 0) {
    return (
      <Button
        {...props}
        label={t('onboarding.code.resend')}
        icon="refresh"
        variant="link"
        size="medium"
      />
    );
  }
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
