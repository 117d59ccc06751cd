import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRetryAfterSeconds } from '../../api/errors';
import {
  Button,
  Card,
  IconTile,
  Intro,
  Notice,
  Screen,
  Text,
  TextField,
} from '../../components/common';
import { LanguageChip } from '../../components/onboarding/LanguageChip';
import { PrivacyLink } from '../../components/onboarding/PrivacyLink';
import { RateLimitNotice } from '../../components/onboarding/RateLimitNotice';
import { useInviteCode } from '../../contexts/InviteCodeContext';
import { useToast } from '../../contexts/ToastContext';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { parsePhone } from '../../utils/phone';

const ASSURANCES = [
  { key: 'freeToUse', icon: 'checkmark-circle', tone: 'success' },
  { key: 'numberIsPrivate', icon: 'lock-closed', tone: 'waiting' },
] as const;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { inviteCode } = useInviteCode();
  const request = useRequestSignInCode();
  const retryAfterSeconds = getRetryAfterSeconds(request.error);
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'phone',
    rules: {
      validate(input) {
        const { problem } = parsePhone(input);
        return problem && t(`onboarding.signIn.problems.${problem}`);
      },
    },
  });

  function changePhone(text: string) {
    // A rate limit applies to the number that was sent.
    if (request.isError) request.reset();
    onChange(text);
  }

  function requestCode(values: { phone: string }) {
    const { phone } = parsePhone(values.phone);
    if (!phone || request.isPending) return;
    request.mutate(phone, {
      onSuccess: ({ resendAfterSeconds }) =>
        navigation.navigate('SignInCode', { phone, resendAfterSeconds }),
      onError(error) {
        if (getRetryAfterSeconds(error) === undefined)
          showErrorToast(error, handleSubmit(requestCode));
      },
    });
  }

  return (
    <Screen
      headerLeft={<LanguageChip />}
      getSpeech={() => [
        { text: t('onboarding.signIn.title') },
        { text: fieldState.error?.message ?? t('onboarding.signIn.message') },
        ...ASSURANCES.map(({ key }) => ({ text: t(`onboarding.signIn.${key}`) })),
      ]}
      footer={
        <Button
          label={t('onboarding.signIn.submit')}
          loading={request.isPending}
          onPress={handleSubmit(requestCode)}
        />
      }
    >
      <Intro
        icon="call"
        title={t('onboarding.signIn.title')}
        message={t('onboarding.signIn.message')}
      />
      <TextField
        ref={ref}
        label={t('onboarding.signIn.phone')}
        prefix="+91"
        variant="amount"
        value={value}
        error={fieldState.error?.message}
        inputMode="tel"
        autoComplete="tel"
        onChangeText={changePhone}
        onSubmitEditing={handleSubmit(requestCode)}
      />
      {retryAfterSeconds !== undefined && <RateLimitNotice retryAfterSeconds={retryAfterSeconds} />}
      {inviteCode !== '' && <Notice icon="people">{t('onboarding.signIn.invited')}</Notice>}
      <Card style={styles.assurances}>
        {ASSURANCES.map(({ key, icon, tone }) => (
          <View key={key} style={styles.assurance}>
            <IconTile icon={icon} tone={tone} size="sm" shape="circle" />
            <Text variant="small" tone="secondary" style={styles.assuranceText}>
              {t(`onboarding.signIn.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
      <PrivacyLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  assurances: { gap: spacing.md, marginTop: spacing.sm },
  assurance: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  assuranceText: { flex: 1 },
});
