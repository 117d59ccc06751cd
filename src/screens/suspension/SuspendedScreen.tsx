import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../../api/errors';
import { Button, EmptyState, ListGroup, ListRow, Screen } from '../../components/common';
import { SignOutSheet } from '../../components/profile/SignOutSheet';
import { SupportContact } from '../../components/support/SupportContact';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../navigation/types';

export function SuspendedScreen({ navigation }: RootScreenProps<'Suspended'>) {
  const { t } = useTranslation();
  const { checkSession } = useSession();
  const { showToast, showErrorToast } = useToast();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  const sessionCheck = useMutation({
    mutationFn: checkSession,
    onError: (error) =>
      getErrorKey(error) === 'account_suspended'
        ? showToast({ message: t('suspension.stillSuspended'), tone: 'error' })
        : showErrorToast(error),
  });
  const title = t('suspension.title');
  const message = t('suspension.message');

  return (
    <Screen
      getSpeech={() => [{ text: title }, { text: message }, { text: t('suspension.speech') }]}
      footer={
        <Button
          label={t('suspension.checkAgain')}
          icon="refresh"
          loading={sessionCheck.isPending}
          onPress={() => sessionCheck.mutate()}
        />
      }
    >
      <EmptyState icon="lock-closed" tone="error" title={title} message={message} />
      <SupportContact />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          label={t('profile.signOut.label')}
          onPress={() => setIsSignOutSheetOpen(true)}
        />
        <ListRow
          icon="trash-outline"
          label={t('deletion.title')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutSheet visible={isSignOutSheetOpen} onClose={() => setIsSignOutSheetOpen(false)} />
    </Screen>
  );
}
