import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../common';
import { SupportContact } from '../support/SupportContact';

interface SignInRefusalProps {
  reason: 'other_app' | 'account_suspended';
  onBack: () => void;
}

/** Explains why a correct code did not sign the number in. */
export function SignInRefusal({ reason, onBack }: SignInRefusalProps) {
  const { t } = useTranslation();
  const isSuspended = reason === 'account_suspended';
  const title = t(`errors.${reason}`);
  const message = t(isSuspended ? 'onboarding.code.suspended' : 'onboarding.code.otherApp');

  return (
    <Screen
      onBack={onBack}
      getSpeech={() => [{ text: title }, { text: message }]}
      footer={<Button label={t('onboarding.code.useAnotherNumber')} onPress={() => onBack()} />}
    >
      <EmptyState
        icon={isSuspended ? 'lock-closed' : 'phone-portrait'}
        tone={isSuspended ? 'error' : 'waiting'}
        title={title}
        message={message}
      />
      {isSuspended && <SupportContact />}
    </Screen>
  );
}
