import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { Button, ConfirmSheet } from '../common';

export function SetupSignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { showErrorToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    signOut().catch((error: unknown) => showErrorToast(error, confirmSignOut));
  }

  return (
    <>
      <Button
        label={t('onboarding.code.useAnotherNumber')}
        icon="log-out-outline"
        variant="link"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('onboarding.setup.signOutTitle')}
        message={t('onboarding.setup.signOutMessage')}
        confirmLabel={t('onboarding.setup.signOut')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
