import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorKey } from '../../api/errors';
import {
  Button,
  CODE_LENGTH,
  CodeInput,
  Intro,
  Notice,
  Screen,
  Text,
  Touchable,
} from '../../components/common';
import { ResendCode } from '../../components/onboarding/ResendCode';
import { SignInRefusal } from '../../components/onboarding/SignInRefusal';
import { useToast } from '../../contexts/ToastContext';
import { useVerifySignInCode } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { formatPhone } from '../../utils/phone';

export function SignInCodeScreen({ navigation, route }: RootScreenProps<'SignInCode'>) {
  const { phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const { showErrorToast, hideToast } = useToast();
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode(phone);
  const errorKey = verification.error && getErrorKey(verification.error);
  const codeError = errorKey === 'invalid_code' ? t('errors.invalid_code') : undefined;

  function changeCode(newCode: string) {
    verification.reset();
    setCode(newCode);
  }

  function verifyCode(fullCode: string) {
    hideToast();
    verification.mutate(fullCode, {
      onError(error) {
        const key = getErrorKey(error);
        if (key === 'invalid_code') setCode('');
        else if (key !== 'other_app' && key !== 'account_suspended')
          showErrorToast(error, () => verifyCode(fullCode));
      },
    });
  }

  if (errorKey === 'other_app' || errorKey === 'account_suspended') {
    return <SignInRefusal reason={errorKey} onBack={navigation.goBack} />;
  }

  return (
    <Screen
      onBack={navigation.goBack}
      getSpeech={() => [
        { text: codeError ?? '' },
        { text: t('onboarding.code.title') },
        { text: t('onboarding.code.warning') },
      ]}
      footer={
        <Button
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          loading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <View>
        <Intro icon="chatbox-ellipses" title={t('onboarding.code.title')} />
        <View style={styles.recipient}>
          <Text tone="secondary">{t('onboarding.code.sentTo')}</Text>
          <Text tone="secondary" bold>
            {formatPhone(phone)}
          </Text>
          <Touchable
            aria-label={t('onboarding.code.changeNumber')}
            onPress={navigation.goBack}
            style={styles.change}
          >
            <Text variant="label" tone="link">
              {t('common.change')}
            </Text>
          </Touchable>
        </View>
        <CodeInput
          label={t('onboarding.code.label')}
          value={code}
          error={codeError}
          disabled={verification.isPending}
          onChange={changeCode}
          onFilled={verifyCode}
        />
      </View>
      <ResendCode
        phone={phone}
        initialWaitSeconds={resendAfterSeconds}
        onSent={() => changeCode('')}
      />
      <Notice tone="waiting" icon="lock-closed">
        {t('onboarding.code.warning')}
      </Notice>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginBottom: spacing.xs,
  },
  change: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
